import {useEffect, useMemo} from 'react';
import {
  buildDiaryRows,
  indexTastings,
  INDEX_BATCH_SIZE,
  searchTastings,
  type DiaryRow,
} from '../../domain/diary/diaryRows';
import type {Tasting} from '../../models/tasting';

/** Returns the rows that match `query`. `tastings` must be sorted newest first. */
export function useDiaryRows(tastings: Tasting[], query: string): DiaryRow[] {
  // Indexing in batches ahead of time keeps that work out of the first keystroke.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleBatch(startIndex: number): void {
      const endIndex = startIndex + INDEX_BATCH_SIZE;
      timer = setTimeout(() => {
        indexTastings(tastings.slice(startIndex, endIndex));
        if (endIndex < tastings.length) {
          scheduleBatch(endIndex);
        }
      }, 0);
    }
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [tastings]);

  return useMemo(
    () => buildDiaryRows(searchTastings(tastings, query)),
    [tastings, query],
  );
}
