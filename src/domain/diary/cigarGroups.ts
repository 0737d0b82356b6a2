import {partition} from 'es-toolkit/array/partition';
import {memoize} from 'es-toolkit/function/memoize';
import type {RegisterCigar} from '../../models/registerCigar';
import type {Tasting} from '../../models/tasting';
import {buildCigarNameKey, getCigarFullName} from '../register/cigarNames';

interface CigarGroup {
  cigarName: string;
  registerCigarId: string | null;
  tastings: Tasting[];
}

/**
 * Groups by `registerCigarId`, and a tasting without one by its name. A group is named
 * by its first linked tasting, or else by its first tasting.
 */
export function groupTastingsByCigar(tastings: Tasting[]): CigarGroup[] {
  const getNameKey = memoize(buildCigarNameKey);
  const groupsById = new Map<string, CigarGroup>();
  const groupsByNameKey = new Map<string, CigarGroup>();
  const groups = new Set<CigarGroup>();

  function addTasting(tasting: Tasting): void {
    const {cigarName, registerCigarId} = tasting;
    const nameKey = getNameKey(cigarName);
    const existingGroup = registerCigarId
      ? groupsById.get(registerCigarId)
      : groupsByNameKey.get(nameKey);
    const group = existingGroup ?? {cigarName, registerCigarId, tastings: []};
    group.tastings.push(tasting);
    if (existingGroup?.cigarName === cigarName) {
      return;
    }
    groups.add(group);
    groupsByNameKey.set(nameKey, group);
    if (registerCigarId) {
      groupsById.set(registerCigarId, group);
    }
  }

  const [linkedTastings, unlinkedTastings] = partition(
    tastings,
    tasting => tasting.registerCigarId !== null,
  );
  linkedTastings.forEach(addTasting);
  unlinkedTastings.forEach(addTasting);
  return Array.from(groups);
}

/** Returns the tastings that are linked to `cigar`, or that are unlinked and spell its name. */
export function filterTastingsByCigar(
  tastings: Tasting[],
  cigar: RegisterCigar,
): Tasting[] {
  const getNameKey = memoize(buildCigarNameKey);
  const nameKey = getNameKey(getCigarFullName(cigar));
  return tastings.filter(tasting =>
    tasting.registerCigarId
      ? tasting.registerCigarId === cigar.id
      : getNameKey(tasting.cigarName) === nameKey,
  );
}
