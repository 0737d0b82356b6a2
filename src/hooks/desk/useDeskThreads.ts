import {useMemo} from 'react';
import {
  hasUnreadReply,
  sortByLatestMessage,
  sortByLongestWait,
} from '../../domain/desk/deskThreads';
import {
  deskThreadSchema,
  type DeskStatus,
  type DeskThread,
} from '../../models/deskThread';
import type {DocumentSource} from '../../models/documentSource';
import {useCurrentMinute} from '../app/useClock';
import {useDocument, type DocumentState} from '../content/useDocument';
import {useDocuments, type DocumentsState} from '../content/useDocuments';
import {useReadIds} from '../content/useReadIds';
import {useMember} from '../session/useSession';

function useThreadSource(
  field: 'id' | 'memberId' | 'status',
  value: string,
): DocumentSource<DeskThread> {
  return useMemo(
    () => ({
      collection: 'deskThreads',
      schema: deskThreadSchema,
      filter: {field, value},
      isLive: true,
      // Other members' threads are not stored on a staff phone.
      isMemoryOnly: field !== 'memberId',
    }),
    [field, value],
  );
}

/** Returns the member's own threads, and the ids of those with an unread reply. */
export function useOwnThreads(): DocumentsState<DeskThread> & {
  unreadIds: string[];
} {
  const state = useDocuments(useThreadSource('memberId', useMember().id));
  const {readIds, isLoading} = useReadIds('setting/readDeskMessageIds');
  const now = useCurrentMinute();
  const documents = useMemo(
    () => sortByLatestMessage(state.documents),
    [state.documents],
  );
  const unreadIds = documents
    .filter(thread => !isLoading && hasUnreadReply(thread, readIds, now))
    .map(thread => thread.id);
  return {...state, documents, unreadIds};
}

/** Staff only. Returns every member's threads that have `status`. */
export function useInboxThreads(
  status: DeskStatus,
): DocumentsState<DeskThread> {
  const state = useDocuments(useThreadSource('status', status));
  const documents = useMemo(
    () =>
      status === 'open'
        ? sortByLongestWait(state.documents)
        : sortByLatestMessage(state.documents),
    [state.documents, status],
  );
  return {...state, documents};
}

export function useDeskThread(threadId: string): DocumentState<DeskThread> {
  const member = useMember();
  const ownThreadsSource = useThreadSource('memberId', member.id);
  const {documents: ownThreads} = useDocuments(ownThreadsSource);
  const isInboxThread =
    member.role === 'staff' && !ownThreads.some(({id}) => id === threadId);
  // A reply moves a thread between the inbox's lists, so staff listen to the thread itself.
  const singleThreadSource = useThreadSource('id', threadId);
  return useDocument(
    isInboxThread ? singleThreadSource : ownThreadsSource,
    threadId,
  );
}
