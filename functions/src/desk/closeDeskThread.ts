import {closeDeskThreadContract} from '../../../src/models/callables/desk';
import {firestore} from '../adminApp';
import {defineCallable} from '../defineCallable';
import {readAccessibleThread, threadCollection} from './threadAccess';

export const closeDeskThread = defineCallable(
  closeDeskThreadContract,
  async ({threadId}, caller) => {
    await firestore.runTransaction(async transaction => {
      const thread = await readAccessibleThread(transaction, threadId, caller);
      transaction.update(threadCollection.doc(thread.id), {status: 'closed'});
    });
    return {};
  },
);
