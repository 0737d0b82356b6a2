import {uniqBy} from 'es-toolkit/array/uniqBy';
import type {RegisterCigar} from '../../models/registerCigar';
import type {Tasting} from '../../models/tasting';
import {normalizeSearchText, type SearchEntry} from '../search';
import {buildCigarNameKey} from './cigarNames';
import type {RegisterEntry} from './registerIndex';

export interface CigarOption extends SearchEntry {
  nameKey: string;
  cigarName: string;
  registerCigarId: string | null;
  vitola: string | null;
  /** Undefined for a cigar that only the diary has. */
  cigar?: RegisterCigar;
  isInDiary: boolean;
}

function buildRegisterOption(
  {fullName, ...entry}: RegisterEntry,
  isInDiary: boolean,
): CigarOption {
  return {
    ...entry,
    cigarName: fullName,
    registerCigarId: entry.cigar.id,
    vitola: entry.cigar.vitola || null,
    isInDiary,
  };
}

function buildDiaryOption({
  cigarName,
  registerCigarId,
  vitola,
}: Tasting): CigarOption {
  const normalizedName = normalizeSearchText(cigarName);
  return {
    nameKey: buildCigarNameKey(cigarName),
    normalizedName,
    normalizedText: normalizedName,
    cigarName,
    registerCigarId,
    vitola,
    isInDiary: true,
  };
}

/**
 * Returns each cigar once: those of `tastings`, which must be sorted newest first, and then
 * the rest of the register, shortest name first. A register cigar has the register's spelling.
 */
export function buildCigarOptions(
  tastings: Tasting[],
  entries: RegisterEntry[],
): CigarOption[] {
  const entriesByNameKey = new Map(
    entries.map(entry => [entry.nameKey, entry]),
  );
  const diaryOptions = uniqBy(tastings, tasting => tasting.cigarName)
    .map(buildDiaryOption)
    .map(option => {
      const entry = entriesByNameKey.get(option.nameKey);
      return entry ? buildRegisterOption(entry, true) : option;
    });
  const registerOptions = entries
    .map(entry => buildRegisterOption(entry, false))
    .sort((first, second) => first.cigarName.length - second.cigarName.length);
  return uniqBy(
    [...diaryOptions, ...registerOptions],
    option => option.nameKey,
  );
}

/** Returns the option that `cigarName` is a complete spelling of. */
export function findCigarOption(
  options: CigarOption[],
  cigarName: string,
): CigarOption | undefined {
  const nameKey = buildCigarNameKey(cigarName);
  return options.find(option => option.nameKey === nameKey);
}
