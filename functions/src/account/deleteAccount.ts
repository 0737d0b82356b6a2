import {FieldValue} from 'firebase-admin/firestore';
import {deleteAccountContract} from '../../../src/models/callables/account';
import {firestore} from '../adminApp';
import {defineCallable} from '../defineCallable';
import {
  deletionRequests,
  eraseAccount,
  ERASURE_TIMEOUT_SECONDS,
} from './eraseAccount';

export const deleteAccount = defineCallable(
  deleteAccountContract,
  async (_input, caller) => {
    // The status changes first, so that the rules refuse uploads from the member's other phones.
    await firestore
      .batch()
      .update(firestore.doc(`members/${caller.id}`), {status: 'deleted'})
      .set(deletionRequests.doc(caller.id), {
        requestedAt: FieldValue.serverTimestamp(),
      })
      .commit();
    await eraseAccount(caller.id);
    return {};
  },
  {isDeletedMemberAllowed: true, timeoutSeconds: ERASURE_TIMEOUT_SECONDS},
);
