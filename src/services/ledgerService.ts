import {QUANTITY_RANGE} from '../constants/limits';
import {buildEntryId, calculateBalance} from '../domain/humidor/ledger';
import {AppError} from '../models/appError';
import type {LedgerEntry} from '../models/ledgerEntry';
import type {RecordChange, RecordContent} from '../models/privateRecord';
import type {RecordRepository} from './sync/RecordRepository';

/** `id` is generated once per form, so that a repeated submission writes one entry. */
export type StockChange = Omit<RecordContent<'ledger'>, 'direction'>;

export function listBoxEntries(
  records: RecordRepository,
  boxId: string,
): LedgerEntry[] {
  return records.listRecords('ledger').filter(entry => entry.boxId === boxId);
}

export function requireActiveBox(
  records: RecordRepository,
  boxId: string,
): void {
  if (records.isRecordDeleted('boxes', boxId)) {
    throw new AppError('boxDeleted', `boxes/${boxId} is deleted`);
  }
}

/** Throws unless the box holds `count` cigars, leaving out the entry that the caller replaces. */
export function requireStock(
  records: RecordRepository,
  {boxId, count}: Pick<LedgerEntry, 'boxId' | 'count'>,
  replacedEntryId?: string,
): void {
  const entries = listBoxEntries(records, boxId).filter(
    entry => entry.id !== replacedEntryId,
  );
  const availableCount = Math.max(calculateBalance(entries), 0);
  if (count > availableCount) {
    throw new AppError(
      'insufficientStock',
      `count must be at most ${availableCount}, got ${count}`,
      {availableCount},
    );
  }
}

export function buildEntrySave(content: RecordContent<'ledger'>): RecordChange {
  return {type: 'save', collection: 'ledger', content};
}

function buildTastingLinkChanges(
  records: RecordRepository,
  tastingId: string | null,
  boxId: string | null,
): RecordChange[] {
  const tasting = tastingId && records.getRecord('tastings', tastingId);
  return tasting
    ? [{type: 'save', collection: 'tastings', content: {...tasting, boxId}}]
    : [];
}

export function addStock(
  records: RecordRepository,
  change: StockChange,
): Promise<void> {
  return records.commitChanges(() => {
    requireActiveBox(records, change.boxId);
    return [buildEntrySave({...change, direction: 'in'})];
  });
}

/** With a `tastingId`, the entry becomes that tasting's one entry, and the tasting is linked to the box. */
export function removeStock(
  records: RecordRepository,
  change: StockChange,
): Promise<void> {
  const {boxId, tastingId} = change;
  const id = tastingId ? buildEntryId('tasting', tastingId) : change.id;
  return records.commitChanges(() => {
    requireActiveBox(records, boxId);
    requireStock(records, change, id);
    return [
      buildEntrySave({...change, id, direction: 'out'}),
      ...buildTastingLinkChanges(records, tastingId, boxId),
    ];
  });
}

/** Deletes an entry. Its tasting is unlinked, or the next edit would write the entry again. */
export function undoLedgerEntry(
  records: RecordRepository,
  entryId: string,
): Promise<void> {
  return records.commitChanges(() => {
    const entry = records.getRecord('ledger', entryId);
    if (!entry) {
      return [];
    }
    if (entry.direction === 'in') {
      requireStock(records, entry);
    }
    return [
      {type: 'delete', collection: 'ledger', id: entryId},
      ...buildTastingLinkChanges(records, entry.tastingId, null),
    ];
  });
}

/** Writes the entry that makes the box's balance equal `count`. */
export function recountStock(
  records: RecordRepository,
  {boxId, count, at, note}: StockChange,
): Promise<void> {
  return records.commitChanges(() => {
    requireActiveBox(records, boxId);
    const entries = listBoxEntries(records, boxId);
    // Two phones that recount the same ledger must not correct it twice.
    const ledgerVersion = Math.max(0, ...entries.map(entry => entry.updatedAt));
    const id = buildEntryId('recount', `${boxId}_${ledgerVersion}`);
    const difference =
      count - calculateBalance(entries.filter(entry => entry.id !== id));
    if (difference === 0) {
      return [{type: 'delete', collection: 'ledger', id}];
    }
    if (Math.abs(difference) > QUANTITY_RANGE.max) {
      throw new AppError(
        'recountTooLarge',
        `difference must be within ±${QUANTITY_RANGE.max}, got ${difference}`,
        {maxCount: QUANTITY_RANGE.max},
      );
    }
    return [
      buildEntrySave({
        id,
        boxId,
        direction: difference > 0 ? 'in' : 'out',
        count: Math.abs(difference),
        at,
        tastingId: null,
        note,
      }),
    ];
  });
}
