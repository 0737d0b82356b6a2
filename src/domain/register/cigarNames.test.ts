import {getCigarFullName} from './cigarNames';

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
