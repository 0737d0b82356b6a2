import * as logger from 'firebase-functions/logger';
import {onSchedule} from 'firebase-functions/scheduler';
import {firestore} from '../adminApp';
import {
  deletionRequests,
  eraseAccount,
  ERASURE_TIMEOUT_SECONDS,
} from './eraseAccount';

// Exceeds every function's timeout, so a function that read the member as active has ended.
const MIN_REQUEST_AGE_MS = 15 * 60_000;

async function finishDeletion(memberId: string): Promise<void> {
  const member = await firestore.doc(`members/${memberId}`).get();
  // Any other status means that staff restored the account after the request.
  if (!member.exists || member.get('status') === 'deleted') {
    await eraseAccount(memberId);
  }
  await deletionRequests.doc(memberId).delete();
}

/**
 * Repeats each requested deletion once. This completes an interrupted one, and removes
 * the documents that a concurrent trigger or callable wrote during a complete one.
 */
export const sweepAccountDeletions = onSchedule(
  {schedule: 'every 15 minutes', timeoutSeconds: ERASURE_TIMEOUT_SECONDS},
  async () => {
    const requests = await deletionRequests
      .where('requestedAt', '<=', new Date(Date.now() - MIN_REQUEST_AGE_MS))
      .get();
    for (const {id} of requests.docs) {
      // A failed request stays for the next run and must not block the others.
      await finishDeletion(id).catch(error =>
        logger.error(`finishDeletion failed for memberId ${id}`, error),
      );
    }
  },
);
