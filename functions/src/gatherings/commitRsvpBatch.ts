import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {calculateAttendanceCounts} from '../../../src/domain/gatherings/attendanceCounts';
import {
  applyRsvpEvent,
  findAttendee,
  type RsvpEvent,
  type RsvpTransition,
} from '../../../src/domain/gatherings/rsvpTransitions';
import {
  attendeeListSchema,
  type Attendee,
} from '../../../src/models/attendance';
import {gatheringSchema} from '../../../src/models/gathering';
import {buildRsvpId} from '../../../src/models/rsvp';
import {firestore} from '../adminApp';
import {parseSnapshot} from '../parseSnapshot';
import {
  buildNotGoingUpdate,
  buildRsvpUpdates,
  type RsvpUpdate,
} from './rsvpUpdates';

/** Writes the list, its counts and the changed RSVPs atomically, unless `listSnapshot` is stale. */
async function writeAttendees(
  listSnapshot: DocumentSnapshot,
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
 * Applies `events` in order with one commit, and returns the transition of each.
 * Rejects if the attendee list changes between the read and the commit.
 */
export async function commitRsvpBatch(
  gatheringId: string,
  events: RsvpEvent[],
): Promise<RsvpTransition[]> {
  const [gatheringSnapshot, listSnapshot] = await Promise.all([
    firestore.doc(`gatherings/${gatheringId}`).get(),
    firestore.doc(`attendeeLists/${gatheringId}`).get(),
  ]);
  const gathering = parseSnapshot(gatheringSchema, gatheringSnapshot);
  const now = Date.now();
  const transitions: RsvpTransition[] = [];
  const rsvpUpdates: RsvpUpdate[] = [];
  let {attendees} = attendeeListSchema.parse(listSnapshot.data() ?? {});

  for (const event of events) {
    const transition = applyRsvpEvent(attendees, event, gathering, now);
    rsvpUpdates.push(...buildRsvpUpdates(attendees, transition.attendees));
    // A first reply of "not going" changes no attendee, but the RSVP must record it.
    if (
      event.type === 'leave' &&
      !transition.errorCode &&
      !findAttendee(attendees, event.memberId)
    ) {
      rsvpUpdates.push(buildNotGoingUpdate(event.memberId));
    }
    transitions.push(transition);
    attendees = transition.attendees;
  }

  if (rsvpUpdates.length > 0) {
    await writeAttendees(listSnapshot, attendees, rsvpUpdates);
  }
  return transitions;
}
