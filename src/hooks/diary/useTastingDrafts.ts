import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {TastingDraft} from '../../models/tastingDraft';
import type {MemberStorage} from '../../services/storage/MemberStorage';
import {
  readTastingDrafts,
  writeTastingDraft,
} from '../../services/tastingDraftService';
import {useMemberSession} from '../session/useSession';

const QUERY_KEY = ['tastingDrafts'];

/** Reads storage once per session. useWriteTastingDraft keeps the result current. */
export function buildTastingDraftsQuery(
  storage: MemberStorage,
): FetchQueryOptions<TastingDraft[]> {
  return {
    queryKey: QUERY_KEY,
    queryFn: () => readTastingDrafts(storage),
    networkMode: 'always',
    staleTime: Infinity,
  };
}

/** Returns the drafts on this phone, newest first. */
export function useTastingDrafts(): TastingDraft[] {
  const {storage} = useMemberSession();
  return useQuery(buildTastingDraftsQuery(storage)).data ?? [];
}

/** Returns a function that stores the draft of `tastingId`, or removes it if `content` is null. */
export function useWriteTastingDraft(
  tastingId: string,
): (
  content: Pick<TastingDraft, 'values' | 'baseValues'> | null,
) => Promise<void> {
  const {storage} = useMemberSession();
  const queryClient = useQueryClient();
  return useCallback(
    async content => {
      const draft = content && {tastingId, savedAt: Date.now(), ...content};
      await writeTastingDraft(storage, tastingId, draft);
      queryClient.setQueryData<TastingDraft[]>(QUERY_KEY, drafts => {
        const otherDrafts = drafts?.filter(
          other => other.tastingId !== tastingId,
        );
        return draft && otherDrafts ? [draft, ...otherDrafts] : otherDrafts;
      });
    },
    [storage, queryClient, tastingId],
  );
}
