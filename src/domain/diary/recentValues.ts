import type {Tasting} from '../../models/tasting';
import {normalizeSearchText} from '../search';

/**
 * Returns the latest spelling of each distinct, non-empty value of `field`, up to
 * `maxCount`. `tastings` must be sorted newest first.
 */
export function listRecentValues(
  tastings: Tasting[],
  field: 'place' | 'drink',
  maxCount: number,
): string[] {
  const valuesByKey = new Map<string, string>();
  for (const value of new Set(tastings.map(tasting => tasting[field] ?? ''))) {
    if (valuesByKey.size === maxCount) {
      break;
    }
    const key = normalizeSearchText(value);
    if (key !== '' && !valuesByKey.has(key)) {
      valuesByKey.set(key, value);
    }
  }
  return Array.from(valuesByKey.values());
}
