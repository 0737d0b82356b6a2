import {sumBy} from 'es-toolkit/math';
import type {InventoryItem} from '../../domain/humidor/stock';
import {useInventory} from './useInventory';

interface RegisterCigarStock {
  stock: number;
  /** The boxes of the cigar that are in stock. */
  items: InventoryItem[];
}

export function useRegisterCigarStock(
  registerCigarId: string,
): RegisterCigarStock {
  const items = useInventory().filter(
    ({box, stock}) => box.registerCigarId === registerCigarId && stock > 0,
  );
  return {stock: sumBy(items, item => item.stock), items};
}
