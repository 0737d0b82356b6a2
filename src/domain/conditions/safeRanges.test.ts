import {getRangeStatus} from './safeRanges';

describe('getRangeStatus', () => {
  it.each([
    ['tempC', 15.9, 'low'],
    ['tempC', 16, 'inRange'],
    ['tempC', 21, 'inRange'],
    ['tempC', 21.1, 'high'],
    ['rh', 61.9, 'low'],
    ['rh', 62, 'inRange'],
    ['rh', 72, 'inRange'],
    ['rh', 72.1, 'high'],
  ])('classifies %s %d as %s', (metric, value, expected) => {
    expect(getRangeStatus(metric, value)).toBe(expected);
  });
});
