import {sortTastingsNewestFirst} from '../../domain/diary/diaryRows';
import {memoizeByIdentity} from '../../domain/memoizeByIdentity';
import type {Tasting} from '../../models/tasting';
import {useRecords} from '../records/useRecords';

const getSortedTastings = memoizeByIdentity(sortTastingsNewestFirst);

/** Returns the member's tastings, newest first. All components share one sorted array. */
export function useTastings(): Tasting[] {
  return getSortedTastings(useRecords('tastings'));
}
