import {buildBox, buildLedgerEntry} from '../../../dev/testing/builders';
import {buildOpeningEntry} from '../../../dev/testing/humidorBuilders';
import {buildLedgerRows, findPurchasedCount} from './ledger';

const openingEntry = buildOpeningEntry(
  buildBox({quantity: 10, updatedAt: 100}),
);

function buildAddition(count, at) {
  return buildLedgerEntry({direction: 'in', count, at});
}

function buildRemoval(count, at) {
  return buildLedgerEntry({direction: 'out', count, at});
}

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

describe('findPurchasedCount', () => {
  it('ignores additions after the opening entry', () => {
    const rows = buildLedgerRows([openingEntry, buildAddition(5, 200)]);

    expect(findPurchasedCount(rows)).toBe(10);
  });

  it('uses the addition that replaced an undone opening entry', () => {
    const rows = buildLedgerRows([
      buildAddition(25, 200),
      buildAddition(5, 300),
    ]);

    expect(findPurchasedCount(rows)).toBe(25);
  });
});
