import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteDoc, getDoc, serverTimestamp, setDoc} from 'firebase/firestore';
import {
  INACTIVE_CALLERS,
  OTHER_ACTIVE_CALLERS,
  setupRulesContext,
} from './rulesContext';

const {seedDocument, getReference} = setupRulesContext();

function writeLastUpload(caller, memberId, overrides = {}) {
  return setDoc(getReference(caller, `lastUploads/${memberId}`), {
    syncedAt: serverTimestamp(),
    ...overrides,
  });
}

beforeEach(() => seedDocument('lastUploads/owner', {syncedAt: new Date(0)}));

describe('lastUploads', () => {
  it('allows a first upload', async () => {
    await assertSucceeds(writeLastUpload('otherMember', 'otherMember'));
  });

  it('allows an upload that is later than the last', async () => {
    await assertSucceeds(writeLastUpload('owner', 'owner'));
  });

  it('denies an upload that is earlier than the last', async () => {
    await seedDocument('lastUploads/owner', {syncedAt: new Date('2999-01-01')});
    await assertFails(writeLastUpload('owner', 'owner'));
  });

  it.each([{syncedAt: new Date('2999-01-01')}, {other: true}])(
    'denies the owner writing %j',
    async fields => {
      await assertFails(writeLastUpload('owner', 'owner', fields));
    },
  );

  it.each([getDoc, deleteDoc])('denies the owner %p', async sendRequest => {
    await assertFails(sendRequest(getReference('owner', 'lastUploads/owner')));
  });

  it.each(OTHER_ACTIVE_CALLERS)(
    "denies %s writing the owner's",
    async caller => {
      await assertFails(writeLastUpload(caller, 'owner'));
    },
  );

  it.each(INACTIVE_CALLERS)('denies %s writing their own', async caller => {
    await assertFails(writeLastUpload(caller, caller));
  });
});
