import {useCallback, useEffect, useMemo} from 'react';
import * as z from 'zod';
import {logWarning} from '../../services/logger';
import {useStoredValue} from '../session/useStoredValue';

type ReadIdsKey = 'setting/readLetterIds' | 'setting/readDeskMessageIds';

const idListSchema = z.array(z.string());

interface ReadIds {
  readIds: ReadonlySet<string>;
  isLoading: boolean;
  markAsRead: (ids: string[]) => Promise<void>;
}

/** The ids that the member has opened on this phone. They are never uploaded. */
export function useReadIds(key: ReadIdsKey): ReadIds {
  const {value, isLoading, writeValue} = useStoredValue(key, idListSchema);
  const readIds = useMemo(() => new Set(value), [value]);
  const markAsRead = useCallback(
    (ids: string[]) => writeValue([...readIds, ...ids]),
    [readIds, writeValue],
  );
  return {readIds, isLoading, markAsRead};
}

/** Marks `id` as read once it is defined. */
export function useMarkAsRead(key: ReadIdsKey, id: string | undefined): void {
  const {readIds, isLoading, markAsRead} = useReadIds(key);
  useEffect(() => {
    if (id && !isLoading && !readIds.has(id)) {
      markAsRead([id]).catch(error =>
        logWarning(`Could not write "${key}"`, error),
      );
    }
  }, [key, id, isLoading, readIds, markAsRead]);
}
