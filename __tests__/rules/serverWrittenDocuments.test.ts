import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {INACTIVE_CALLERS, setupRulesContext} from './rulesContext';

const {seedDocument, getFirestore, getReference} = setupRulesContext();
const CONTENT_COLLECTIONS = [
  'gatherings',
  'attendanceCounts',
  'registerCigars',
  'lounges',
  'academyModules',
  'lessons',
  'letters',
];
const PER_MEMBER_COLLECTIONS = ['deskThreads', 'notifications'];
const SERVER_ONLY_COLLECTIONS = [
  'accountDeletions',
  'attendeeLists',
  'gatheringAnnouncements',
  'drafts',
];
const ALL_COLLECTIONS = [
  ...CONTENT_COLLECTIONS,
  ...PER_MEMBER_COLLECTIONS,
  ...SERVER_ONLY_COLLECTIONS,
];

function listDocuments(caller, collectionName, ...constraints) {
  return getDocs(
    query(collection(getFirestore(caller), collectionName), ...constraints),
  );
}

beforeAll(() =>
  Promise.all(
    ALL_COLLECTIONS.map(name =>
      seedDocument(`${name}/existing`, {memberId: 'owner'}),
    ),
  ),
);

describe.each(CONTENT_COLLECTIONS)('reading %s', collectionName => {
  it('allows a member', async () => {
    await assertSucceeds(listDocuments('otherMember', collectionName));
  });

  it.each(INACTIVE_CALLERS)('denies %s', async caller => {
    await assertFails(listDocuments(caller, collectionName));
  });
});

describe.each(PER_MEMBER_COLLECTIONS)('reading %s', collectionName => {
  it('allows the owner', async () => {
    await assertSucceeds(
      listDocuments('owner', collectionName, where('memberId', '==', 'owner')),
    );
  });

  it('denies another member', async () => {
    await assertFails(
      getDoc(getReference('otherMember', `${collectionName}/existing`)),
    );
  });

  it('denies a member listing every document', async () => {
    await assertFails(listDocuments('owner', collectionName));
  });

  it.each(INACTIVE_CALLERS)('denies %s their own documents', async caller => {
    await assertFails(
      listDocuments(caller, collectionName, where('memberId', '==', caller)),
    );
  });
});

describe('staff', () => {
  it('can list every desk thread', async () => {
    await assertSucceeds(listDocuments('staff', 'deskThreads'));
  });

  it('cannot list desk threads while suspended', async () => {
    await assertFails(listDocuments('suspendedStaff', 'deskThreads'));
  });

  it('cannot read the notifications of a member', async () => {
    await assertFails(getDoc(getReference('staff', 'notifications/existing')));
  });
});

describe.each(SERVER_ONLY_COLLECTIONS)('reading %s', collectionName => {
  describe.each(['owner', 'staff'])('as %s', caller => {
    it('denies getting a document', async () => {
      await assertFails(
        getDoc(getReference(caller, `${collectionName}/existing`)),
      );
    });

    it('denies listing', async () => {
      await assertFails(listDocuments(caller, collectionName));
    });
  });
});

describe.each(ALL_COLLECTIONS)('writing %s', collectionName => {
  describe.each(['owner', 'staff'])('as %s', caller => {
    it.each(['new', 'existing'])(
      'denies setting the %s document',
      async documentId => {
        await assertFails(
          setDoc(getReference(caller, `${collectionName}/${documentId}`), {
            memberId: caller,
          }),
        );
      },
    );

    it('denies removing a document', async () => {
      await assertFails(
        deleteDoc(getReference(caller, `${collectionName}/existing`)),
      );
    });
  });
});
