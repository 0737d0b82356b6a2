import {onDocumentUpdated} from 'firebase-functions/firestore';
import {memberIdentitySchema} from '../../../src/models/callables/checkIn';
import {firestore} from '../adminApp';
import {parseSnapshot} from '../parseSnapshot';
import {threadCollection} from './threadAccess';

const COPIED_FIELDS = ['displayName', 'seatNumber'];

/** Keeps the name and seat in a member's threads equal to those in the member document. */
export const updateDeskMemberDetails = onDocumentUpdated(
  {document: 'members/{memberId}', retry: true},
  async ({data, params: {memberId}}) => {
    const hasChanged = COPIED_FIELDS.some(
      field => data?.before.get(field) !== data?.after.get(field),
    );
    if (!hasChanged) {
      return;
    }
    await firestore.runTransaction(async transaction => {
      // Events can arrive out of order, so the current document is copied.
      const member = parseSnapshot(
        memberIdentitySchema,
        await transaction.get(firestore.doc(`members/${memberId}`)),
      );
      if (!member) {
        return;
      }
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
