import {attendeeListSchema} from '../../../src/models/attendance';
import {
  listAttendeesContract,
  memberIdentitySchema,
  removeAttendeeContract,
  undoCheckInContract,
} from '../../../src/models/callables/checkIn';
import {firestore} from '../adminApp';
import {defineCallable} from '../defineCallable';
import {commitRsvpEventOrThrow} from './commitRsvpEvent';

export const listAttendees = defineCallable(
  listAttendeesContract,
  async ({gatheringId}) => {
    const snapshot = await firestore.doc(`attendeeLists/${gatheringId}`).get();
    const {attendees} = attendeeListSchema.parse(snapshot.data() ?? {});
    if (attendees.length === 0) {
      return [];
    }
    const members = await firestore.getAll(
      ...attendees.map(({memberId}) => firestore.doc(`members/${memberId}`)),
    );
    return attendees.map((attendee, index) => {
      // An attendee without a valid member document still holds a seat that staff must be able to free.
      const identity = memberIdentitySchema
        .catch({displayName: attendee.memberId, seatNumber: null})
        .parse(members[index]?.data());
      return {...attendee, ...identity};
    });
  },
  {isStaffOnly: true},
);

export const undoCheckIn = defineCallable(
  undoCheckInContract,
  async ({gatheringId, memberId}) => {
    await commitRsvpEventOrThrow(gatheringId, {type: 'undoCheckIn', memberId});
    return null;
  },
  {isStaffOnly: true},
);

export const removeAttendee = defineCallable(
  removeAttendeeContract,
  async ({gatheringId, memberId}) => {
    await commitRsvpEventOrThrow(gatheringId, {type: 'remove', memberId});
    return null;
  },
  {isStaffOnly: true},
);
