import type {LedgerEntry} from '../../models/ledgerEntry';

const DERIVED_ENTRY_KINDS = ['opening', 'tasting', 'recount'] as const;

type DerivedEntryKind = (typeof DERIVED_ENTRY_KINDS)[number];
export type LedgerEntryKind = DerivedEntryKind | 'manual';

export interface LedgerRow {
  entry: LedgerEntry;
  /** The balance after `entry`. */
  balance: number;
}

/** Every phone derives the same id from `sourceId`, so their writes merge into one entry. */
export function buildEntryId(kind: DerivedEntryKind, sourceId: string): string {
  return `${sourceId}_${kind}`;
}

export function getEntryKind({id}: LedgerEntry): LedgerEntryKind {
  return DERIVED_ENTRY_KINDS.find(kind => id.endsWith(`_${kind}`)) ?? 'manual';
}

export function getSignedCount({direction, count}: LedgerEntry): number {
  return direction === 'in' ? count : -count;
}

/** The result is negative if two offline phones removed the same cigars. */
export function calculateBalance(boxEntries: LedgerEntry[]): number {
  return boxEntries.reduce((sum, entry) => sum + getSignedCount(entry), 0);
}

function compareEntries(first: LedgerEntry, second: LedgerEntry): number {
  // A tasting can be dated before its box was recorded.
  const openingOrder =
    Number(getEntryKind(second) === 'opening') -
    Number(getEntryKind(first) === 'opening');
  return (
    openingOrder || first.at - second.at || first.updatedAt - second.updatedAt
  );
}

/** Returns the entries of one box, newest first, each with its running balance. */
export function buildLedgerRows(boxEntries: LedgerEntry[]): LedgerRow[] {
  const rows: LedgerRow[] = [];
  let balance = 0;
  for (const entry of [...boxEntries].sort(compareEntries)) {
    balance += getSignedCount(entry);
    rows.push({entry, balance});
  }
  return rows.reverse();
}

/** Returns the count of the oldest addition. It differs from the box's `quantity` once the opening entry is undone. */
export function findPurchasedCount(rows: LedgerRow[]): number | undefined {
  return rows.filter(row => row.entry.direction === 'in').at(-1)?.entry.count;
}
