import {useMemo} from 'react';
import {buildInventory, type InventoryItem} from '../../domain/humidor/stock';
import {useRecords} from '../records/useRecords';
import {useRecordsLoadState} from '../records/useSync';

/**
 * Returns the boxes with their stock, unsorted. Until the first sync has completed, a box
 * whose ledger has not arrived is omitted, because it would appear finished.
 */
export function useInventory(): InventoryItem[] {
  const boxes = useRecords('boxes');
  const ledgerEntries = useRecords('ledger');
  const hasSynced = useRecordsLoadState().status === 'ready';
  return useMemo(
    () =>
      buildInventory(boxes, ledgerEntries).filter(
        item => hasSynced || item.totalCount > 0,
      ),
    [boxes, ledgerEntries, hasSynced],
  );
}

export function useInventoryItem(
  boxId: string | null,
): InventoryItem | undefined {
  return useInventory().find(item => item.box.id === boxId);
}
