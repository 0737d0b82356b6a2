import {decodeBoxCode, parseBoxCode} from './boxCode';

const TODAY = '2027-01-09';

describe('decodeBoxCode', () => {
  it.each([
    ['FPG OVSC', 'Partagás', 3, 1997],
    ['JM ASE', 'H. Upmann', 6, 1994],
    ['CFGS NIUL', 'Quintero', 12, 1985],
    ['EAT NNSU', 'Partagás', 11, 1998],
    ['EDC CCUT', 'Romeo y Julieta', 3, 1999],
    ['EDC UTCC', 'Romeo y Julieta', 3, 1999],
    ['EUN EPOO', 'El Laguito', 5, 1999],
    ['ECA LR00', 'H. Upmann', 12, 1999],
    ['EAOO', null, 8, 1999],
    ['LOME ENE 00', 'El Laguito', 1, 2000],
    ['OSU SET 02', 'Partagás', 9, 2002],
    ['PEL AG0 01', 'Romeo y Julieta', 8, 2001],
    ['TOR DIC 19', null, 12, 2019],
    ['ENE 27', null, 1, 2027],
  ])('decodes %s', (code, factory, month, year) => {
    expect(decodeBoxCode(code, TODAY)).toEqual({factory, month, year});
  });

  it.each([
    'tor dic 19',
    ' TOR-DIC-19 ',
    'TORDIC19',
    'TORDIC 19',
    'TOR DIC19',
    'Tor Dic. 2019',
    'T O R DIC ’19',
    'TOR: DIC ‘19',
    'TOR Dec 19',
    'TOR diciembre 2019',
    'December 2019',
    'DIC 19 TOR',
    'Dec 2019 (TOR)',
  ])('accepts the spelling "%s"', code => {
    expect(decodeBoxCode(code, TODAY)).toMatchObject({month: 12, year: 2019});
  });

  it.each([
    ['JMNISC', 'H. Upmann', 12],
    ['FPGNISC', 'Partagás', 12],
    ['CFGSASE', 'Quintero', 6],
    ['EDCCCUA', 'Romeo y Julieta', 4],
  ])('splits %s so that it leaves a known factory', (code, factory, month) => {
    expect(decodeBoxCode(code, TODAY)).toMatchObject({factory, month});
  });

  it.each(['OSU DIC 19', 'FPG ENE 01', 'XYZ OVSC'])(
    'names no factory for %s, whose period does not list it',
    code => {
      expect(decodeBoxCode(code, TODAY).factory).toBeNull();
    },
  );

  it.each([
    ['month 13', 'FPG NVSC'],
    ['month 13 without a separator', 'FPGNVSC'],
    ['month 0', 'FPG OOSC'],
    ['a year before the cipher', 'FPG OVUE'],
    ['a year after the cipher', 'FPG OVSS'],
    ['a plain date before 2000', 'DIC 1999'],
    ['next month', 'TOR FEB 27'],
    ['an unknown month', 'TOR XYZ 19'],
    ['an incomplete code', 'TOR DIC 1'],
    ['a month without a year', 'ESL DIC'],
    ['a factory of five letters', 'TORRE DIC 19'],
    ['a numeric factory', '123 DIC 19'],
    ['empty text', ''],
  ])('returns null for %s', (_description, code) => {
    expect(decodeBoxCode(code, TODAY)).toBeNull();
  });
});

describe('parseBoxCode', () => {
  it('keeps the letters of an undisclosed factory', () => {
    expect(parseBoxCode('tordic19', TODAY).factoryCode).toBe('TOR');
  });
});
