import registerRows from '../../../data/register-cigars.json';
import {buildCigarNameKey, getCigarFullName} from './cigarNames';

describe('getCigarFullName', () => {
  it.each([
    ['Partagás', 'Serie D No. 4', 'Partagás Serie D No. 4'],
    ['Partagás', 'Partagás de Luxe', 'Partagás de Luxe'],
    ['Punch', 'Punch Punch', 'Punch Punch'],
    ['Romeo y Julieta', 'Romeo No. 1', 'Romeo y Julieta Romeo No. 1'],
  ])('joins "%s" and "%s" as "%s"', (brand, name, expectedName) => {
    expect(getCigarFullName({brand, name})).toBe(expectedName);
  });
});

describe('buildCigarNameKey', () => {
  it.each([
    ['partagas d4', 'Partagás Serie D No. 4'],
    ['No.2 MONTECRISTO', 'Montecristo #2'],
    ['Cohiba Siglo 6', 'Cohiba Siglo VI'],
    ['Cohiba Robusto', 'Cohiba Robustos'],
    ['Romeo & Julieta Churchill', 'Romeo y Julieta Churchills'],
  ])('equates "%s" and "%s"', (firstName, secondName) => {
    expect(buildCigarNameKey(firstName)).toBe(buildCigarNameKey(secondName));
  });

  it('distinguishes every cigar of the register', () => {
    const nameKeys = registerRows.map(getCigarFullName).map(buildCigarNameKey);

    expect(new Set(nameKeys).size).toBe(182);
  });

  it('distinguishes names that have no words', () => {
    expect(buildCigarNameKey('???')).not.toBe(buildCigarNameKey('-'));
  });
});
