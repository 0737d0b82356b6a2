import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {hasErrorCode} from '../../models/appError';
import type {AttendanceCounts} from '../../models/attendance';
import type {NamedAttendee} from '../../models/callables/checkIn';
import {listAttendees} from '../../services/checkInService';
import {useIsOnline} from '../app/useIsOnline';
import {getLoadStatus, type LoadState} from '../content/loadState';
import {useMemberSession} from '../session/useSession';

const NO_ATTENDEES: NamedAttendee[] = [];

/**
 * Returns the attendees of the gathering that `counts` describes, and refetches them when
 * the live counts change. Other members' names are kept in memory only.
 */
export function useAttendees(counts: AttendanceCounts): {
  attendees: NamedAttendee[];
  loadState: LoadState;
} {
  const session = useMemberSession();
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['attendees', counts.id],
    queryFn: () => listAttendees(session, counts.id),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: 0,
  });
  const isOffline = !useIsOnline() || hasErrorCode(error, 'connectionNeeded');

  // A gathering without replies gets a new, equal `counts` object on each tick of the clock.
  const serializedCounts = JSON.stringify(counts);
  useEffect(() => {
    refetch();
  }, [serializedCounts, refetch]);

  const status = getLoadStatus({
    hasData: Boolean(data),
    isLoading: isFetching,
    isOffline,
  });
  return {
    attendees: data ?? NO_ATTENDEES,
    loadState: {status, isOffline, refresh: () => refetch()},
  };
}
