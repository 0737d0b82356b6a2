import {useNavigation} from '@react-navigation/native';
import {maxBy} from 'es-toolkit/array/maxBy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {IconName} from '../../../components/icons';
import {listMetricsOutOfRange} from '../../../domain/conditions/safeRanges';
import {findNextReadyBox} from '../../../domain/humidor/ageing';
import {useToday} from '../../../hooks/app/useClock';
import {useIsNarrowWindow} from '../../../hooks/app/useIsNarrowWindow';
import {useAgeingSchedule} from '../../../hooks/humidor/useAgeingSchedule';
import {useRecords} from '../../../hooks/records/useRecords';
import {formatDate} from '../../../i18n/formatting';

interface ShortcutProps {
  icon: IconName;
  label: string;
  detail: string;
  routeName: 'AgeingCalendar' | 'Conditions' | 'Pairings';
}

function Shortcut({icon, label, detail, routeName}: ShortcutProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(routeName)}
      className={`min-w-[28%] grow rounded-card bg-surface py-3 active:opacity-70 ${isNarrow ? 'items-center px-1.5' : 'px-3'}`}>
      <Icon name={icon} size={20} isFilled />
      <AppText variant="label" className="pt-1.5">
        {label}
      </AppText>
      <AppText variant="badge" color="textSecondary">
        {detail}
      </AppText>
    </Pressable>
  );
}

export function HumidorShortcuts(): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'shortcuts'});
  const today = useToday();
  const nextBox = findNextReadyBox(useAgeingSchedule(), today);
  const latestReading = maxBy(useRecords('readings'), reading => reading.at);
  const isOutOfRange =
    latestReading && listMetricsOutOfRange(latestReading).length > 0;

  function describeAgeing(): string {
    if (!nextBox) {
      return t('nothingAgeing');
    }
    const isThisYear =
      formatDate(nextBox.readyOn, 'year') === formatDate(today, 'year');
    return t('nextReady', {
      date: formatDate(nextBox.readyOn, isThisYear ? 'dayMonth' : 'year'),
    });
  }

  function describeConditions(): string {
    if (!latestReading) {
      return t('noReadings');
    }
    const {tempC, rh} = latestReading;
    return isOutOfRange ? t('outOfRange') : t('latestReading', {tempC, rh});
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Shortcut
        icon="calendar"
        label={t('ageing')}
        detail={describeAgeing()}
        routeName="AgeingCalendar"
      />
      <Shortcut
        icon={isOutOfRange ? 'warning' : 'drop'}
        label={t('conditions')}
        detail={describeConditions()}
        routeName="Conditions"
      />
      <Shortcut
        icon="coffee"
        label={t('pairings')}
        detail={t('pairingsDetail')}
        routeName="Pairings"
      />
    </View>
  );
}
