import {parseISO} from 'date-fns/parseISO';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {HeroCard} from '../../components/HeroCard';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {EmptyState} from '../../components/states/EmptyState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {ContentFallback} from '../../components/states/ContentFallback';
import {
  calculateDiaryStatistics,
  STATISTICS_MIN_TASTING_COUNT,
  type DiaryStatistics,
} from '../../domain/diary/statistics';
import {useToday} from '../../hooks/app/useClock';
import {useTastings} from '../../hooks/diary/useTastings';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import {EntryButtons} from './components/EntryButtons';
import {MonthlyChartCard} from './components/MonthlyChartCard';
import {TopCigarsCard} from './components/TopCigarsCard';
import {TopFlavoursCard} from './components/TopFlavoursCard';
import {formatAverageRating} from './diaryFormatting';

const SKELETON_HEIGHTS = [102, 220, 300];

function Figure({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View accessible>
      <AppText variant="overline">{label}</AppText>
      <AppText variant="numeral">{value}</AppText>
    </View>
  );
}

function StatisticsCards({
  statistics,
}: {
  statistics: DiaryStatistics;
}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'statistics'});
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className="grow-[3]">
          <HeroCard>
            <Figure
              label={t('total')}
              value={t('count', {count: statistics.totalCount})}
            />
          </HeroCard>
        </View>
        <Card className="grow justify-center">
          <Figure
            label={t('averageRating')}
            value={formatAverageRating(statistics.averageRating)}
          />
        </Card>
      </View>
      <MonthlyChartCard months={statistics.months} />
      <TopCigarsCard cigars={statistics.topCigars} />
      <TopFlavoursCard flavours={statistics.topFlavours} />
    </>
  );
}

export function DiaryStatisticsScreen(): ReactNode {
  const {t} = useTranslation('diary');
  const loadState = useRecordsLoadState();
  const tastings = useTastings();
  const today = useToday();
  const statistics = useMemo(
    () => calculateDiaryStatistics(tastings, parseISO(today)),
    [tastings, today],
  );

  return (
    <StackScreen title={t('statistics.title')}>
      {statistics ? (
        <ScrollContent onRefresh={loadState.refresh}>
          {loadState.isOffline && <OfflineBanner content="records" />}
          <StatisticsCards statistics={statistics} />
        </ScrollContent>
      ) : (
        <ContentFallback
          state={loadState}
          offlineContent="records"
          subject={t('subject')}
          skeletonHeights={SKELETON_HEIGHTS}>
          <EmptyState
            icon="chart"
            title={t('statistics.thresholdTitle', {
              minCount: STATISTICS_MIN_TASTING_COUNT,
            })}
            message={t('statistics.thresholdMessage', {
              count: STATISTICS_MIN_TASTING_COUNT - tastings.length,
            })}>
            <EntryButtons />
          </EmptyState>
        </ContentFallback>
      )}
    </StackScreen>
  );
}
