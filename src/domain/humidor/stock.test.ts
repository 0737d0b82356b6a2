import {buildBox, buildLedgerEntry} from '../../../dev/testing/builders';
import {buildOpeningEntry} from '../../../dev/testing/humidorBuilders';
import {buildEntryId} from './ledger';
import {buildInventory, calculateStockByBox} from './stock';

const box = buildBox({id: 'box', quantity: 10});
const openingEntry = buildOpeningEntry(box);

function buildRemoval(count) {
  return buildLedgerEntry({boxId: 'box', direction: 'out', count});
}

describe('calculateStockByBox', () => {
  it('gives 0 for a negative balance', () => {
    expect(calculateStockByBox([openingEntry, buildRemoval(11)])).toEqual(
      new Map([['box', 0]]),
    );
  });
});

describe('buildInventory', () => {
  it('excludes a correcting entry from totalCount', () => {
    const correction = buildLedgerEntry({
      id: buildEntryId('recount', 'box'),
      boxId: 'box',
      count: 1,
    });

    expect(
      buildInventory([box], [openingEntry, buildRemoval(11), correction]),
    ).toMatchObject([{stock: 0, totalCount: 10}]);
  });
});
