import {useMemo} from 'react';
import {
  summarizeGatherings,
  type GatheringSummary,
} from '../../domain/gatherings/gatheringSummaries';
import {attendanceCountsSource} from '../../models/attendance';
import {useCurrentMinute} from '../app/useClock';
import {mergeLoadStates, type LoadState} from '../content/loadState';
import {useDocuments} from '../content/useDocuments';
import {useGatherings} from './useGatherings';
import {useRsvps} from './useRsvps';

/** Every gathering with the member's reply and its live counts, earliest first. */
export function useGatheringSummaries(): {
  summaries: GatheringSummary[];
  loadState: LoadState;
} {
  const now = useCurrentMinute();
  const gatherings = useGatherings();
  const rsvps = useRsvps();
  const counts = useDocuments(attendanceCountsSource);
  const loadState = mergeLoadStates(gatherings, rsvps, counts);
  const isReady = loadState.status === 'ready';
  const summaries = useMemo(
    () =>
      isReady
        ? summarizeGatherings(
            gatherings.documents,
            rsvps.documents,
            counts.documents,
            now,
          )
        : [],
    [isReady, gatherings.documents, rsvps.documents, counts.documents, now],
  );
  return {summaries, loadState};
}

/** `summary` is undefined while loading, and if the gathering does not exist. */
export function useGatheringSummary(gatheringId: string): {
  summary: GatheringSummary | undefined;
  loadState: LoadState;
} {
  const {summaries, loadState} = useGatheringSummaries();
  return {
    summary: summaries.find(({gathering}) => gathering.id === gatheringId),
    loadState,
  };
}
