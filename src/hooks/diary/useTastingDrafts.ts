import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {TastingDraft} from '../../models/tastingDraft';
import {
  readTastingDrafts,
  writeTastingDraft,
} from '../../services/tastingDraftService';
import {useMemberSession} from '../session/useSession';

const QUERY_KEY = ['tastingDrafts'];

/** Returns the drafts on this phone, newest first. */
export function useTastingDrafts(): TastingDraft[] {
  const {storage} = useMemberSession();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readTastingDrafts(storage),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return query.data ?? [];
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
