import {setLogLevel} from 'firebase/firestore';
import {adminFirestore} from '../backend/emulatorAdmin';
import {closeTestClients} from '../testing/testClients';

// Firestore logs every denied write, and these tests cause many on purpose.
setLogLevel('silent');

afterAll(async () => {
  await closeTestClients();
  await adminFirestore.terminate();
});
