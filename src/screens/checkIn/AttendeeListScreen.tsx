import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SearchField} from '../../components/form/SearchField';
import {ListContent} from '../../components/layout/ListContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {SectionHeading} from '../../components/SectionHeading';
import {EmptyState} from '../../components/states/EmptyState';
import {ContentFallback} from '../../components/states/ContentFallback';
import {NoResultsState} from '../../components/states/NoResultsState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {
  buildAttendeeRows,
  type AttendeeListRow,
} from '../../domain/gatherings/attendeeRows';
import type {GatheringSummary} from '../../domain/gatherings/gatheringSummaries';
import {useAttendees} from '../../hooks/checkIn/useAttendees';
import {useGatheringSummary} from '../../hooks/gatherings/useGatheringSummaries';
import type {ScreenProps} from '../../navigation/routes';
import {GatheringFallback} from '../gatherings/components/GatheringFallback';
import {AttendanceCard} from './components/AttendanceCard';
import {AttendeeRow} from './components/AttendeeRow';

const SKELETON_HEIGHTS = [48, 120, 72, 72, 72];

function RowGap(): ReactNode {
  return <View className="h-2" />;
}

function AttendeeList({summary}: {summary: GatheringSummary}): ReactNode {
  const {t} = useTranslation('checkIn', {keyPrefix: 'attendees'});
  const {attendees, loadState} = useAttendees(summary.counts);
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => buildAttendeeRows(attendees, query),
    [attendees, query],
  );

  function renderRow({item}: {item: AttendeeListRow}): ReactElement {
    if (item.type === 'heading') {
      return (
        <SectionHeading
          title={t(`section.${item.key}`)}
          detail={String(item.attendeeCount)}
        />
      );
    }
    // The key stops a recycled cell from showing another attendee's busy state.
    return (
      <AttendeeRow
        key={item.key}
        gathering={summary.gathering}
        attendee={item.attendee}
        position={item.position}
        refreshAttendees={loadState.refresh}
      />
    );
  }

  if (attendees.length === 0) {
    return (
      <ContentFallback
        state={loadState}
        subject={t('subject')}
        skeletonHeights={SKELETON_HEIGHTS}>
        <EmptyState
          icon="people"
          title={t('emptyTitle')}
          message={t('emptyMessage', {title: summary.gathering.title})}
        />
      </ContentFallback>
    );
  }
  return (
    <ListContent
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ItemSeparatorComponent={RowGap}
      onRefresh={loadState.refresh}
      header={
        <>
          {loadState.isOffline && <OfflineBanner />}
          <SearchField label={t('search')} query={query} onChange={setQuery} />
          {query === '' && <AttendanceCard summary={summary} />}
        </>
      }
      ListEmptyComponent={
        <NoResultsState query={query} onClear={() => setQuery('')} />
      }
    />
  );
}

export function AttendeeListScreen({
  route,
}: ScreenProps<'AttendeeList'>): ReactNode {
  const {t} = useTranslation('checkIn');
  const {summary, loadState} = useGatheringSummary(route.params.gatheringId);
  return (
    <StackScreen title={t('attendees.title')}>
      {summary ? (
        <AttendeeList summary={summary} />
      ) : (
        <GatheringFallback
          loadState={loadState}
          skeletonHeights={SKELETON_HEIGHTS}
        />
      )}
    </StackScreen>
  );
}
