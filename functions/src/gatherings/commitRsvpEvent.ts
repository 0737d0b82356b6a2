import {partition} from 'es-toolkit/array';
import {random} from 'es-toolkit/math';
import {delay} from 'es-toolkit/promise';
import {GrpcStatus} from 'firebase-admin/firestore';
import * as z from 'zod';
import type {
  RsvpEvent,
  RsvpTransition,
} from '../../../src/domain/gatherings/rsvpTransitions';
import {AppError} from '../../../src/models/appError';
import type {Attendee} from '../../../src/models/attendance';
import {commitRsvpBatch} from './commitRsvpBatch';

const MAX_EVENTS_PER_COMMIT = 100;
const MAX_ATTEMPT_COUNT = 200;
const MAX_RETRY_DELAY_MS = 200;

const writeConflictSchema = z.object({
  code: z.literal([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.ABORTED,
  ]),
});

interface QueuedRequest {
  event: RsvpEvent;
  resolve: (transition: RsvpTransition) => void;
  reject: (error: unknown) => void;
}

// One instance serves up to 80 requests at once. Those that arrive during a commit share the next one.
const queuesByGatheringId = new Map<string, QueuedRequest[]>();

// A transaction would lock the list, and simultaneous commits would then abort each other.
async function commitWithRetries(
  gatheringId: string,
  events: RsvpEvent[],
): Promise<RsvpTransition[]> {
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await commitRsvpBatch(gatheringId, events);
    } catch (error) {
      if (!writeConflictSchema.safeParse(error).success) {
        throw error;
      }
      await delay(random(MAX_RETRY_DELAY_MS));
    }
  }
  return commitRsvpBatch(gatheringId, events);
}

async function drainQueue(
  gatheringId: string,
  queue: QueuedRequest[],
): Promise<void> {
  queuesByGatheringId.set(gatheringId, queue);
  while (queue.length > 0) {
    // Joins go last, so that no RSVP is created as `offered`: notifySeatOffer sees only updates.
    const requests = partition(
      queue.splice(0, MAX_EVENTS_PER_COMMIT),
      ({event}) => event.type !== 'join',
    ).flat();
    try {
      const events = requests.map(request => request.event);
      const transitions = await commitWithRetries(gatheringId, events);
      transitions.forEach((transition, index) =>
        requests[index]?.resolve(transition),
      );
    } catch (error) {
      requests.forEach(request => request.reject(error));
    }
  }
  queuesByGatheringId.delete(gatheringId);
}

/** Applies `event` to the stored attendee list. Nothing else writes the state of an RSVP. */
export function commitRsvpEvent(
  gatheringId: string,
  event: RsvpEvent,
): Promise<RsvpTransition> {
  return new Promise((resolve, reject) => {
    const request = {event, resolve, reject};
    const activeQueue = queuesByGatheringId.get(gatheringId);
    if (activeQueue) {
      activeQueue.push(request);
    } else {
      drainQueue(gatheringId, [request]);
    }
  });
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
