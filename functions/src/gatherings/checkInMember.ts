import {findAttendee} from '../../../src/domain/gatherings/rsvpTransitions';
import {AppError} from '../../../src/models/appError';
import {
  checkInMemberContract,
  memberIdentitySchema,
  type AttendeeReference,
  type CheckInResult,
  type MemberIdentity,
} from '../../../src/models/callables/checkIn';
import {firestore} from '../adminApp';
import {defineCallable} from '../defineCallable';
import {commitRsvpEvent} from './commitRsvpEvent';
import {queryRsvps} from './rsvpQueries';

async function commitCheckIn(
  {gatheringId, memberId}: AttendeeReference,
  member: MemberIdentity,
): Promise<CheckInResult> {
  const {attendees, errorCode} = await commitRsvpEvent(gatheringId, {
    type: 'checkIn',
    memberId,
  });
  const outcome = errorCode ?? 'checkedIn';
  if (outcome === 'notGoing') {
    return {outcome, member};
  }
  const checkedInAt = findAttendee(attendees, memberId)?.checkedInAt;
  if (
    checkedInAt &&
    (outcome === 'checkedIn' || outcome === 'alreadyCheckedIn')
  ) {
    return {outcome, member, checkedInAt};
  }
  throw new AppError(
    outcome,
    `gatheringId "${gatheringId}" accepts no check-in: ${outcome}`,
  );
}

export const checkInMember = defineCallable(
  checkInMemberContract,
  async (input): Promise<CheckInResult> => {
    const [reference] =
      'passToken' in input
        ? await queryRsvps('passToken', '==', input.passToken)
        : [input];
    if (!reference) {
      return {outcome: 'unknownPass'};
    }
    const snapshot = await firestore.doc(`members/${reference.memberId}`).get();
    if (!snapshot.exists) {
      return {outcome: 'unknownPass'};
    }
    const member = memberIdentitySchema.parse(snapshot.data());
    if (snapshot.get('status') !== 'active') {
      return {outcome: 'suspended', member};
    }
    if (reference.gatheringId !== input.gatheringId) {
      const passGatheringId = reference.gatheringId;
      return {outcome: 'otherGathering', member, passGatheringId};
    }
    return commitCheckIn(reference, member);
  },
  {isStaffOnly: true},
);
