import {HttpsError, onCall} from 'firebase-functions/https';
import * as z from 'zod';
import {listDeletedAccountsContract} from '../../../src/models/callables/account';
import {auth, firestore} from '../adminApp';

/**
 * Returns the `memberIds` whose accounts no longer exist. The client SDK reports a deleted
 * user and a changed password with the same error, and signs out in both cases, so this
 * callable cannot require authentication. Member ids are random and cannot be enumerated.
 */
export const listDeletedAccounts = onCall(async request => {
  const input = listDeletedAccountsContract.inputSchema.safeParse(request.data);
  if (!input.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(input.error), {
      code: 'invalidInput',
    });
  }
  const {memberIds} = input.data;
  const [{users}, members] = await Promise.all([
    auth.getUsers(memberIds.map(uid => ({uid}))),
    firestore.getAll(...memberIds.map(id => firestore.doc(`members/${id}`))),
  ]);
  const deletedMembers = members.filter(
    member =>
      member.get('status') === 'deleted' ||
      !users.some(user => user.uid === member.id),
  );
  return {deletedIds: deletedMembers.map(member => member.id)};
});
