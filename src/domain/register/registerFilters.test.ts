import {loadRegisterCigars} from '../../../scripts/registerData';
import {
  EMPTY_FILTERS,
  filterRegister,
  listFacetValues,
} from './registerFilters';
import {buildRegisterIndex} from './registerIndex';

const entries = buildRegisterIndex(loadRegisterCigars());
const marks = new Map([
  ['cuaba-divinos', {wantToTry: true, tried: false, favourite: false}],
  ['trinidad-reyes', {wantToTry: false, tried: true, favourite: true}],
]);

describe('filterRegister', () => {
  it.each([
    [{query: 'LARRANAGA picadores'}, ['por-larranaga-picadores']],
    [{query: 'double perfecto'}, ['cuaba-salomon', 'partagas-salomones']],
    [
      {brand: ['Diplomáticos', 'Sancho Panza']},
      ['diplomaticos-no-2', 'sancho-panza-belicosos', 'sancho-panza-non-plus'],
    ],
    [{vitola: ['Half Corona'], strength: ['light']}, ['h-upmann-half-corona']],
    [{marks: ['favourite']}, ['trinidad-reyes']],
    [{marks: ['wantToTry', 'tried']}, ['cuaba-divinos', 'trinidad-reyes']],
    [{marks: ['tried'], query: 'cuaba'}, []],
  ])('applies %j', (filters, expectedIds) => {
    const matches = filterRegister(
      entries,
      {...EMPTY_FILTERS, ...filters},
      marks,
    );

    expect(matches.map(entry => entry.cigar.id)).toEqual(expectedIds);
  });
});

describe('listFacetValues', () => {
  function listValues(facetName, filters) {
    return listFacetValues(
      facetName,
      entries,
      {...EMPTY_FILTERS, ...filters},
      marks,
    );
  }

  it('lists only the values that the other filters leave', () => {
    expect(listValues('vitola', {brand: ['Sancho Panza']})).toEqual([
      'Campanas',
      'Marevas',
    ]);
  });

  it("ignores the facet's own selection", () => {
    expect(listValues('brand', {brand: ['Cohiba']})).toHaveLength(27);
  });

  it('keeps a selected value that has no results', () => {
    expect(listValues('brand', {brand: ['Cohiba'], query: 'vigia'})).toEqual([
      'Cohiba',
      'Trinidad',
    ]);
  });

  it('orders strengths from light to full', () => {
    expect(listValues('strength', {})).toEqual(['light', 'medium', 'full']);
  });
});
