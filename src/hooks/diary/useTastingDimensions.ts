import {
  getCigarDimensions,
  type CigarDimensions,
} from '../../domain/register/cigarDimensions';
import {findVitola} from '../../domain/vitolas';
import type {Tasting} from '../../models/tasting';
import {useRegisterCigar} from '../register/useRegisterCigars';

/** Returns the dimensions of the tasting's register cigar, or else of its vitola. */
export function useTastingDimensions(
  tasting: Tasting,
): CigarDimensions | undefined {
  const source =
    useRegisterCigar(tasting.registerCigarId) ??
    findVitola(tasting.vitola ?? '');
  return source && getCigarDimensions(source);
}
