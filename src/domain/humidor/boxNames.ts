import {orderBy} from 'es-toolkit/array/orderBy';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import type {Box} from '../../models/box';
import {normalizeSearchText} from '../search';

/** Returns `cigarName` without a leading `line`, for display under that line. */
export function getShortCigarName({line, cigarName}: Box): string {
  const prefix = `${line} `;
  return cigarName.toLowerCase().startsWith(prefix.toLowerCase())
    ? cigarName.slice(prefix.length)
    : cigarName;
}

/** Returns the distinct, non-empty values of `field`, the most recently saved first. */
export function listUsedValues(
  boxes: Box[],
  field: 'line' | 'location',
): string[] {
  const values = orderBy(boxes, ['updatedAt'], ['desc']).map(box => box[field]);
  return uniqBy(values.filter(Boolean), normalizeSearchText);
}
