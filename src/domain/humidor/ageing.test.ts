import {buildBox} from '../../../dev/testing/builders';
import {buildInventoryItem} from '../../../dev/testing/humidorBuilders';
import {
  calculateAgeingProgress,
  calculateReadyOn,
  listReadyItems,
  measureTimeSpan,
} from './ageing';

describe('calculateReadyOn', () => {
  it.each([
    ['2027-03-01', 0, '2027-03-01'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-03-14', 60, '2032-03-14'],
  ])('gives %s plus %d months as %s', (purchasedOn, months, expected) => {
    expect(calculateReadyOn(purchasedOn, months)).toBe(expected);
  });
});

describe('measureTimeSpan', () => {
  it.each([
    ['2027-01-10', 1, 'days'],
    ['2027-03-08', 58, 'days'],
    ['2028-03-09', 14, 'months'],
    ['2030-01-08', 2, 'years'],
  ])('measures 2027-01-09 to %s as %d %s', (end, count, unit) => {
    expect(measureTimeSpan('2027-01-09', end)).toEqual({count, unit});
  });
});

describe('calculateAgeingProgress', () => {
  it.each([
    ['2026-12-01', 0],
    ['2027-01-06', 0.5],
    ['2027-02-01', 1],
  ])('on %s is %d', (today, expected) => {
    const box = buildBox({purchasedOn: '2027-01-01', readyOn: '2027-01-11'});

    expect(calculateAgeingProgress(box, today)).toBe(expected);
  });
});

describe('listReadyItems', () => {
  it('lists ready boxes in stock, the most recent first', () => {
    const inventory = [
      buildInventoryItem({id: 'earlier', readyOn: '2026-05-01'}),
      buildInventoryItem({id: 'today', readyOn: '2027-01-09'}),
      buildInventoryItem({id: 'tomorrow', readyOn: '2027-01-10'}),
      buildInventoryItem({id: 'finished', readyOn: '2027-01-09', stock: 0}),
    ];

    const items = listReadyItems(inventory, '2027-01-09');

    expect(items.map(item => item.box.id)).toEqual(['today', 'earlier']);
  });
});
