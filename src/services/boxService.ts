import {buildEntryId} from '../domain/humidor/ledger';
import type {RecordChange, RecordContent} from '../models/privateRecord';
import {
  buildEntrySave,
  listBoxEntries,
  requireActiveBox,
} from './ledgerService';
import type {RecordRepository} from './sync/RecordRepository';

/** A new box gets an "in" entry for its `quantity`. An existing box keeps its `quantity`. */
export function saveBox(
  records: RecordRepository,
  box: RecordContent<'boxes'>,
  now: number,
): Promise<void> {
  return records.commitChanges(() => {
    requireActiveBox(records, box.id);
    const storedBox = records.getRecord('boxes', box.id);
    if (storedBox) {
      const content = {...box, quantity: storedBox.quantity};
      return [{type: 'save', collection: 'boxes', content}];
    }
    return [
      {type: 'save', collection: 'boxes', content: box},
      buildEntrySave({
        id: buildEntryId('opening', box.id),
        boxId: box.id,
        direction: 'in',
        count: box.quantity,
        at: now,
        tastingId: null,
        note: null,
      }),
    ];
  });
}

/** Linked tastings are not rewritten: that could replace a newer edit from another phone. */
export function deleteBox(
  records: RecordRepository,
  boxId: string,
): Promise<void> {
  return records.commitChanges(() => [
    {type: 'delete', collection: 'boxes', id: boxId},
    ...listBoxEntries(records, boxId).map(({id}): RecordChange => ({
      type: 'delete',
      collection: 'ledger',
      id,
    })),
  ]);
}
