import {findVitola, findVitolaInCigarName, getCigarShape} from './vitolas';

describe('findVitola', () => {
  it.each([
    ['piramides', 'Pirámides'],
    ['Robusto', 'Robustos'],
    ['Churchill', 'Julieta No. 2'],
    ['Gordo', undefined],
  ])('resolves "%s" to %s', (name, expected) => {
    expect(findVitola(name)?.vitola).toBe(expected);
  });
});

describe('findVitolaInCigarName', () => {
  it('prefers the longest vitola name', () => {
    expect(findVitolaInCigarName('House Blend Petit Robusto').vitola).toBe(
      'Petit Robustos',
    );
  });
});

describe('getCigarShape', () => {
  it.each([
    ['Campanas', 'pyramid'],
    ['Salomón', 'perfecto'],
    ['Marevas', 'parejo'],
  ])('classifies %s as %s', (name, expected) => {
    expect(getCigarShape(name)).toBe(expected);
  });
});
