import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {buildMember} from '../../dev/testing/builders';
import {
  INACTIVE_CALLERS,
  OTHER_ACTIVE_CALLERS,
  setupRulesContext,
} from './rulesContext';

const {getFirestore, getReference} = setupRulesContext();
const NON_OWNERS = [...OTHER_ACTIVE_CALLERS, ...INACTIVE_CALLERS];

describe('members', () => {
  it.each(['owner', 'suspended', 'deleted'])(
    'allows %s to read their own document',
    async caller => {
      await assertSucceeds(getDoc(getReference(caller, `members/${caller}`)));
    },
  );

  it.each(NON_OWNERS)(
    'denies %s reading the document of another member',
    async caller => {
      await assertFails(getDoc(getReference(caller, 'members/owner')));
    },
  );

  it('denies staff listing members', async () => {
    await assertFails(getDocs(collection(getFirestore('staff'), 'members')));
  });

  it.each([
    {biometricLock: true},
    {'notifyPrefs.letters': false},
    {pushToken: 'installation'},
    {pushToken: null},
  ])('allows the owner to write %j', async fields => {
    await assertSucceeds(
      updateDoc(getReference('owner', 'members/owner'), fields),
    );
  });

  it.each([
    {role: 'staff'},
    {status: 'suspended'},
    {seatNumber: '1'},
    {displayName: 'Other'},
    {isPremium: true},
    {biometricLock: 'yes'},
    {'notifyPrefs.letters': 1},
    {'notifyPrefs.other': true},
    {pushToken: 7},
  ])('denies the owner writing %j', async fields => {
    await assertFails(
      updateDoc(getReference('owner', 'members/owner'), fields),
    );
  });

  it.each(NON_OWNERS)(
    'denies %s writing the preferences of another member',
    async caller => {
      await assertFails(
        updateDoc(getReference(caller, 'members/owner'), {biometricLock: true}),
      );
    },
  );

  it.each([{status: 'active'}, {biometricLock: true}])(
    'denies a suspended member writing %j',
    async fields => {
      await assertFails(
        updateDoc(getReference('suspended', 'members/suspended'), fields),
      );
    },
  );

  it('denies an auth user creating their own membership', async () => {
    await assertFails(
      setDoc(
        getReference('nonMember', 'members/nonMember'),
        buildMember({id: 'nonMember'}),
      ),
    );
  });

  it('denies the owner removing their document', async () => {
    await assertFails(deleteDoc(getReference('owner', 'members/owner')));
  });
});
