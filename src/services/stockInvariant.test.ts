import fc from 'fast-check';
import {buildBox, buildTasting} from '../../dev/testing/builders';
import {
  buildStockChange,
  openHumidor,
  readBalance,
} from '../../dev/testing/humidorRepositories';
import {AppError} from '../models/appError';
import {deleteBox, saveBox} from './boxService';
import {
  addStock,
  recountStock,
  removeStock,
  undoLedgerEntry,
} from './ledgerService';
import {deleteTasting, saveTasting} from './tastingService';

const BOX_IDS = ['box', 'other'];

const OPERATIONS = {
  addStock: (records, {boxId, count}) =>
    addStock(records, buildStockChange(count, {boxId})),
  removeStock: (records, {boxId, count}) =>
    removeStock(records, buildStockChange(count, {boxId})),
  removeLinkedStock: (records, {boxId, count, tastingId}) =>
    removeStock(records, buildStockChange(count, {boxId, tastingId})),
  recountStock: (records, {boxId, count}) =>
    recountStock(records, buildStockChange(count - 1, {boxId})),
  undoEntry: (records, {entryIndex}) =>
    undoLedgerEntry(records, records.listRecords('ledger')[entryIndex]?.id),
  linkTasting: (records, {tastingId, boxId}) =>
    saveTasting(records, buildTasting({id: tastingId, boxId})),
  unlinkTasting: (records, {tastingId}) =>
    saveTasting(records, buildTasting({id: tastingId})),
  deleteTasting: (records, {tastingId, shouldRestoreStock}) =>
    deleteTasting(records, tastingId, {shouldRestoreStock}),
  editBox: (records, {boxId, count}) =>
    saveBox(records, buildBox({id: boxId, quantity: count}), 0),
  deleteOtherBox: records => deleteBox(records, 'other'),
};

const actionArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  boxId: fc.constantFrom(...BOX_IDS),
  tastingId: fc.constantFrom('first', 'second'),
  count: fc.integer({min: 1, max: 3}),
  entryIndex: fc.nat(5),
  shouldRestoreStock: fc.boolean(),
});

async function runAction(records, action) {
  try {
    await OPERATIONS[action.operation](records, action);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
  }
}

it('no sequence of actions on one phone makes a balance negative', async () => {
  // The actions of one step run concurrently.
  const stepArbitrary = fc.array(actionArbitrary, {minLength: 1, maxLength: 2});
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
    async steps => {
      const records = await openHumidor({box: 2, other: 1});
      for (const actions of steps) {
        await Promise.all(actions.map(action => runAction(records, action)));
        const balances = BOX_IDS.map(boxId => readBalance(records, boxId));
        expect(Math.min(...balances)).toBeGreaterThanOrEqual(0);
      }
    },
  );

  await fc.assert(property, {seed: 1997, numRuns: 300});
});
