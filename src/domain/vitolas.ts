import vitolas from '../assets/data/vitolas.json';
import {normalizeSearchText} from './search';

export interface Vitola {
  vitola: string;
  commonName: string | null;
  lengthMm: number;
  ringGauge: number;
  smokingMinutes: number;
}

export type CigarShape = 'parejo' | 'pyramid' | 'perfecto';

// Factory names come last so that they replace an identical common name.
const VITOLAS_BY_NAME = new Map<string, Vitola>([
  ...vitolas.map(
    entry =>
      [normalizeSearchText(entry.commonName ?? entry.vitola), entry] as const,
  ),
  ...vitolas.map(entry => [normalizeSearchText(entry.vitola), entry] as const),
]);

function findByNormalizedName(normalizedName: string): Vitola | undefined {
  // Factory names are plural: `Robusto` means `Robustos`, not another vitola of that size class.
  return (
    VITOLAS_BY_NAME.get(`${normalizedName}s`) ??
    VITOLAS_BY_NAME.get(normalizedName)
  );
}

/** `name` is a factory name (`Marevas`) or a common name (`Petit Corona`). */
export function findVitola(name: string): Vitola | undefined {
  return findByNormalizedName(normalizeSearchText(name));
}

/** Finds the longest vitola name that ends `cigarName`, as in `House Blend Petit Robusto`. */
export function findVitolaInCigarName(cigarName: string): Vitola | undefined {
  const words = normalizeSearchText(cigarName).split(' ');
  return words
    .map((_, index) => findByNormalizedName(words.slice(index).join(' ')))
    .find(Boolean);
}

export function getCigarShape(vitolaName: string): CigarShape {
  const commonName = findVitola(vitolaName)?.commonName ?? vitolaName;
  if (/perfecto/i.test(commonName)) {
    return 'perfecto';
  }
  return /pyramid|torpedo|belicoso/i.test(commonName) ? 'pyramid' : 'parejo';
}
