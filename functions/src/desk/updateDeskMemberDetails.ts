import {onDocumentUpdated} from 'firebase-functions/firestore';
import {memberSchema} from '../../../src/models/member';
import {firestore} from '../adminApp';
import {threadCollection} from './threadAccess';

const COPIED_FIELDS = ['displayName', 'seatNumber'];

/** Keeps the name and seat in a member's threads equal to those in the member document. */
export const updateDeskMemberDetails = onDocumentUpdated(
  'members/{memberId}',
  async ({data, params: {memberId}}) => {
    const hasChanged = COPIED_FIELDS.some(
      field => data?.before.get(field) !== data?.after.get(field),
    );
    if (!hasChanged) {
      return;
    }
    await firestore.runTransaction(async transaction => {
      // Events can arrive out of order, so the current document is copied.
      const snapshot = await transaction.get(
        firestore.doc(`members/${memberId}`),
      );
      if (!snapshot.exists) {
        return;
      }
      const member = memberSchema.parse({...snapshot.data(), id: memberId});
      const threads = await transaction.get(
        threadCollection.where('memberId', '==', memberId).select(),
      );
      threads.forEach(thread =>
        transaction.update(thread.ref, {
          memberName: member.displayName,
          seatNumber: member.seatNumber,
        }),
      );
    });
  },
);
