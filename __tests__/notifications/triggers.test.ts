import {millisecondsInDay} from 'date-fns/constants';
import {FieldValue} from 'firebase-admin/firestore';
import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {writeServerDocuments} from '../../dev/backend/serverData';
import {buildMember} from '../../dev/testing/builders';
import {
  buildDeskMessage,
  buildDeskThread,
  buildLetter,
} from '../../dev/testing/clubBuilders';
import {buildAttendees} from '../../dev/testing/gatheringBuilders';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../../dev/testing/testGatherings';
import {firestore} from '../../functions/src/adminApp';
import {toZonedCalendarDate} from '../../functions/src/notifications/issueDates';
import {notifyDeskReply} from '../../functions/src/notifications/notifyDeskReply';
import {notifyTodaysLetters} from '../../functions/src/notifications/notifyLetters';
import {generateId} from '../../src/services/ids';
import {readNotifications, waitForEvent} from './notificationQueries';

process.env.CLUB_TIME_ZONE = 'Europe/London';

const createdReferences = [];
let memberId;

async function createDocument(collection, document) {
  const reference = adminFirestore.doc(`${collection}/${document.id}`);
  createdReferences.push(reference);
  await writeServerDocuments(collection, [document]);
  return reference;
}

beforeEach(async () => {
  memberId = (await createDocument('members', buildMember())).id;
});

afterEach(async () => {
  await deleteTestGatherings();
  await Promise.all(
    createdReferences.splice(0).map(reference => reference.delete()),
  );
});

afterAll(() => firestore.terminate());

describe('notifyGatheringChange', () => {
  async function createAnnouncedGathering() {
    const {id: gatheringId} = await createTestGathering();
    await waitForEvent(memberId, {gatheringId});
    return adminFirestore.doc(`gatherings/${gatheringId}`);
  }

  it('announces a gathering when its last required field is saved', async () => {
    const startsAt = new Date(Date.now() + millisecondsInDay);
    const gathering = await createDocument('gatherings', {
      id: generateId(),
      title: 'Draft',
      startsAt,
      endsAt: startsAt,
    });

    await gathering.update({title: 'Dinner'});
    await gathering.update({capacity: 12});

    await expect(
      waitForEvent(memberId, {gatheringId: gathering.id}),
    ).resolves.toMatchObject({
      type: 'gatheringCreated',
      title: 'Dinner',
    });
  });

  it('announces a move whose start is saved before its end', async () => {
    const gathering = await createAnnouncedGathering();
    const startsAt = Date.now() + 7 * millisecondsInDay;

    await gathering.update({startsAt: new Date(startsAt)});
    await gathering.update({endsAt: new Date(startsAt)});

    await expect(
      waitForEvent(memberId, {gatheringId: gathering.id, startsAt}),
    ).resolves.toMatchObject({
      type: 'gatheringMoved',
    });
  });

  it('announces a cancellation', async () => {
    const gathering = await createAnnouncedGathering();

    await gathering.update({status: 'cancelled'});

    await expect(
      waitForEvent(memberId, {
        gatheringId: gathering.id,
        type: 'gatheringCancelled',
      }),
    ).resolves.toMatchObject({venue: 'The Library Room'});
  });
});

describe('notifySeatOffer', () => {
  it('tells a waitlisted member the deadline of their offer', async () => {
    const {
      id: gatheringId,
      title,
      startsAt,
    } = await createTestGathering(
      {capacity: 0},
      buildAttendees({[memberId]: 'waitlisted'}),
    );

    await adminFirestore.doc(`gatherings/${gatheringId}`).update({capacity: 1});

    await expect(
      waitForEvent(memberId, {type: 'seatOffered'}),
    ).resolves.toMatchObject({
      title,
      offerExpiresAt: startsAt,
    });
  });
});

describe('notifyDeskReply', () => {
  it('reports a staff message', async () => {
    const thread = await createDocument(
      'deskThreads',
      buildDeskThread({memberId}),
    );

    await thread.update({
      messages: FieldValue.arrayUnion(buildDeskMessage({from: 'staff'})),
    });

    await expect(
      waitForEvent(memberId, {threadId: thread.id}),
    ).resolves.toMatchObject({
      subject: 'A guest for February',
    });
  });

  it("ignores the member's answer to a staff message", async () => {
    const messages = [buildDeskMessage(), buildDeskMessage({from: 'staff'})];
    const thread = await createDocument(
      'deskThreads',
      buildDeskThread({memberId, messages}),
    );
    const before = await thread.get();
    await thread.update({messages: [...messages, buildDeskMessage()]});

    await notifyDeskReply.run({data: {before, after: await thread.get()}});

    expect(await readNotifications(memberId, {threadId: thread.id})).toEqual(
      [],
    );
  });
});

describe('letters', () => {
  it('announces a letter that is written on its issue date', async () => {
    const issuedOn = toZonedCalendarDate(Date.now(), 'Europe/London');

    const {id: letterId} = await createDocument(
      'letters',
      buildLetter({issuedOn}),
    );

    await expect(waitForEvent(memberId, {letterId})).resolves.toMatchObject({
      title: 'On leaving a box alone',
    });
  });

  it.each([
    ['2093-01-15', 0],
    ['2093-01-16', 1],
    ['2093-01-17', 0],
  ])(
    'the run of %s writes %i for a letter of 2093-01-16',
    async (runDate, expectedCount) => {
      const {id: letterId} = await createDocument(
        'letters',
        buildLetter({issuedOn: '2093-01-16'}),
      );

      await notifyTodaysLetters(Date.parse(`${runDate}T09:00Z`));

      expect(await readNotifications(memberId, {letterId})).toHaveLength(
        expectedCount,
      );
    },
  );
});
