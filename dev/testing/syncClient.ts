import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {FirebaseClient} from '../../src/services/firebaseClient';
import {MemberStorage} from '../../src/services/storage/MemberStorage';
import {createFirestoreRecordServer} from '../../src/services/sync/firestoreRecordServer';
import {RecordRepository} from '../../src/services/sync/RecordRepository';
import type {RecordServer} from '../../src/services/sync/RecordServer';
import {syncRecords} from '../../src/services/sync/syncRecords';
import {createMemoryDatabase} from './memoryDatabase';
import {createSignedInClient} from './testClients';
import type {TestMember} from './testMembers';

export interface SyncClient {
  firebase: FirebaseClient;
  database: AsyncStorage;
  records: RecordRepository;
  server: RecordServer;
  /** The client's device clock. */
  clock: {now: number};
  runSync(): Promise<void>;
}

/** One phone's records, connected to the emulators. Pass an earlier client's `database` to restart it. */
export async function createSyncClient(
  member: TestMember,
  database: AsyncStorage = createMemoryDatabase(),
): Promise<SyncClient> {
  const firebase = await createSignedInClient(member);
  const clock = {now: Date.now()};
  const records = await RecordRepository.open(
    await MemberStorage.open(database),
    () => clock.now,
  );
  const server = createFirestoreRecordServer(firebase.firestoreLite, member.id);
  return {
    firebase,
    database,
    records,
    server,
    clock,
    runSync: () => syncRecords(records, server),
  };
}
