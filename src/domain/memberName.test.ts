import {getInitials} from './memberName';

describe('getInitials', () => {
  it.each([
    ['Elena Marsh', 'EM'],
    [' álvaro de la Torre ', 'ÁT'],
    ['Cher', 'C'],
    ['', ''],
  ])('maps "%s" to "%s"', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
  });
});
