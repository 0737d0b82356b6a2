import type {Tasting} from '../../models/tasting';
import {matchesSearch, normalizeSearchText} from '../search';

export type DiaryRow =
  | {type: 'month'; key: string; monthStart: number}
  | {type: 'tasting'; key: string; tasting: Tasting};

// Records are immutable, so each version is normalized once.
const searchTextCache = new WeakMap<Tasting, string>();

function getSearchText(tasting: Tasting): string {
  let searchText = searchTextCache.get(tasting);
  if (searchText === undefined) {
    const {cigarName, place, line, drink, thirds, flavours} = tasting;
    searchText = normalizeSearchText(
      [cigarName, place, line, drink, ...(thirds ?? []), ...flavours].join(' '),
    );
    searchTextCache.set(tasting, searchText);
  }
  return searchText;
}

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
      rows.push({type: 'month', key: `month-${monthStart}`, monthStart});
    }
    rows.push({type: 'tasting', key: tasting.id, tasting});
  }
  return rows;
}
