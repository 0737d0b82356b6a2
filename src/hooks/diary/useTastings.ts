import {useMemo} from 'react';
import {sortTastingsNewestFirst} from '../../domain/diary/diaryRows';
import type {Tasting} from '../../models/tasting';
import {useRecords} from '../records/useRecords';

/** Returns the member's tastings, newest first. */
export function useTastings(): Tasting[] {
  const tastings = useRecords('tastings');
  return useMemo(() => sortTastingsNewestFirst(tastings), [tastings]);
}
