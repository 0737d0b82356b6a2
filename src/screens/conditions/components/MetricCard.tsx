import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {buildChartSeries} from '../../../domain/conditions/chartSeries';
import type {ReadingHistory} from '../../../domain/conditions/readingHistory';
import {SAFE_RANGES, type Metric} from '../../../domain/conditions/safeRanges';
import {useToday} from '../../../hooks/app/useClock';
import {formatRelativeDay, joinDetails} from '../../../i18n/formatting';
import type {Reading} from '../../../models/reading';
import {LineChart} from './LineChart';
import {RangeBadge} from './RangeBadge';

interface MetricCardProps {
  metric: Metric;
  history: ReadingHistory;
  latestReading: Reading;
}

export function MetricCard({
  metric,
  history,
  latestReading,
}: MetricCardProps): ReactNode {
  const {t} = useTranslation('conditions');
  const today = useToday();
  const latestValue = latestReading[metric];
  const series = useMemo(
    () => buildChartSeries(history.readings, metric),
    [history, metric],
  );
  const name = t(`${metric}.name`);
  const unit = t(`${metric}.unit`);
  const {minValue, maxValue, outOfRangeCount} = series;

  return (
    <Card className="gap-1">
      <View accessible>
        <AppText variant="overline">
          {joinDetails(name, formatRelativeDay(latestReading.at, today))}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="flex-row items-baseline gap-1">
            <AppText variant="display">
              {t('value', {value: latestValue})}
            </AppText>
            <AppText variant="caption">{unit}</AppText>
          </View>
          <RangeBadge metric={metric} value={latestValue} />
        </View>
      </View>
      <LineChart
        series={series}
        safeRange={SAFE_RANGES[metric]}
        startAt={history.startAt}
        endAt={history.endAt}
        summary={t('chartSummary', {
          name,
          unit,
          minValue,
          maxValue,
          outOfRangeCount,
          readingCount: history.readings.length,
        })}
      />
    </Card>
  );
}
