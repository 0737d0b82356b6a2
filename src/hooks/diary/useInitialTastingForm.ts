import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useId} from 'react';
import {
  resolveInitialTastingForm,
  type InitialTastingForm,
  type TastingFormRequest,
} from '../../domain/diary/initialTastingForm';
import {registerCigarSource} from '../../models/registerCigar';
import {readCachedDocuments} from '../../services/documentCache';
import {generateId} from '../../services/ids';
import {useMemberSession} from '../session/useSession';
import {buildTastingDraftsQuery} from './useTastingDrafts';

/**
 * Resolves `request` once per screen, from the phone's storage only. Returns undefined
 * while loading, and null if the requested tasting does not exist.
 */
export function useInitialTastingForm(
  request: TastingFormRequest,
): InitialTastingForm | null | undefined {
  const {storage, records} = useMemberSession();
  const queryClient = useQueryClient();
  const screenId = useId();

  async function loadInitialForm(): Promise<InitialTastingForm | null> {
    const [drafts, registerCigars] = await Promise.all([
      queryClient.fetchQuery(buildTastingDraftsQuery(storage)),
      readCachedDocuments(storage, registerCigarSource),
    ]);
    return resolveInitialTastingForm(request, {
      drafts,
      registerCigars: registerCigars ?? [],
      tastings: records.listRecords('tastings'),
      boxes: records.listRecords('boxes'),
      newTastingId: generateId(),
      now: Date.now(),
    });
  }

  return useQuery({
    queryKey: ['initialTastingForm', screenId, request],
    queryFn: loadInitialForm,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    throwOnError: true,
  }).data;
}
