import {partition} from 'es-toolkit/array/partition';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AvatarButton} from '../../components/AvatarButton';
import {DisclosureHeading} from '../../components/DisclosureHeading';
import {ListContent} from '../../components/layout/ListContent';
import {TabScreen} from '../../components/layout/TabScreen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ContentFallback} from '../../components/states/ContentFallback';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {
  hasOpenOffer,
  type GatheringSummary,
} from '../../domain/gatherings/gatheringSummaries';
import {hasGatheringEnded} from '../../domain/gatherings/schedule';
import {useCurrentMinute} from '../../hooks/app/useClock';
import {useGatheringSummaries} from '../../hooks/gatherings/useGatheringSummaries';
import {GatheringCard} from './components/GatheringCard';
import {GatheringMonth} from './components/GatheringMonth';
import {NoGatheringsState} from './components/NoGatheringsState';
import {OfferCards} from './components/OfferCards';

const VIEW_MODES = ['list', 'month'] as const;
type ViewMode = (typeof VIEW_MODES)[number];

function UpcomingGatherings({
  summaries,
}: {
  summaries: GatheringSummary[];
}): ReactNode {
  if (summaries.length === 0) {
    return <NoGatheringsState />;
  }
  return (
    <>
      <OfferCards summaries={summaries} />
      {summaries
        .filter(summary => !hasOpenOffer(summary))
        .map(summary => (
          <GatheringCard key={summary.gathering.id} summary={summary} />
        ))}
    </>
  );
}

function GatheringListContent(): ReactNode {
  const {t} = useTranslation('gatherings');
  const now = useCurrentMinute();
  const {summaries, loadState} = useGatheringSummaries();
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const [pastSummaries, upcomingSummaries] = partition(summaries, summary =>
    hasGatheringEnded(summary.gathering, now),
  );
  const isList = viewMode === 'list';

  if (summaries.length === 0) {
    return (
      <ContentFallback state={loadState} subject={t('subject')}>
        <NoGatheringsState />
      </ContentFallback>
    );
  }
  // Only past gatherings accumulate, so they are the virtualized rows.
  return (
    <ListContent
      data={isList && isPastExpanded ? [...pastSummaries].reverse() : []}
      renderItem={({item}) => <GatheringCard summary={item} />}
      keyExtractor={summary => summary.gathering.id}
      onRefresh={loadState.refresh}
      header={
        <>
          {loadState.isOffline && <OfflineBanner />}
          <SegmentedControl
            label={t('view.label')}
            options={VIEW_MODES.map(value => ({
              value,
              label: t(`view.${value}`),
            }))}
            value={viewMode}
            onChange={setViewMode}
          />
          {isList ? (
            <UpcomingGatherings summaries={upcomingSummaries} />
          ) : (
            <GatheringMonth summaries={summaries} />
          )}
          {isList && pastSummaries.length > 0 && (
            <DisclosureHeading
              title={t('past')}
              isExpanded={isPastExpanded}
              onToggle={() => setIsPastExpanded(!isPastExpanded)}
            />
          )}
        </>
      }
    />
  );
}

export function GatheringListScreen(): ReactNode {
  const {t} = useTranslation('gatherings');
  return (
    <TabScreen title={t('title')} actions={<AvatarButton />}>
      <GatheringListContent />
    </TabScreen>
  );
}
