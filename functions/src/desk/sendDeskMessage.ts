import {
  getSenderRole,
  isThreadFull,
} from '../../../src/domain/desk/deskThreads';
import {AppError} from '../../../src/models/appError';
import {sendDeskMessageContract} from '../../../src/models/callables/desk';
import {firestore} from '../adminApp';
import {defineCallable} from '../defineCallable';
import {
  assertCanOpenThread,
  readAccessibleThread,
  threadCollection,
} from './threadAccess';

export const sendDeskMessage = defineCallable(
  sendDeskMessageContract,
  async ({threadId, messageId, text}, caller) => {
    await firestore.runTransaction(async transaction => {
      const thread = await readAccessibleThread(transaction, threadId, caller);
      const isRetry = thread.messages.some(({id}) => id === messageId);
      if (isRetry) {
        return;
      }
      if (isThreadFull(thread)) {
        throw new AppError(
          'deskThreadFull',
          `Thread "${threadId}" already has ${thread.messages.length} messages`,
        );
      }
      const from = getSenderRole(thread, caller.id);
      if (from === 'member' && thread.status !== 'open') {
        await assertCanOpenThread(transaction, caller.id);
      }
      transaction.update(threadCollection.doc(threadId), {
        status: from === 'member' ? 'open' : 'answered',
        messages: [
          ...thread.messages,
          {id: messageId, from, text, at: Date.now()},
        ],
      });
    });
    return {};
  },
);
