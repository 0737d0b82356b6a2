import {uniq} from 'es-toolkit/array';
import type {WhereFilterOp} from 'firebase-admin/firestore';
import type {RsvpEvent} from '../../../src/domain/gatherings/rsvpTransitions';
import {rsvpSchema, type Rsvp} from '../../../src/models/rsvp';
import {firestore} from '../adminApp';
import {parseSnapshot} from '../parseSnapshot';
import {commitRsvpEvent} from './commitRsvpEvent';

export async function queryRsvps(
  field: keyof Rsvp,
  operator: WhereFilterOp,
  value: string | number,
): Promise<Rsvp[]> {
  const {docs} = await firestore
    .collection('rsvps')
    .where(field, operator, value)
    .get();
  return docs.flatMap(snapshot => parseSnapshot(rsvpSchema, snapshot) ?? []);
}

/** Commits `event` once to each gathering that one of `rsvps` belongs to. */
export async function commitToGatherings(
  rsvps: Rsvp[],
  event: RsvpEvent,
): Promise<void> {
  const gatheringIds = uniq(rsvps.map(rsvp => rsvp.gatheringId));
  await Promise.all(
    gatheringIds.map(gatheringId => commitRsvpEvent(gatheringId, event)),
  );
}
