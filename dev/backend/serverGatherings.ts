import type {Attendee} from '../../src/models/attendance';
import type {AgendaItem, Gathering} from '../../src/models/gathering';
import {rsvpSchema, type Rsvp} from '../../src/models/rsvp';
import {buildGatheringDocuments} from '../testing/gatheringBuilders';
import {adminFirestore} from './emulatorAdmin';
import {writeServerDocuments} from './serverData';

const PER_GATHERING_COLLECTIONS = [
  'gatherings',
  'attendeeLists',
  'attendanceCounts',
];

function toDateRange({startsAt, endsAt}: AgendaItem): Record<string, Date> {
  return {startsAt: new Date(startsAt), endsAt: new Date(endsAt)};
}

/** Writes `gathering` as staff would, and `attendees` as the server would. */
export async function writeServerGathering(
  gathering: Gathering,
  attendees: Attendee[] = [],
): Promise<void> {
  const {attendanceCounts, rsvps} = buildGatheringDocuments(
    gathering,
    attendees,
  );
  const agenda = gathering.agenda.map(item => ({
    ...item,
    ...toDateRange(item),
  }));
  await writeServerDocuments('gatherings', [
    {...gathering, ...toDateRange(gathering), agenda},
  ]);
  if (attendees.length > 0) {
    await Promise.all([
      writeServerDocuments('attendeeLists', [{id: gathering.id, attendees}]),
      writeServerDocuments('attendanceCounts', attendanceCounts),
      writeServerDocuments('rsvps', rsvps),
    ]);
  }
}

export async function readServerRsvps(gatheringId: string): Promise<Rsvp[]> {
  const {docs} = await adminFirestore
    .collection('rsvps')
    .where('gatheringId', '==', gatheringId)
    .get();
  return docs.map(rsvp => rsvpSchema.parse({...rsvp.data(), id: rsvp.id}));
}

export async function readServerRsvp(
  gatheringId: string,
  memberId: string,
): Promise<Rsvp | undefined> {
  const rsvps = await readServerRsvps(gatheringId);
  return rsvps.find(rsvp => rsvp.memberId === memberId);
}

export async function deleteServerGathering(
  gatheringId: string,
): Promise<void> {
  const rsvps = await readServerRsvps(gatheringId);
  const batch = adminFirestore.batch();
  [
    ...PER_GATHERING_COLLECTIONS.map(name => `${name}/${gatheringId}`),
    ...rsvps.map(rsvp => `rsvps/${rsvp.id}`),
  ].forEach(path => batch.delete(adminFirestore.doc(path)));
  await batch.commit();
}
