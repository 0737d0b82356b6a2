import type {Tasting} from '../../models/tasting';
import {normalizeSearchText} from '../search';

/**
 * Returns the latest tasting for each distinct, non-empty value of `field`, up to
 * `maxCount`. `tastings` must be sorted newest first.
 */
export function findRecentTastings(
  tastings: Tasting[],
  field: 'cigarName' | 'place' | 'drink',
  maxCount: number,
): Tasting[] {
  const tastingsByValue = new Map<string, Tasting>();
  for (const tasting of tastings) {
    if (tastingsByValue.size === maxCount) {
      break;
    }
    const value = normalizeSearchText(tasting[field] ?? '');
    if (value !== '' && !tastingsByValue.has(value)) {
      tastingsByValue.set(value, tasting);
    }
  }
  return Array.from(tastingsByValue.values());
}
