import {buildReading} from '../../../dev/testing/builders';
import {selectHistory} from './readingHistory';

describe('selectHistory', () => {
  const readings = [
    buildReading({at: new Date(2026, 11, 9, 0, 0).getTime()}),
    buildReading({at: new Date(2026, 11, 8, 23, 59).getTime()}),
    buildReading({at: new Date(2026, 3, 1).getTime()}),
    buildReading({at: new Date(2020, 0, 1).getTime()}),
  ];

  it.each([
    ['month', 1],
    ['quarter', 2],
    ['year', 3],
    ['all', 4],
  ])('selects for period %s the newest %d', (period, expectedCount) => {
    expect(selectHistory(readings, period, '2027-01-09').readings).toEqual(
      readings.slice(0, expectedCount),
    );
  });
});
