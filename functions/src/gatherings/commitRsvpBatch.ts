import {uniq} from 'es-toolkit/array';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {calculateAttendanceCounts} from '../../../src/domain/gatherings/attendanceCounts';
import {
  applyRsvpEvent,
  findAttendee,
  isReplyEvent,
  type RsvpErrorCode,
  type RsvpEvent,
} from '../../../src/domain/gatherings/rsvpTransitions';
import {
  attendeeListSchema,
  type Attendee,
} from '../../../src/models/attendance';
import {gatheringSchema} from '../../../src/models/gathering';
import {buildRsvpId} from '../../../src/models/rsvp';
import {firestore} from '../adminApp';
import {findMembershipError, type MembershipErrorCode} from '../membership';
import {parseSnapshot} from '../parseSnapshot';
import {
  buildNotGoingUpdate,
  buildRsvpUpdates,
  type RsvpUpdate,
} from './rsvpUpdates';

export interface RsvpResult {
  /** The attendee list directly after the event. */
  attendees: Attendee[];
  errorCode: RsvpErrorCode | MembershipErrorCode | null;
}

async function readReplyingMembers(
  events: RsvpEvent[],
): Promise<DocumentSnapshot[]> {
  const references = uniq(
    events.filter(isReplyEvent).map(event => event.memberId),
  ).map(memberId => firestore.doc(`members/${memberId}`));
  return references.length > 0 ? firestore.getAll(...references) : [];
}

/** Writes the list, its counts and the changed RSVPs atomically, unless a snapshot is stale. */
async function writeAttendees(
  listSnapshot: DocumentSnapshot,
  memberSnapshots: DocumentSnapshot[],
  attendees: Attendee[],
  rsvpUpdates: RsvpUpdate[],
): Promise<void> {
  const {id: gatheringId, ref, updateTime} = listSnapshot;
  const batch = firestore.batch();
  if (updateTime) {
    batch.update(ref, {attendees}, {lastUpdateTime: updateTime});
  } else {
    batch.create(ref, {attendees});
  }
  // This write changes nothing. Its precondition fails after a concurrent suspension or deletion.
  for (const member of memberSnapshots) {
    if (!findMembershipError(member)) {
      const lastUpdateTime = member.updateTime;
      batch.update(member.ref, {status: 'active'}, {lastUpdateTime});
    }
  }
  const {id, ...counts} = calculateAttendanceCounts(gatheringId, attendees);
  batch.set(firestore.doc(`attendanceCounts/${id}`), counts);
  for (const update of rsvpUpdates) {
    batch.set(
      firestore.doc(`rsvps/${buildRsvpId(gatheringId, update.memberId)}`),
      {...update, gatheringId},
      {merge: true},
    );
  }
  await batch.commit();
}

/**
 * Applies `events` in order with one commit, and returns the result of each.
 * Rejects if the attendee list or a replying member changes between the read and the commit.
 */
export async function commitRsvpBatch(
  gatheringId: string,
  events: RsvpEvent[],
): Promise<RsvpResult[]> {
  const [gatheringSnapshot, listSnapshot, memberSnapshots] = await Promise.all([
    firestore.doc(`gatherings/${gatheringId}`).get(),
    firestore.doc(`attendeeLists/${gatheringId}`).get(),
    readReplyingMembers(events),
  ]);
  const gathering = parseSnapshot(gatheringSchema, gatheringSnapshot);
  const now = Date.now();
  const results: RsvpResult[] = [];
  const rsvpUpdates: RsvpUpdate[] = [];
  let {attendees} = attendeeListSchema.parse(listSnapshot.data() ?? {});

  for (const event of events) {
    const membershipError =
      isReplyEvent(event) &&
      findMembershipError(
        memberSnapshots.find(({id}) => id === event.memberId),
      );
    const result: RsvpResult = membershipError
      ? {attendees, errorCode: membershipError}
      : applyRsvpEvent(attendees, event, gathering, now);
    rsvpUpdates.push(...buildRsvpUpdates(attendees, result.attendees));
    // A first reply of "not going" changes no attendee, but the RSVP must record it.
    if (
      event.type === 'leave' &&
      !result.errorCode &&
      !findAttendee(attendees, event.memberId)
    ) {
      rsvpUpdates.push(buildNotGoingUpdate(event.memberId));
    }
    results.push(result);
    attendees = result.attendees;
  }

  if (rsvpUpdates.length > 0) {
    await writeAttendees(listSnapshot, memberSnapshots, attendees, rsvpUpdates);
  }
  return results;
}
