import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSeatName} from '../hooks/session/useSeatName';
import {useMember} from '../hooks/session/useSession';
import {formatDate} from '../i18n/formatting';
import {AppText} from './AppText';
import {BandLogo} from './drawings/BandLogo';
import {GuillochePattern} from './drawings/GuillochePattern';
import {HeroCard} from './HeroCard';

// A longer seat number would reach the logo at the numeral size.
const NUMERAL_MAX_LENGTH = 3;
// Larger text would truncate an ordinary name beside the medallion.
const MAX_FONT_SCALE = 1.5;

/** `centerOffset` is the distance from the card's right edge to the medallion's centre. */
function Medallion({
  size,
  centerOffset,
}: {
  size: number;
  centerOffset: number;
}): ReactNode {
  return (
    <View
      className="absolute inset-y-0 justify-center"
      style={{right: centerOffset - size / 2}}>
      <GuillochePattern size={size}>
        <BandLogo width={size * 0.32} />
      </GuillochePattern>
    </View>
  );
}

export function SeatCard({onPress}: {onPress?: () => void}): ReactNode {
  const {t} = useTranslation();
  const member = useMember();
  const seatName = useSeatName();
  const isNumeral =
    !!member.seatNumber && member.seatNumber.length <= NUMERAL_MAX_LENGTH;
  const medallionSize = Math.min(useWindowDimensions().width - 50, 350);
  return (
    <HeroCard
      onPress={onPress}
      decoration={
        <Medallion size={medallionSize} centerOffset={medallionSize * 0.2} />
      }
      className="min-h-52 justify-between gap-4 px-5">
      <AppText variant="heading">{t('appName')}</AppText>
      <View>
        <AppText variant="overline">{t('seat.label')}</AppText>
        {isNumeral ? (
          <AppText variant="numeral" maxFontSizeMultiplier={1.1}>
            {seatName}
          </AppText>
        ) : (
          <AppText variant="title" className="w-3/5">
            {seatName}
          </AppText>
        )}
      </View>
      <View>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={2}
          className="w-3/5">
          {member.displayName}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('seat.memberSince', {
            date: formatDate(member.memberSince, 'monthYear'),
          })}
        </AppText>
      </View>
    </HeroCard>
  );
}

export function CompactSeatCard({onPress}: {onPress: () => void}): ReactNode {
  const {t} = useTranslation();
  const member = useMember();
  const seatName = useSeatName();
  return (
    <HeroCard
      onPress={onPress}
      decoration={<Medallion size={230} centerOffset={58} />}
      className="pr-28">
      <AppText variant="overline">{t('seat.yourSeat')}</AppText>
      <AppText variant="title">{seatName}</AppText>
      <AppText variant="caption">
        {t('seat.memberSince', {date: formatDate(member.memberSince, 'year')})}
      </AppText>
    </HeroCard>
  );
}
