import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import {
  getOwnerField,
  RECORD_COLLECTIONS,
} from '../../src/models/privateRecord';
import {
  buildRecordDocument,
  INACTIVE_CALLERS,
  OTHER_ACTIVE_CALLERS,
  setupRulesContext,
} from './rulesContext';

const {seedDocument, getFirestore, getReference} = setupRulesContext();

async function createOwnedRecord(collectionName) {
  const record = buildRecordDocument(collectionName);
  await setDoc(getReference('owner', record.path), record.fields);
  return record;
}

describe.each(RECORD_COLLECTIONS)('%s', collectionName => {
  const ownerField = getOwnerField(collectionName);

  function listRecords(caller, ownerId) {
    return getDocs(
      query(
        collection(getFirestore(caller), collectionName),
        where(ownerField, '==', ownerId),
      ),
    );
  }

  it('allows the owner to read a record', async () => {
    const {path} = await createOwnedRecord(collectionName);
    await assertSucceeds(getDoc(getReference('owner', path)));
  });

  it('allows the owner to read a missing record', async () => {
    await assertSucceeds(
      getDoc(getReference('owner', buildRecordDocument(collectionName).path)),
    );
  });

  it('allows the owner to list their records', async () => {
    await assertSucceeds(listRecords('owner', 'owner'));
  });

  it('allows a later version', async () => {
    const {path, fields} = await createOwnedRecord(collectionName);
    await assertSucceeds(
      setDoc(getReference('owner', path), {...fields, updatedAt: 101}),
    );
  });

  it('allows a tombstone', async () => {
    const {path, tombstone} = await createOwnedRecord(collectionName);
    await assertSucceeds(setDoc(getReference('owner', path), tombstone));
  });

  it.each([
    ['an earlier updatedAt', {updatedAt: 99}],
    ['an equal updatedAt', {updatedAt: 100}],
    ['a different owner', {[ownerField]: 'otherMember'}],
    ['a syncedAt from the client', {syncedAt: Timestamp.fromMillis(1)}],
    ['an id that differs from the path', {id: 'different'}],
    ['an unknown field', {isPremium: true}],
    ['both deletedAt and content', {deletedAt: 101}],
  ])('denies a version with %s', async (_description, overrides) => {
    const {path, fields} = await createOwnedRecord(collectionName);
    await assertFails(
      setDoc(getReference('owner', path), {
        ...fields,
        updatedAt: 101,
        ...overrides,
      }),
    );
  });

  it('denies removing the document', async () => {
    const {path} = await createOwnedRecord(collectionName);
    await assertFails(deleteDoc(getReference('owner', path)));
  });

  describe.each(OTHER_ACTIVE_CALLERS)('as %s', caller => {
    it('denies reading the record', async () => {
      const {path} = await createOwnedRecord(collectionName);
      await assertFails(getDoc(getReference(caller, path)));
    });

    it('denies listing the records', async () => {
      await assertFails(listRecords(caller, 'owner'));
    });

    it('denies creating a record for the owner', async () => {
      const {path, fields} = buildRecordDocument(collectionName);
      await assertFails(setDoc(getReference(caller, path), fields));
    });

    it('denies taking over the record', async () => {
      const {path, fields} = await createOwnedRecord(collectionName);
      await assertFails(
        setDoc(getReference(caller, path), {
          ...fields,
          [ownerField]: caller,
          updatedAt: 101,
        }),
      );
    });
  });

  describe.each(INACTIVE_CALLERS)('as %s', caller => {
    it('denies reading their own record', async () => {
      const {path, fields} = buildRecordDocument(collectionName, caller);
      await seedDocument(path, fields);
      await assertFails(getDoc(getReference(caller, path)));
    });

    it('denies listing their own records', async () => {
      await assertFails(listRecords(caller, caller));
    });

    it('denies creating their own record', async () => {
      const {path, fields} = buildRecordDocument(collectionName, caller);
      await assertFails(setDoc(getReference(caller, path), fields));
    });
  });
});

describe.each([
  ['marks', 'registerCigarId'],
  ['progress', 'lessonId'],
])('ids of %s', (collectionName, field) => {
  it(`denies a ${field} that differs from the id`, async () => {
    const {path, fields} = buildRecordDocument(collectionName);
    await assertFails(
      setDoc(getReference('owner', path), {...fields, [field]: 'different'}),
    );
  });

  it('denies reading a missing record of another member', async () => {
    await assertFails(
      getDoc(
        getReference('otherMember', `${collectionName}/owner_missingRecord`),
      ),
    );
  });

  it('denies a tombstone under the id of another member', async () => {
    const {tombstone} = buildRecordDocument(collectionName, 'otherMember');
    await assertFails(
      setDoc(
        getReference('otherMember', `${collectionName}/owner_reservedRecord`),
        {...tombstone, id: 'owner_reservedRecord'},
      ),
    );
  });
});

describe('a deleted box', () => {
  it('denies a later edit', async () => {
    const {path, fields, tombstone} = buildRecordDocument('boxes');
    await setDoc(getReference('owner', path), tombstone);
    await assertFails(
      setDoc(getReference('owner', path), {...fields, updatedAt: 300}),
    );
  });

  it('allows a tombstone that is earlier than the last edit', async () => {
    const {path, tombstone} = await createOwnedRecord('boxes');
    await assertSucceeds(
      setDoc(getReference('owner', path), {...tombstone, updatedAt: 50}),
    );
  });
});
