import {sortBy} from 'es-toolkit/array/sortBy';
import type {RegisterCigar} from '../../models/registerCigar';
import {normalizeSearchText, type SearchEntry} from '../search';
import {findVitola} from '../vitolas';
import {buildCigarNameKey, getCigarFullName} from './cigarNames';

export interface RegisterEntry extends SearchEntry {
  cigar: RegisterCigar;
  fullName: string;
  nameKey: string;
}

function buildRegisterEntry(cigar: RegisterCigar): RegisterEntry {
  const fullName = getCigarFullName(cigar);
  const commonName = findVitola(cigar.vitola)?.commonName;
  return {
    cigar,
    fullName,
    nameKey: buildCigarNameKey(fullName),
    normalizedName: normalizeSearchText(fullName),
    normalizedText: normalizeSearchText(
      [fullName, cigar.vitola, commonName].join(' '),
    ),
  };
}

/** Returns the searchable form of `cigars`, in alphabetical order. */
export function buildRegisterIndex(cigars: RegisterCigar[]): RegisterEntry[] {
  return sortBy(cigars.map(buildRegisterEntry), ['normalizedName']);
}
