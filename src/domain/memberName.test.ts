import {getFirstName, getInitials} from './memberName';

describe('getFirstName', () => {
  it.each([
    ['Elena Marsh', 'Elena'],
    ['Drew Marsh', 'Drew'],
    ['Dr Elena Marsh', 'Dr Elena Marsh'],
    ['J. R. Hale', 'J. R. Hale'],
  ])('maps "%s" to "%s"', (displayName, expectedName) => {
    expect(getFirstName(displayName)).toBe(expectedName);
  });
});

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
