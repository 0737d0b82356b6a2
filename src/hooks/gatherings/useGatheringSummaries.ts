import {useMemo} from 'react';
import {
  summarizeGatherings,
  type GatheringSummary,
} from '../../domain/gatherings/gatheringSummaries';
import {attendanceCountsSource} from '../../models/attendance';
import {gatheringSource, type Gathering} from '../../models/gathering';
import {useCurrentMinute} from '../app/useClock';
import {mergeLoadStates, type LoadState} from '../content/loadState';
import {useDocument} from '../content/useDocument';
import {useDocuments} from '../content/useDocuments';
import {useGatherings} from './useGatherings';
import {useRsvps} from './useRsvps';

interface SummariesState {
  summaries: GatheringSummary[];
  loadState: LoadState;
}

function useSummaries(
  gatherings: Gathering[],
  gatheringsState: LoadState,
): SummariesState {
  const now = useCurrentMinute();
  const rsvps = useRsvps();
  const counts = useDocuments(attendanceCountsSource);
  const loadState = mergeLoadStates(gatheringsState, rsvps, counts);
  const isReady = loadState.status === 'ready';

  const summaries = useMemo(
    () =>
      isReady
        ? summarizeGatherings(
            gatherings,
            rsvps.documents,
            counts.documents,
            now,
          )
        : [],
    [isReady, gatherings, rsvps.documents, counts.documents, now],
  );
  return {summaries, loadState};
}

/** Every gathering with the member's reply and its live counts, earliest first. */
export function useGatheringSummaries(): SummariesState {
  const {documents, ...gatheringsState} = useGatherings();
  return useSummaries(documents, gatheringsState);
}

/** `summary` is undefined while loading, and if the server has no such gathering. */
export function useGatheringSummary(gatheringId: string): {
  summary: GatheringSummary | undefined;
  loadState: LoadState;
} {
  const {document, ...gatheringState} = useDocument(
    gatheringSource,
    gatheringId,
  );
  const gatherings = useMemo(() => (document ? [document] : []), [document]);
  const {summaries, loadState} = useSummaries(gatherings, gatheringState);
  return {summary: summaries[0], loadState};
}
