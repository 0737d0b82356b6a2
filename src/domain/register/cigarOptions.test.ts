import {buildTasting} from '../../../dev/testing/builders';
import {loadRegisterCigars} from '../../../scripts/registerData';
import {rankSearchMatches} from '../search';
import {buildCigarOptions, findCigarOption} from './cigarOptions';
import {buildRegisterIndex} from './registerIndex';

const entries = buildRegisterIndex(loadRegisterCigars());

function listSuggestions(query, tastedNames = []) {
  const tastings = tastedNames.map(cigarName => buildTasting({cigarName}));
  return rankSearchMatches(buildCigarOptions(tastings, entries), query).map(
    option => option.cigarName,
  );
}

describe('cigar suggestions', () => {
  it.each([
    ['d no 4 partagas', 'Partagás Serie D No. 4'],
    ['siglo v', 'Cohiba Siglo V'],
    ['montecristo a', 'Montecristo A'],
    ['montecristo no 2', 'Montecristo No. 2'],
    ['monte 2', 'Montecristo No. 2'],
    ['898', 'Partagás 8-9-8'],
    ['edmundo', 'Montecristo Edmundo'],
    ['canonazo', 'Cohiba Siglo VI'],
  ])('for "%s" start with "%s"', (query, expectedName) => {
    expect(listSuggestions(query)[0]).toBe(expectedName);
  });

  it('prefer a cigar from the diary among equal matches', () => {
    expect(listSuggestions('partag', ['Partagás Serie P No. 2'])[0]).toBe(
      'Partagás Serie P No. 2',
    );
  });

  it('include a cigar that only the diary has', () => {
    expect(listSuggestions('padron', ['Padrón 1964'])).toEqual(['Padrón 1964']);
  });

  it("list a typed register cigar once, in the register's spelling", () => {
    expect(listSuggestions('lusit', ['partagas lusitania'])).toEqual([
      'Partagás Lusitanias',
    ]);
  });
});

describe('findCigarOption', () => {
  it.each([
    ['trinidad vigia', 'trinidad-vigia'],
    ['trinidad', undefined],
    ['', undefined],
  ])('links "%s" to %s', (cigarName, expectedId) => {
    expect(
      findCigarOption(buildCigarOptions([], entries), cigarName)
        ?.registerCigarId,
    ).toBe(expectedId);
  });
});
