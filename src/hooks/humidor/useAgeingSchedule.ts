import {useMemo} from 'react';
import {buildAgeingSchedule} from '../../domain/humidor/ageing';
import type {Box} from '../../models/box';
import {useInventory} from './useInventory';

/** Returns the boxes in stock, earliest ready date first. */
export function useAgeingSchedule(): Box[] {
  const inventory = useInventory();
  return useMemo(() => buildAgeingSchedule(inventory), [inventory]);
}
