import {random} from 'es-toolkit/math';
import {delay, Mutex} from 'es-toolkit/promise';
import {GrpcStatus, type DocumentSnapshot} from 'firebase-admin/firestore';
import * as z from 'zod';
import {calculateAttendanceCounts} from '../../../src/domain/gatherings/attendanceCounts';
import {
  applyRsvpEvent,
  findAttendee,
  type RsvpEvent,
  type RsvpTransition,
} from '../../../src/domain/gatherings/rsvpTransitions';
import {AppError} from '../../../src/models/appError';
import {
  attendeeListSchema,
  type Attendee,
} from '../../../src/models/attendance';
import {gatheringSchema, type Gathering} from '../../../src/models/gathering';
import {buildRsvpId} from '../../../src/models/rsvp';
import {firestore} from '../adminApp';
import {
  buildNotGoingUpdate,
  buildRsvpUpdates,
  type RsvpUpdate,
} from './rsvpUpdates';

const MAX_ATTEMPT_COUNT = 200;
const MAX_RETRY_DELAY_MS = 200;

const writeConflictSchema = z.object({
  code: z.literal([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.ABORTED,
  ]),
});

// Requests that share a server instance queue here instead of conflicting in Firestore.
const mutexesByGatheringId = new Map<string, Mutex>();

async function readGathering(gatheringId: string): Promise<Gathering | null> {
  const snapshot = await firestore.doc(`gatherings/${gatheringId}`).get();
  const fields = {...snapshot.data(), id: gatheringId};
  return gatheringSchema.safeParse(fields).data ?? null;
}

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

async function commitOnce(
  gatheringId: string,
  event: RsvpEvent,
): Promise<RsvpTransition> {
  const [gathering, listSnapshot] = await Promise.all([
    readGathering(gatheringId),
    firestore.doc(`attendeeLists/${gatheringId}`).get(),
  ]);
  const {attendees} = attendeeListSchema.parse(listSnapshot.data() ?? {});
  const transition = applyRsvpEvent(attendees, event, gathering, Date.now());
  const rsvpUpdates = buildRsvpUpdates(attendees, transition.attendees);
  // A first reply of "not going" changes no attendee, but the RSVP must record it.
  if (
    event.type === 'leave' &&
    !transition.errorCode &&
    !findAttendee(attendees, event.memberId)
  ) {
    rsvpUpdates.push(buildNotGoingUpdate(event.memberId));
  }
  if (rsvpUpdates.length > 0) {
    await writeAttendees(listSnapshot, transition.attendees, rsvpUpdates);
  }
  return transition;
}

// A transaction would lock the list, and simultaneous replies would then abort each other.
async function commitWithRetries(
  gatheringId: string,
  event: RsvpEvent,
): Promise<RsvpTransition> {
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await commitOnce(gatheringId, event);
    } catch (error) {
      if (!writeConflictSchema.safeParse(error).success) {
        throw error;
      }
      await delay(random(MAX_RETRY_DELAY_MS));
    }
  }
  return commitOnce(gatheringId, event);
}

/** Applies `event` to the stored attendee list. Nothing else writes the state of an RSVP. */
export async function commitRsvpEvent(
  gatheringId: string,
  event: RsvpEvent,
): Promise<RsvpTransition> {
  const mutex = mutexesByGatheringId.get(gatheringId) ?? new Mutex();
  mutexesByGatheringId.set(gatheringId, mutex);
  await mutex.acquire();
  try {
    return await commitWithRetries(gatheringId, event);
  } finally {
    mutex.release();
  }
}

/** Like commitRsvpEvent, but throws the transition's `errorCode` as an AppError. */
export async function commitRsvpEventOrThrow(
  gatheringId: string,
  event: RsvpEvent,
): Promise<Attendee[]> {
  const {attendees, errorCode} = await commitRsvpEvent(gatheringId, event);
  if (errorCode) {
    throw new AppError(
      errorCode,
      `Event "${event.type}" failed for gatheringId "${gatheringId}": ${errorCode}`,
    );
  }
  return attendees;
}
