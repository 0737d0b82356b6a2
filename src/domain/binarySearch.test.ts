import {countLeadingMatches} from './binarySearch';

describe('countLeadingMatches', () => {
  it.each([
    [[], 0],
    [[4, 3], 0],
    [[9, 5, 5, 4], 3],
    [[9, 8, 5], 3],
  ])(
    'counts the values of %j that are at least 5 as %i',
    (values, expectedCount) => {
      const items = values.map(value => ({value}));

      expect(countLeadingMatches(items, item => item.value >= 5)).toBe(
        expectedCount,
      );
    },
  );
});
