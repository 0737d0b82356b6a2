import {buildBox} from '../../../dev/testing/builders';
import {buildRegisterCigar} from '../../../dev/testing/diaryBuilders';
import {buildProfileIndex, getCigarProfile} from './cigarProfile';

const PROFILE_INDEX = buildProfileIndex([
  buildRegisterCigar({id: 'd4', brand: 'Partagás', name: 'Serie D No. 4'}),
]);

describe('getCigarProfile', () => {
  it.each([
    ['Partagás', 'Serie D No. 4', 'd4'],
    ['Partagas', 'D4', 'd4'],
    ['Gifts', 'partagas d4', 'd4'],
    ['Partagás', 'D5', null],
  ])(
    'identifies an unlinked box of line "%s" named "%s" as %s',
    (line, cigarName, expectedId) => {
      const box = buildBox({line, cigarName, registerCigarId: null});

      expect(getCigarProfile(box, PROFILE_INDEX).registerCigarId).toBe(
        expectedId,
      );
    },
  );
});
