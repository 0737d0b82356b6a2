import {buildEntryId} from '../domain/humidor/ledger';
import type {LedgerEntry} from '../models/ledgerEntry';
import type {RecordChange, RecordContent} from '../models/privateRecord';
import {buildEntrySave, requireStock} from './ledgerService';
import type {RecordRepository} from './sync/RecordRepository';

export function findLinkedEntry(
  records: RecordRepository,
  tastingId: string,
): LedgerEntry | undefined {
  return records.getRecord('ledger', buildEntryId('tasting', tastingId));
}

function buildUnlinkChanges(
  records: RecordRepository,
  tastingId: string,
): RecordChange[] {
  const entry = findLinkedEntry(records, tastingId);
  return entry ? [{type: 'delete', collection: 'ledger', id: entry.id}] : [];
}

function buildLedgerChanges(
  records: RecordRepository,
  {id: tastingId, boxId, takenAt}: RecordContent<'tastings'>,
): RecordChange[] {
  if (boxId === null) {
    return buildUnlinkChanges(records, tastingId);
  }
  const storedEntry = findLinkedEntry(records, tastingId);
  const entry: RecordContent<'ledger'> = {
    id: buildEntryId('tasting', tastingId),
    boxId,
    direction: 'out',
    count: storedEntry?.count ?? 1,
    at: takenAt,
    tastingId,
    note: storedEntry?.note ?? null,
  };
  if (records.getRecord('tastings', tastingId)?.boxId !== boxId) {
    requireStock(records, entry, entry.id);
  }
  // An unchanged entry is saved too, so that the phone whose tasting wins a conflict also wins the entry.
  return [buildEntrySave(entry)];
}

/** Saves `tasting` together with the one "out" entry of its box link. A link to a deleted box is dropped. */
export function saveTasting(
  records: RecordRepository,
  tasting: RecordContent<'tastings'>,
): Promise<void> {
  return records.commitChanges(() => {
    const isBoxDeleted =
      tasting.boxId !== null && records.isRecordDeleted('boxes', tasting.boxId);
    const content = isBoxDeleted ? {...tasting, boxId: null} : tasting;
    return [
      {type: 'save', collection: 'tastings', content},
      ...buildLedgerChanges(records, content),
    ];
  });
}

export function deleteTasting(
  records: RecordRepository,
  tastingId: string,
  {shouldRestoreStock}: {shouldRestoreStock: boolean},
): Promise<void> {
  return records.commitChanges(() => [
    {type: 'delete', collection: 'tastings', id: tastingId},
    ...(shouldRestoreStock ? buildUnlinkChanges(records, tastingId) : []),
  ]);
}
