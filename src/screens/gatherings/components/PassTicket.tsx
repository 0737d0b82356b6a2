import {compact} from 'es-toolkit/array/compact';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {BandLogo} from '../../../components/drawings/BandLogo';
import {ThemeScope} from '../../../components/ThemeScope';
import {THEME_COLORS} from '../../../constants/theme';
import {useDetailSeparator} from '../../../hooks/app/useDetailSeparator';
import {useMember} from '../../../hooks/session/useSession';
import {formatDate} from '../../../i18n/formatting';
import type {Gathering} from '../../../models/gathering';

function Perforation(): ReactNode {
  return (
    <ThemeScope
      aria-hidden
      scheme="dark"
      className="-mx-3.5 flex-row items-center">
      <View className="h-7 w-7 rounded-full bg-background" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={THEME_COLORS.light.border}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        </Svg>
      </View>
      <View className="h-7 w-7 rounded-full bg-background" />
    </ThemeScope>
  );
}

interface PassTicketProps {
  gathering: Gathering;
  children: ReactNode;
}

/** White in both colour schemes. */
export function PassTicket({gathering, children}: PassTicketProps): ReactNode {
  const {t} = useTranslation(['gatherings', 'common']);
  const {displayName, seatNumber} = useMember();
  const separator = useDetailSeparator();
  const startTime = formatDate(gathering.startsAt, 'weekdayDateTime');
  return (
    <ThemeScope scheme="light" className="rounded-sheet bg-surface py-5">
      <View className="items-center gap-1 px-6 pb-1">
        <BandLogo width={76} />
        <AppText variant="title" numberOfLines={2} className="pt-2 text-center">
          {gathering.title}
        </AppText>
        <AppText variant="caption" numberOfLines={2} className="text-center">
          {compact([startTime, gathering.venue]).join(separator)}
        </AppText>
      </View>
      <Perforation />
      <View className="items-center">{children}</View>
      <View className="flex-row gap-4 px-6 pt-1">
        <View accessible className="flex-1">
          <AppText variant="overline">{t('pass.member')}</AppText>
          <AppText variant="title" numberOfLines={3}>
            {displayName}
          </AppText>
        </View>
        {seatNumber ? (
          <View accessible className="max-w-[45%] items-end">
            <AppText variant="overline">{t('common:seat.label')}</AppText>
            <AppText variant="title">
              {t('common:seat.number', {seatNumber})}
            </AppText>
          </View>
        ) : null}
      </View>
    </ThemeScope>
  );
}
