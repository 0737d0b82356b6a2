import {useMemo} from 'react';
import {buildInventory, type InventoryItem} from '../../domain/humidor/stock';
import {useRecords} from '../records/useRecords';

/** Returns every box with its stock, unsorted. */
export function useInventory(): InventoryItem[] {
  const boxes = useRecords('boxes');
  const ledgerEntries = useRecords('ledger');
  return useMemo(
    () => buildInventory(boxes, ledgerEntries),
    [boxes, ledgerEntries],
  );
}

export function useInventoryItem(
  boxId: string | null,
): InventoryItem | undefined {
  return useInventory().find(item => item.box.id === boxId);
}
