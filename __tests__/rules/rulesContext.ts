import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, serverTimestamp, setDoc} from 'firebase/firestore';
import {
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../../dev/backend/emulatorSettings';
import {
  buildBox,
  buildLedgerEntry,
  buildMember,
  buildReading,
  buildTasting,
} from '../../dev/testing/builders';
import {getOwnerField} from '../../src/models/privateRecord';
import {generateId} from '../../src/services/ids';

const MEMBERS = [
  buildMember({id: 'owner'}),
  buildMember({id: 'otherMember'}),
  buildMember({id: 'staff', role: 'staff'}),
  buildMember({id: 'suspended', status: 'suspended'}),
  buildMember({id: 'suspendedStaff', role: 'staff', status: 'suspended'}),
  buildMember({id: 'deleted', status: 'deleted'}),
];

/** Callers who get nothing, even documents that carry their own uid. */
export const INACTIVE_CALLERS = [
  'suspended',
  'deleted',
  'nonMember',
  'signedOut',
];
export const OTHER_ACTIVE_CALLERS = ['otherMember', 'staff'];

/** Loads firestore.rules into a project of the test file's own. A caller's name is their uid. */
export function setupRulesContext() {
  let environment;
  const firestoreByCaller = new Map();

  function seedDocument(path, fields) {
    return environment.withSecurityRulesDisabled(context =>
      setDoc(doc(context.firestore(), path), fields),
    );
  }

  function getFirestore(caller) {
    if (!firestoreByCaller.has(caller)) {
      const context =
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      firestoreByCaller.set(caller, context.firestore());
    }
    return firestoreByCaller.get(caller);
  }

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId: `demo-${generateId().toLowerCase()}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await Promise.all(
      MEMBERS.map(member => seedDocument(`members/${member.id}`, member)),
    );
  });

  afterAll(() => environment.cleanup());

  return {
    seedDocument,
    getFirestore,
    getReference: (caller, path) => doc(getFirestore(caller), path),
  };
}

const CONTENT_BUILDERS = {
  tastings: () => buildTasting(),
  boxes: () => buildBox(),
  ledger: () => buildLedgerEntry(),
  readings: () => buildReading(),
  marks: (ownerId, id) => ({
    id: `${ownerId}_${id}`,
    registerCigarId: id,
    wantToTry: true,
    tried: false,
    favourite: false,
  }),
  progress: (ownerId, id) => ({
    id: `${ownerId}_${id}`,
    lessonId: id,
    completedAt: 1,
  }),
};

/** Returns the path, fields and tombstone of a valid record, with `updatedAt` 100 and 200. */
export function buildRecordDocument(collection, ownerId = 'owner') {
  const content = CONTENT_BUILDERS[collection](ownerId, generateId());
  const commonFields = {
    id: content.id,
    [getOwnerField(collection)]: ownerId,
    syncedAt: serverTimestamp(),
  };
  return {
    path: `${collection}/${content.id}`,
    fields: {...content, ...commonFields, updatedAt: 100},
    tombstone: {...commonFields, updatedAt: 200, deletedAt: 200},
  };
}
