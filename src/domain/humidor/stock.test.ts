import {buildBox, buildLedgerEntry} from '../../../dev/testing/builders';
import {buildOpeningEntry} from '../../../dev/testing/humidorBuilders';
import {buildEntryId, buildLedgerRows} from './ledger';
import {buildInventory, calculateStockByBox} from './stock';

const box = buildBox({id: 'box', quantity: 10, updatedAt: 100});
const openingEntry = buildOpeningEntry(box);

function buildRemoval(count, at = 200) {
  return buildLedgerEntry({boxId: 'box', direction: 'out', count, at});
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

describe('buildLedgerRows', () => {
  it('returns running balances, newest first', () => {
    const rows = buildLedgerRows([
      buildRemoval(1, 300),
      openingEntry,
      buildRemoval(6, 200),
    ]);

    expect(rows.map(row => row.balance)).toEqual([3, 4, 10]);
  });

  it('starts from the opening entry even if a removal is dated earlier', () => {
    const rows = buildLedgerRows([buildRemoval(1, 50), openingEntry]);

    expect(rows.map(row => row.balance)).toEqual([9, 10]);
  });
});
