import {useQuery, useQueryClient} from '@tanstack/react-query';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useEffect} from 'react';
import {hasErrorCode} from '../../models/appError';
import type {DocumentSource} from '../../models/documentSource';
import {
  buildCacheKey,
  readCachedDocuments,
  writeCachedDocuments,
  type IdentifiedDocument,
} from '../../services/documentCache';
import {fetchDocuments, watchDocuments} from '../../services/documentService';
import {useIsOnline} from '../app/useIsOnline';
import {useMemberSession} from '../session/useSession';
import {getLoadStatus, type LoadState} from './loadState';

export interface DocumentsState<T> extends LoadState {
  /** Empty until `status` is `ready`. */
  documents: T[];
}

const NO_DOCUMENTS: never[] = [];

function useLiveUpdates<T extends IdentifiedDocument>(
  source: DocumentSource<T>,
): void {
  const {firestore, storage} = useMemberSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!source.isLive) {
      return undefined;
    }
    const queryKey = ['documents', buildCacheKey(source)];
    return watchDocuments(firestore, source, documents => {
      // Every mounted user of `source` receives each snapshot; the first one stores it.
      if (
        !isEqual(queryClient.getQueryData(queryKey), documents) ||
        queryClient.getQueryState(queryKey)?.error
      ) {
        // A fetch in progress can hold older documents, which would replace these.
        queryClient.cancelQueries({queryKey});
        queryClient.setQueryData(queryKey, documents);
        writeCachedDocuments(storage, source, documents);
      }
    });
  }, [firestore, storage, queryClient, source]);
}

/**
 * Returns the cached documents of `source` at once and refreshes them in the background.
 * `source` must be a constant or memoized.
 */
export function useDocuments<T extends IdentifiedDocument>(
  source: DocumentSource<T>,
): DocumentsState<T> {
  const {firestore, storage} = useMemberSession();
  const cacheKey = buildCacheKey(source);
  const cacheQuery = useQuery({
    queryKey: ['cachedDocuments', cacheKey],
    queryFn: () => readCachedDocuments(storage, source),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const serverQuery = useQuery({
    queryKey: ['documents', cacheKey],
    queryFn: async () => {
      const documents = await fetchDocuments(firestore, source);
      await writeCachedDocuments(storage, source, documents);
      return documents;
    },
  });
  useLiveUpdates(source);

  const isOnline = useIsOnline();
  const isOffline =
    !isOnline || hasErrorCode(serverQuery.error, 'connectionNeeded');
  const documents = serverQuery.data ?? cacheQuery.data;

  return {
    documents: documents ?? NO_DOCUMENTS,
    status: getLoadStatus({
      hasData: Boolean(documents),
      isLoading: cacheQuery.isPending || serverQuery.isFetching,
      isOffline,
    }),
    isOffline,
    // Offline, React Query would leave the refetch pending until the connection returns.
    refresh: () => (isOnline ? serverQuery.refetch() : Promise.resolve()),
  };
}
