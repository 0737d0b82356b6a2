import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator as connectFirestoreLiteEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseClient} from '../../src/services/firebaseClient';
import {EMULATOR_PORTS, LOOPBACK_HOST} from './emulatorSettings';

export function connectEmulators(
  {auth, firestore, firestoreLite, functions}: FirebaseClient,
  host: string = LOOPBACK_HOST,
): void {
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);
  connectFirestoreLiteEmulator(firestoreLite, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
}
