import {countBy} from 'es-toolkit/array';
import {replyToGatheringContract} from '../../src/models/callables/gatherings';
import {callFunction} from '../../src/services/callableService';
import type {FirebaseClient} from '../../src/services/firebaseClient';
import {buildMember} from './builders';
import {createSignedInClient} from './testClients';
import {createTestMember} from './testMembers';

// The emulator runs four requests at a time and queues the others.
const QUEUED_REQUEST_TIMEOUT_MS = 110_000;

export function createMemberClients(count: number): Promise<FirebaseClient[]> {
  // Otherwise every gathering that a later test creates would notify each of these members.
  const notifyPrefs = {...buildMember().notifyPrefs, gatherings: false};
  return Promise.all(
    Array.from({length: count}, async () =>
      createSignedInClient(await createTestMember({notifyPrefs})),
    ),
  );
}

/** Sends "going" from every client at once, and returns the number of responses per state. */
export async function sendSimultaneousReplies(
  clients: FirebaseClient[],
  gatheringId: string,
): Promise<Record<string, number>> {
  const results = await Promise.all(
    clients.map(client =>
      callFunction(
        client,
        replyToGatheringContract,
        {gatheringId, reply: 'going'},
        QUEUED_REQUEST_TIMEOUT_MS,
      ),
    ),
  );
  return countBy(results, result => result.state);
}
