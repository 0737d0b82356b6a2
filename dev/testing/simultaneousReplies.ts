import {countBy} from 'es-toolkit/array';
import type {CallableRequest} from 'firebase-functions/https';
import type {replyToGathering} from '../../functions/src/gatherings/replies';
import {adminFirestore} from '../backend/emulatorAdmin';
import {writeServerDocuments} from '../backend/serverData';
import {buildMember} from './builders';

/** Creates `count` member documents for the duration of `operation`. */
export async function withTemporaryMembers<T>(
  count: number,
  operation: (memberIds: string[]) => Promise<T>,
): Promise<T> {
  // Otherwise each gathering that another test creates would notify all of these members.
  const notifyPrefs = {...buildMember().notifyPrefs, gatherings: false};
  const members = Array.from({length: count}, () => buildMember({notifyPrefs}));
  await writeServerDocuments('members', members);
  try {
    return await operation(members.map(member => member.id));
  } finally {
    const batch = adminFirestore.batch();
    members.forEach(({id}) =>
      batch.delete(adminFirestore.doc(`members/${id}`)),
    );
    await batch.commit();
  }
}

/**
 * Replies "going" for every member at once, and returns the number of responses per state.
 * It runs the function `instances` directly: the emulator serves only four requests at a time.
 */
export async function sendSimultaneousReplies(
  instances: (typeof replyToGathering)[],
  memberIds: string[],
  gatheringId: string,
): Promise<Record<string, number>> {
  const data = {gatheringId, reply: 'going'};
  const responses = instances.flatMap((instance, instanceIndex) =>
    memberIds
      .filter((_id, index) => index % instances.length === instanceIndex)
      .map(uid => instance.run({auth: {uid}, data} as CallableRequest)),
  );
  return countBy(await Promise.all(responses), response => response.state);
}
