import {matchesSearch, normalizeSearchText} from './search';

function isMatch(text, query) {
  return matchesSearch(normalizeSearchText(text), normalizeSearchText(query));
}

describe('search', () => {
  it.each([
    ['partagas', 'Partagás Serie D No. 4'],
    ['BOLIVAR', 'Bolívar Royal Coronas'],
    ['larranaga', 'Por Larrañaga Petit Coronas'],
    ['d no 4 partagas', 'Partagás Serie D No. 4'],
    ['no4', 'Partagás Serie D No. 4'],
    ['898', 'Partagás 8-9-8'],
    ['dorsay', 'Quai d’Orsay Coronas'],
    ['  h.upmann ', 'H. Upmann Magnum 46'],
    ['kobenhavn', 'København'],
    ['strasse', 'Friedrichstraße'],
    ['lodz', 'Łódź'],
    ['москва', 'Москва'],
    ['', 'Trinidad Reyes'],
  ])('finds "%s" in "%s"', (query, text) => {
    expect(isMatch(text, query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(isMatch('Partagás Serie D No. 4', 'partagas lusitanias')).toBe(
      false,
    );
  });
});
