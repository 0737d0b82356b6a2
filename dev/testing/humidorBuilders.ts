import {buildEntryId} from '../../src/domain/humidor/ledger';
import type {InventoryItem} from '../../src/domain/humidor/stock';
import type {Box} from '../../src/models/box';
import type {LedgerEntry} from '../../src/models/ledgerEntry';
import {buildBox, buildLedgerEntry} from './builders';

export function buildOpeningEntry(box: Box): LedgerEntry {
  return buildLedgerEntry({
    id: buildEntryId('opening', box.id),
    boxId: box.id,
    count: box.quantity,
    at: box.updatedAt,
    updatedAt: box.updatedAt,
  });
}

/** Returns one full box, with its opening entry, for each of `boxOverrides`. */
export function buildHumidorRecords(...boxOverrides: Partial<Box>[]): {
  boxes: Box[];
  ledger: LedgerEntry[];
} {
  const boxes = boxOverrides.map(overrides => buildBox(overrides));
  return {boxes, ledger: boxes.map(buildOpeningEntry)};
}

export function buildInventoryItem({
  stock = 10,
  isRecountNeeded = false,
  ...boxOverrides
}: Partial<
  Box & Pick<InventoryItem, 'stock' | 'isRecountNeeded'>
> = {}): InventoryItem {
  return {
    box: buildBox(boxOverrides),
    stock,
    totalCount: stock,
    isRecountNeeded,
  };
}
