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
  return normalizedQuery === ''
    ? tastings
    : tastings.filter(tasting =>
        matchesSearch(getSearchText(tasting), normalizedQuery),
      );
}

/** Inserts a heading before each local month. `tastings` must be sorted newest first. */
export function buildDiaryRows(tastings: Tasting[]): DiaryRow[] {
  const rows: DiaryRow[] = [];
  let monthStart = Infinity;
  for (const tasting of tastings) {
    if (tasting.takenAt < monthStart) {
      const date = new Date(tasting.takenAt);
      monthStart = new Date(date.getFullYear(), date.getMonth(), 1).getTime();
      rows.push({id: `month-${monthStart}`, monthStart});
    }
    rows.push(tasting);
  }
  return rows;
}
