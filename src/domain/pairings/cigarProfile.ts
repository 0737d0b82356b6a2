import type {Box} from '../../models/box';
import type {RegisterCigar, Strength} from '../../models/registerCigar';
import {getShortCigarName} from '../humidor/boxNames';
import {buildCigarNameKey, getCigarFullName} from '../register/cigarNames';
import {findVitola, findVitolaInCigarName, type Vitola} from '../vitolas';

/** What is known about the cigar in a box. */
export interface CigarProfile {
  /** Equal for all boxes of one cigar. */
  cigarKey: string;
  registerCigarId: string | null;
  vitola: Vitola | undefined;
  strength: Strength | null;
}

export interface ProfileIndex {
  byRegisterId: Map<string | null, CigarProfile>;
  byNameKey: Map<string, CigarProfile>;
}

export function buildProfileIndex(cigars: RegisterCigar[]): ProfileIndex {
  const index: ProfileIndex = {byRegisterId: new Map(), byNameKey: new Map()};
  for (const cigar of cigars) {
    const profile = {
      cigarKey: buildCigarNameKey(getCigarFullName(cigar)),
      registerCigarId: cigar.id,
      vitola: findVitola(cigar.vitola),
      strength: cigar.strength,
    };
    index.byRegisterId.set(cigar.id, profile);
    index.byNameKey.set(profile.cigarKey, profile);
  }
  return index;
}

/** Uses the box's register link, then a register cigar of the same name, then a vitola in the name. */
export function getCigarProfile(box: Box, index: ProfileIndex): CigarProfile {
  const linkedProfile = index.byRegisterId.get(box.registerCigarId);
  if (linkedProfile) {
    return linkedProfile;
  }
  const cigarKey = buildCigarNameKey(`${box.line} ${getShortCigarName(box)}`);
  const namedProfile =
    index.byNameKey.get(cigarKey) ??
    index.byNameKey.get(buildCigarNameKey(box.cigarName));
  return (
    namedProfile ?? {
      cigarKey,
      registerCigarId: null,
      vitola: findVitolaInCigarName(box.cigarName),
      strength: null,
    }
  );
}
