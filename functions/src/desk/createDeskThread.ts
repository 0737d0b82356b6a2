import {AppError} from '../../../src/models/appError';
import {createDeskThreadContract} from '../../../src/models/callables/desk';
import type {DeskThread} from '../../../src/models/deskThread';
import {firestore} from '../adminApp';
import {defineCallable} from '../defineCallable';
import {findMembershipError} from '../membership';
import {assertCanOpenThread, threadCollection} from './threadAccess';

export const createDeskThread = defineCallable(
  createDeskThreadContract,
  async ({threadId, subject, category, text}, caller) => {
    const reference = threadCollection.doc(threadId);
    await firestore.runTransaction(async transaction => {
      // The read locks the member document, so no thread is created after an account deletion starts.
      const membershipError = findMembershipError(
        await transaction.get(firestore.doc(`members/${caller.id}`)),
      );
      if (membershipError) {
        throw new AppError(
          membershipError,
          `members/${caller.id} is not active`,
        );
      }
      const snapshot = await transaction.get(reference);
      const isRetry = snapshot.get('memberId') === caller.id;
      if (isRetry) {
        return;
      }
      if (snapshot.exists) {
        throw new AppError('invalidInput', `threadId "${threadId}" is in use`);
      }
      await assertCanOpenThread(transaction, caller.id);
      const thread: Omit<DeskThread, 'id'> = {
        memberId: caller.id,
        memberName: caller.displayName,
        seatNumber: caller.seatNumber,
        subject,
        category,
        status: 'open',
        messages: [{id: threadId, from: 'member', text, at: Date.now()}],
      };
      transaction.create(reference, thread);
    });
    return {};
  },
);
