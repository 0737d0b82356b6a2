import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {CardSegment} from '../../../components/CardSegment';
import {ListContent} from '../../../components/layout/ListContent';
import {SectionHeading} from '../../../components/SectionHeading';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {EmptyState} from '../../../components/states/EmptyState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {
  PERIODS,
  selectHistory,
  sortReadingsNewestFirst,
  type Period,
} from '../../../domain/conditions/readingHistory';
import {METRICS} from '../../../domain/conditions/safeRanges';
import {useToday} from '../../../hooks/app/useClock';
import {useRecordsLoadState} from '../../../hooks/records/useSync';
import type {Reading} from '../../../models/reading';
import {MetricCard} from './MetricCard';
import {ReadingRow} from './ReadingRow';

export function ReadingList({readings}: {readings: Reading[]}): ReactNode {
  const {t} = useTranslation('conditions');
  const today = useToday();
  const {isOffline, refresh} = useRecordsLoadState();
  const [period, setPeriod] = useState<Period>('month');
  const history = useMemo(
    () => selectHistory(sortReadingsNewestFirst(readings), period, today),
    [readings, period, today],
  );
  const [latestReading] = history.readings;

  return (
    <ListContent
      data={history.readings}
      keyExtractor={reading => reading.id}
      ItemSeparatorComponent={null}
      onRefresh={refresh}
      header={
        <>
          {isOffline && <OfflineBanner content="records" />}
          <SegmentedControl
            label={t('period.label')}
            options={PERIODS.map(value => ({
              value,
              label: t(`period.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
          {latestReading &&
            METRICS.map(metric => (
              <MetricCard
                key={metric}
                metric={metric}
                history={history}
                latestReading={latestReading}
              />
            ))}
          {latestReading && (
            <SectionHeading title={t('list.title')} detail={t('list.hint')} />
          )}
        </>
      }
      renderItem={({item: reading, index}) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === history.readings.length - 1}>
          <ReadingRow reading={reading} today={today} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="drop"
          title={t('emptyPeriod.title')}
          message={t('emptyPeriod.message')}>
          <Button
            variant="outlined"
            label={t('emptyPeriod.action')}
            onPress={() => setPeriod('all')}
          />
        </EmptyState>
      }
    />
  );
}
