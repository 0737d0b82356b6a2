import type {Tasting} from '../../models/tasting';
import {memoizeByIdentity} from '../memoizeByIdentity';
import {matchesSearch, normalizeSearchText} from '../search';

interface MonthHeading {
  id: string;
  monthStart: number;
}

export type DiaryRow = MonthHeading | Tasting;

export function isMonthHeading(row: DiaryRow): row is MonthHeading {
  return 'monthStart' in row;
}

// Records are immutable, so each version is normalized once.
const getSearchText = memoizeByIdentity(
  ({cigarName, place, line, drink, thirds, flavours}: Tasting) =>
    normalizeSearchText(
      [cigarName, place, line, drink, ...(thirds ?? []), ...flavours].join(' '),
    ),
);

// One array per list saves a cache lookup per tasting on each keystroke.
const listSearchTexts = memoizeByIdentity((tastings: Tasting[]) =>
  tastings.map(getSearchText),
);

/** Small enough for one call of indexTastings to fit in a frame. */
export const INDEX_BATCH_SIZE = 100;

/** Normalizes the text of `tastings` in advance. searchTastings normalizes any that remain. */
export function indexTastings(tastings: Tasting[]): void {
  tastings.forEach(getSearchText);
}

export function sortTastingsNewestFirst(tastings: Tasting[]): Tasting[] {
  return [...tastings].sort((first, second) => second.takenAt - first.takenAt);
}

export function searchTastings(tastings: Tasting[], query: string): Tasting[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return tastings;
  }
  const searchTexts = listSearchTexts(tastings);
  return tastings.filter((_tasting, index) =>
    matchesSearch(searchTexts[index] ?? '', normalizedQuery),
  );
}

/** Inserts a heading before each local month. `tastings` must be sorted newest first. */
export function buildDiaryRows(tastings: Tasting[]): DiaryRow[] {
  const rows: DiaryRow[] = [];
  let monthStart = Infinity;
  // This runs on each keystroke, and without a JIT compiler for...of is much slower.
  tastings.forEach(tasting => {
    if (tasting.takenAt < monthStart) {
      const date = new Date(tasting.takenAt);
      monthStart = new Date(date.getFullYear(), date.getMonth(), 1).getTime();
      rows.push({id: `month-${monthStart}`, monthStart});
    }
    rows.push(tasting);
  });
  return rows;
}
