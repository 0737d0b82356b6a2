import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SyncMark} from '../../../components/SyncMark';
import {listMetricsOutOfRange} from '../../../domain/conditions/safeRanges';
import {useDeleteReading} from '../../../hooks/conditions/useDeleteReading';
import {formatDate, formatRelativeDay} from '../../../i18n/formatting';
import type {CalendarDate} from '../../../models/fields';
import type {Reading} from '../../../models/reading';
import {RangeBadge} from './RangeBadge';

interface ReadingRowProps {
  reading: Reading;
  today: CalendarDate;
}

export function ReadingRow({reading, today}: ReadingRowProps): ReactNode {
  const {t} = useTranslation('conditions');
  const deleteAction = useDeleteReading();
  const {id, tempC, rh, at} = reading;
  const time = `${formatRelativeDay(at, today)}, ${formatDate(at, 'time')}`;
  return (
    <Pressable
      role="button"
      accessibilityHint={t('delete.confirm')}
      onPress={() => deleteAction.run(reading)}
      className="flex-row flex-wrap items-center gap-1.5 py-2.5 active:opacity-60">
      <View className="max-w-full grow">
        <AppText variant="bodyMedium">{t('reading', {tempC, rh})}</AppText>
        <AppText variant="caption">{time}</AppText>
        <SyncMark collection="readings" id={id} />
      </View>
      <View className="max-w-full flex-row flex-wrap gap-1.5">
        {listMetricsOutOfRange(reading).map(metric => (
          <RangeBadge key={metric} metric={metric} value={reading[metric]} />
        ))}
      </View>
    </Pressable>
  );
}
