import {buildInventoryItem} from '../../../dev/testing/humidorBuilders';
import {
  buildHumidorRows,
  calculateHumidorTotals,
  searchInventory,
} from './humidorRows';

function listLineRows(...itemOverrides) {
  return buildHumidorRows(itemOverrides.map(buildInventoryItem), false).filter(
    row => row.type === 'line',
  );
}

describe('buildHumidorRows', () => {
  it('groups a line whatever its case and accents', () => {
    expect(
      listLineRows({line: 'Partagás', stock: 10}, {line: 'partagas', stock: 8}),
    ).toMatchObject([{line: 'Partagás', boxCount: 2, stock: 18}]);
  });

  it('sorts lines alphabetically, with the empty line last', () => {
    const rows = listLineRows(
      {line: ''},
      {line: 'Trinidad'},
      {line: 'Édition'},
    );

    expect(rows.map(row => row.line)).toEqual(['Édition', 'Trinidad', '']);
  });

  it('keeps a box that needs a recount under its line', () => {
    expect(listLineRows({stock: 0, isRecountNeeded: true})).toHaveLength(1);
  });

  it.each([
    [false, ['finishedHeading']],
    [true, ['finishedHeading', 'finishedBox']],
  ])('with areFinishedBoxesShown %s returns %j', (isShown, expectedTypes) => {
    const rows = buildHumidorRows([buildInventoryItem({stock: 0})], isShown);

    expect(rows.map(row => row.type)).toEqual(expectedTypes);
  });
});

describe('searchInventory', () => {
  it('does not match a number against part of the box code', () => {
    const item = buildInventoryItem({location: 'Drawer 1', boxCode: 'DIC 22'});

    expect(searchInventory([item], 'drawer 2')).toEqual([]);
  });

  it('matches only the boxes of a completely typed location', () => {
    const inventory = ['Drawer 1', 'Drawer 2', 'Drawer 12'].map(location =>
      buildInventoryItem({cigarName: 'Epicure No. 2', location}),
    );

    expect(searchInventory(inventory, 'drawer 2')).toMatchObject([
      {box: {location: 'Drawer 2'}},
    ]);
  });

  it.each(['d no 4 partagas', 'fpg', 'CABINET', '1997'])(
    'finds "%s"',
    query => {
      const item = buildInventoryItem({
        boxCode: 'FPG OVSC',
        location: 'Cabinet',
        decoded: {factory: 'Partagás', month: 3, year: 1997},
      });
      const otherItem = buildInventoryItem({
        line: 'Trinidad',
        cigarName: 'Reyes',
      });

      expect(searchInventory([item, otherItem], query)).toEqual([item]);
    },
  );
});

describe('calculateHumidorTotals', () => {
  it('counts only boxes in stock', () => {
    const inventory = [
      buildInventoryItem({stock: 10, readyOn: '2027-01-09'}),
      buildInventoryItem({stock: 5, readyOn: '2027-01-10'}),
      buildInventoryItem({stock: 0}),
    ];

    expect(calculateHumidorTotals(inventory, '2027-01-09')).toEqual({
      cigarCount: 15,
      boxCount: 2,
      readyBoxCount: 1,
    });
  });
});
