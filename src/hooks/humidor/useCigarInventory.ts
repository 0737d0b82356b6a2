import type {InventoryItem} from '../../domain/humidor/stock';
import {getCigarProfile} from '../../domain/pairings/cigarProfile';
import {useProfileIndex} from '../pairings/useProfileIndex';
import {useInventory} from './useInventory';

/** Returns the boxes in stock that are linked to a register cigar, or that spell its name. */
export function useCigarInventory(registerCigarId: string): InventoryItem[] {
  const profileIndex = useProfileIndex();
  return useInventory().filter(
    ({box, stock}) =>
      stock > 0 &&
      getCigarProfile(box, profileIndex).registerCigarId === registerCigarId,
  );
}
