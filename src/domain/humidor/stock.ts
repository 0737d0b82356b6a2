import type {Box} from '../../models/box';
import type {CalendarDate} from '../../models/fields';
import type {LedgerEntry} from '../../models/ledgerEntry';
import {getEntryKind, getSignedCount} from './ledger';

export interface InventoryItem {
  box: Box;
  /** Never negative. */
  stock: number;
  /** The number of cigars ever added to the box, and at least `stock`. */
  totalCount: number;
  /** Whether the ledger's balance is negative, which only a recount resolves. */
  isRecountNeeded: boolean;
}

function calculateBalanceByBox(
  ledgerEntries: LedgerEntry[],
): Map<string, number> {
  const balanceByBox = new Map<string, number>();
  for (const entry of ledgerEntries) {
    const balance = balanceByBox.get(entry.boxId) ?? 0;
    balanceByBox.set(entry.boxId, balance + getSignedCount(entry));
  }
  return balanceByBox;
}

/** Maps each box id to its stock, which is never negative. A box without entries is absent. */
export function calculateStockByBox(
  ledgerEntries: LedgerEntry[],
): Map<string, number> {
  return new Map(
    Array.from(calculateBalanceByBox(ledgerEntries), ([boxId, balance]) => [
      boxId,
      Math.max(balance, 0),
    ]),
  );
}

export function buildInventory(
  boxes: Box[],
  ledgerEntries: LedgerEntry[],
): InventoryItem[] {
  const balanceByBox = calculateBalanceByBox(ledgerEntries);
  const addedCountByBox = calculateBalanceByBox(
    ledgerEntries.filter(
      entry => entry.direction === 'in' && getEntryKind(entry) !== 'recount',
    ),
  );
  return boxes.map(box => {
    const balance = balanceByBox.get(box.id) ?? 0;
    return {
      box,
      stock: Math.max(balance, 0),
      totalCount: Math.max(balance, addedCountByBox.get(box.id) ?? 0),
      isRecountNeeded: balance < 0,
    };
  });
}

export function isBoxReady(
  box: Pick<Box, 'readyOn'>,
  today: CalendarDate,
): boolean {
  return today >= box.readyOn;
}
