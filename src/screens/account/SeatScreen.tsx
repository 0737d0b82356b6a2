import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BandLogo} from '../../components/drawings/BandLogo';
import {GuillochePattern} from '../../components/drawings/GuillochePattern';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ThemeScope} from '../../components/ThemeScope';
import {useSeatName} from '../../hooks/session/useSeatName';
import {useMember} from '../../hooks/session/useSession';
import {formatDate} from '../../i18n/formatting';
import {NewThreadButton} from '../desk/components/NewThreadButton';

function Emblem(): ReactNode {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const size = Math.min(width * 1.35, height * 0.62);
  return (
    <View className="grow overflow-hidden" style={{minHeight: size * 0.52}}>
      <View className="absolute inset-0 items-center justify-center">
        <GuillochePattern size={size}>
          <BandLogo width={size * 0.25} />
          <AppText variant="display" maxFontSizeMultiplier={1}>
            {t('appName')}
          </AppText>
        </GuillochePattern>
      </View>
    </View>
  );
}

/** The seat card at the size of the screen. Like the small card, it is dark in both colour schemes. */
export function SeatScreen(): ReactNode {
  const {t} = useTranslation(['common', 'account']);
  const seatName = useSeatName();
  const {seatNumber, displayName, memberSince} = useMember();
  return (
    <StackScreen
      title={t('seat.yourSeat')}
      footer={
        seatNumber ? null : (
          <NewThreadButton
            label={t('account:seat.request')}
            requestSubject={t('account:seat.requestSubject')}
          />
        )
      }>
      <ScrollContent>
        <ThemeScope
          scheme="dark"
          className="grow overflow-hidden rounded-sheet border border-border bg-background">
          <Emblem />
          <View
            accessible
            className="items-center border-t border-border bg-surface px-6 py-6">
            <AppText variant="overline">{t('seat.label')}</AppText>
            <AppText
              variant={seatNumber ? 'numeral' : 'display'}
              className="text-center">
              {seatName}
            </AppText>
            <View className="my-3 h-px w-10 bg-primary" />
            <AppText variant="heading" className="max-w-full text-center">
              {displayName}
            </AppText>
            <AppText variant="caption" className="pt-1 text-center">
              {t('seat.memberSince', {
                date: formatDate(memberSince, 'monthYear'),
              })}
            </AppText>
          </View>
        </ThemeScope>
      </ScrollContent>
    </StackScreen>
  );
}
