import {useQuery} from '@tanstack/react-query';
import {hasErrorCode} from '../../models/appError';
import type {DocumentSource} from '../../models/documentSource';
import {
  buildCacheKey,
  type IdentifiedDocument,
} from '../../services/documentCache';
import {fetchDocuments} from '../../services/documentService';
import {useMemberSession} from '../session/useSession';
import {getLoadStatus, type LoadState} from './loadState';
import {useDocuments} from './useDocuments';

export interface DocumentState<T> extends LoadState {
  /** Undefined with `status: 'ready'` means that the server has no such document. */
  document: T | undefined;
}

/**
 * Returns one document of `source`. A notification can name a document that is newer
 * than the cached list, so the server is asked before it is reported missing.
 */
export function useDocument<T extends IdentifiedDocument>(
  source: DocumentSource<T>,
  documentId: string,
): DocumentState<T> {
  const {firestore} = useMemberSession();
  const {documents, ...listState} = useDocuments(source);
  const listedDocument = documents.find(({id}) => id === documentId);
  const isUnlisted = listState.status === 'ready' && !listedDocument;
  const lookupQuery = useQuery({
    queryKey: ['documentLookup', buildCacheKey(source), documentId],
    queryFn: () => fetchDocuments(firestore, source),
    enabled: isUnlisted,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: 0,
    gcTime: 0,
  });
  if (!isUnlisted) {
    return {...listState, document: listedDocument};
  }
  return {
    document: lookupQuery.data?.find(({id}) => id === documentId),
    status: getLoadStatus({
      hasData: Boolean(lookupQuery.data),
      isLoading: lookupQuery.isPending,
      isOffline: hasErrorCode(lookupQuery.error, 'connectionNeeded'),
    }),
    isOffline: listState.isOffline,
    refresh: lookupQuery.refetch,
  };
}
