import {startOfMonth} from 'date-fns/startOfMonth';
import {uniq} from 'es-toolkit/array/uniq';
import type {Tasting} from '../../models/tasting';
import {countLeadingMatches} from '../binarySearch';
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

/** Omits repeated words, which would only lengthen each comparison. */
function buildSearchText({
  cigarName,
  vitola,
  place,
  line,
  drink,
  thirds,
  flavours,
}: Tasting): string {
  const text = [
    cigarName,
    vitola,
    place,
    line,
    drink,
    ...(thirds ?? []),
    ...flavours,
  ].join(' ');
  return uniq(normalizeSearchText(text).split(' ')).join(' ');
}

// Records are immutable, so each version is normalized once.
const getSearchText = memoizeByIdentity(buildSearchText);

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
  let startIndex = 0;
  let firstTasting = tastings[0];
  while (firstTasting) {
    const monthStart = startOfMonth(firstTasting.takenAt).getTime();
    const endIndex = Math.max(
      countLeadingMatches(tastings, ({takenAt}) => takenAt >= monthStart),
      startIndex + 1,
    );
    rows.push(
      {id: `month-${monthStart}`, monthStart},
      ...tastings.slice(startIndex, endIndex),
    );
    startIndex = endIndex;
    firstTasting = tastings[startIndex];
  }
  return rows;
}
