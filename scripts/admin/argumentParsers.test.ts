import {
  parseCalendarDate,
  parseDisplayName,
  parseLoginDomain,
  parseSeatNumber,
  parseUsername,
} from './argumentParsers';

describe('parseUsername', () => {
  it.each([
    [' José Núñez ', 'jose.nunez'],
    ['Anne-Marie.Roy', 'anne-marie.roy'],
  ])('maps "%s" to "%s"', (text, expected) => {
    expect(parseUsername(text)).toBe(expected);
  });

  it.each(['', 'ana@example.org', 'ana.', "o'brien"])('refuses "%s"', text => {
    expect(() => parseUsername(text)).toThrow('such as ana.ruiz');
  });
});

describe('parseSeatNumber', () => {
  it.each([
    ['14', '14'],
    ['No. 014', '14'],
    ['#14', '14'],
    ['0', '0'],
    [' b2 ', 'B2'],
  ])('maps "%s" to "%s"', (text, expected) => {
    expect(parseSeatNumber(text)).toBe(expected);
  });

  it.each(['', 'none', '-3', '14, 15'])('refuses "%s"', text => {
    expect(() => parseSeatNumber(text)).toThrow('such as 14 or B2');
  });
});

describe('parseCalendarDate', () => {
  it.each(['01/02/2024', '2027-02-30'])('refuses "%s"', text => {
    expect(() => parseCalendarDate(text)).toThrow('YYYY-MM-DD');
  });
});

describe('parseDisplayName', () => {
  it('refuses a name of only spaces', () => {
    expect(() => parseDisplayName('  ')).toThrow('1 to 120 characters');
  });
});

describe('parseLoginDomain', () => {
  it('accepts capitals and a leading @', () => {
    expect(parseLoginDomain('@Members.Example.org')).toBe(
      'members.example.org',
    );
  });
});
