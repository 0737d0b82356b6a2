import {sortBy} from 'es-toolkit/array/sortBy';
import {uniq} from 'es-toolkit/array/uniq';
import {strengthSchema} from '../../models/registerCigar';
import {normalizeSearchText, rankSearchMatches} from '../search';
import type {MarkName, MarksByCigarId} from './marks';
import type {RegisterEntry} from './registerIndex';

export const FACET_NAMES = ['brand', 'vitola', 'strength'] as const;

export type FacetName = (typeof FACET_NAMES)[number];

/** A cigar must match the query and one value of every list that is not empty. */
export interface RegisterFilters extends Record<FacetName, string[]> {
  query: string;
  marks: MarkName[];
}

export const EMPTY_FILTERS: RegisterFilters = {
  query: '',
  brand: [],
  vitola: [],
  strength: [],
  marks: [],
};

export function hasSelectedFilters(filters: RegisterFilters): boolean {
  return (
    filters.marks.length > 0 ||
    FACET_NAMES.some(facetName => filters[facetName].length > 0)
  );
}

export function filterRegister(
  entries: RegisterEntry[],
  filters: RegisterFilters,
  marks: MarksByCigarId,
): RegisterEntry[] {
  function matchesFacets({cigar}: RegisterEntry): boolean {
    return FACET_NAMES.every(
      facetName =>
        filters[facetName].length === 0 ||
        filters[facetName].includes(cigar[facetName]),
    );
  }
  function matchesMarks({cigar}: RegisterEntry): boolean {
    return (
      filters.marks.length === 0 ||
      filters.marks.some(markName => marks.get(cigar.id)?.[markName])
    );
  }
  return rankSearchMatches(
    entries.filter(matchesFacets).filter(matchesMarks),
    filters.query,
  );
}

/** Returns the selected values of a facet, and those that have results under the other filters. */
export function listFacetValues(
  facetName: FacetName,
  entries: RegisterEntry[],
  filters: RegisterFilters,
  marks: MarksByCigarId,
): string[] {
  const matches = filterRegister(entries, {...filters, [facetName]: []}, marks);
  const values = uniq([
    ...filters[facetName],
    ...matches.map(({cigar}) => cigar[facetName]),
  ]).filter(value => value !== '');
  if (facetName === 'strength') {
    return strengthSchema.options.filter(strength => values.includes(strength));
  }
  const sortableValues = values.map(value => ({
    value,
    sortKey: normalizeSearchText(value),
  }));
  return sortBy(sortableValues, ['sortKey']).map(({value}) => value);
}
