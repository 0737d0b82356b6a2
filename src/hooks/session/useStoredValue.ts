import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import type * as z from 'zod';
import type {StorageKey} from '../../services/storage/MemberStorage';
import {useMemberSession} from './useSession';

interface StoredValue<T> {
  /** Null if the value is missing or still loading. */
  value: T | null;
  isLoading: boolean;
  writeValue: (value: T) => Promise<void>;
}

/** One value in the member's database on this phone. It is never uploaded. */
export function useStoredValue<T>(
  key: StorageKey,
  schema: z.ZodType<T>,
): StoredValue<T> {
  const {storage} = useMemberSession();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['storedValue', key],
    queryFn: () => storage.readValue(key, schema),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const writeValue = useCallback(
    async (value: T) => {
      await storage.writeValue(key, value);
      queryClient.setQueryData(['storedValue', key], value);
    },
    [storage, queryClient, key],
  );
  return {value: query.data ?? null, isLoading: query.isPending, writeValue};
}
