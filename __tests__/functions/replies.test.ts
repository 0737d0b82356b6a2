import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {updateServerMember} from '../../dev/backend/serverData';
import {
  readServerRsvp,
  readServerRsvps,
} from '../../dev/backend/serverGatherings';
import {buildAttendees} from '../../dev/testing/gatheringBuilders';
import {createSignedInClient} from '../../dev/testing/testClients';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../../dev/testing/testGatherings';
import {createTestMember} from '../../dev/testing/testMembers';
import {firestore as functionsFirestore} from '../../functions/src/adminApp';
import {releaseMemberSeats} from '../../functions/src/gatherings/releaseMemberSeats';
import {expireOffers} from '../../functions/src/gatherings/triggers';
import {
  acceptOfferContract,
  replyToGatheringContract,
} from '../../src/models/callables/gatherings';
import {callFunction} from '../../src/services/callableService';
import {generateId} from '../../src/services/ids';
import {uploadCalendarEventIds} from '../../src/services/rsvpService';

let member;
let client;

beforeAll(async () => {
  member = await createTestMember();
  client = await createSignedInClient(member);
});
afterEach(deleteTestGatherings);
afterAll(() => functionsFirestore.terminate());

function sendReply(gatheringId: string, reply) {
  return callFunction(client, replyToGatheringContract, {gatheringId, reply});
}

async function readStates(gatheringId: string) {
  const rsvps = await readServerRsvps(gatheringId);
  return Object.fromEntries(rsvps.map(rsvp => [rsvp.memberId, rsvp.state]));
}

function waitForOffer(gatheringId: string, memberId: string) {
  return new Promise<void>((resolve, reject) => {
    const unsubscribe = adminFirestore
      .doc(`rsvps/${gatheringId}_${memberId}`)
      .onSnapshot(snapshot => {
        if (snapshot.get('state') === 'offered') {
          unsubscribe();
          resolve();
        }
      }, reject);
  });
}

describe('replyToGathering', () => {
  it('records a first reply of "not going"', async () => {
    const {id} = await createTestGathering();

    await sendReply(id, 'not_going');

    expect(await readStates(id)).toEqual({[member.id]: 'not_going'});
  });

  it('keeps the passToken when a reply is repeated', async () => {
    const {id} = await createTestGathering();
    await sendReply(id, 'going');
    const firstRsvp = await readServerRsvp(id, member.id);

    await sendReply(id, 'going');

    expect(await readServerRsvp(id, member.id)).toEqual(firstRsvp);
  });

  it('issues a new passToken when a member takes a seat again', async () => {
    const {id} = await createTestGathering(
      {},
      buildAttendees({[member.id]: 'going'}),
    );
    const {passToken} = await readServerRsvp(id, member.id);

    await sendReply(id, 'not_going');
    await sendReply(id, 'going');

    expect((await readServerRsvp(id, member.id)).passToken).not.toBe(passToken);
  });

  it('keeps calendarEventIds that were uploaded before the reply', async () => {
    const {id} = await createTestGathering();
    await uploadCalendarEventIds({...client, memberId: member.id}, id, {
      item1: 'phone:7',
    });

    await sendReply(id, 'going');

    expect(await readServerRsvp(id, member.id)).toMatchObject({
      state: 'going',
      calendarEventIds: {item1: 'phone:7'},
    });
  });

  it('refuses a gathering that does not exist', async () => {
    await expect(sendReply(generateId(), 'going')).rejects.toMatchObject({
      code: 'gatheringNotFound',
    });
  });
});

describe('an expired offer', () => {
  function createExpiredOffer() {
    return createTestGathering(
      {capacity: 1},
      buildAttendees(
        {[member.id]: 'offered', next: 'waitlisted'},
        {offerExpiresAt: Date.now() - 1},
      ),
    );
  }

  it('is passed on by expireOffers', async () => {
    const {id} = await createExpiredOffer();

    await expireOffers.run({});

    expect(await readStates(id)).toEqual({
      [member.id]: 'not_going',
      next: 'offered',
    });
  });

  it('is refused and passed on by acceptOffer', async () => {
    const {id} = await createExpiredOffer();

    await expect(
      callFunction(client, acceptOfferContract, {gatheringId: id}),
    ).rejects.toMatchObject({code: 'offerUnavailable'});

    expect(await readStates(id)).toEqual({
      [member.id]: 'not_going',
      next: 'offered',
    });
  });
});

describe('edits in the console', () => {
  it('offers added capacity to the earliest waitlisted members', async () => {
    const states = {
      a: 'going',
      b: 'going',
      c: 'waitlisted',
      d: 'waitlisted',
      e: 'waitlisted',
    };
    const {id} = await createTestGathering(
      {capacity: 2},
      buildAttendees(states),
    );

    await adminFirestore.doc(`gatherings/${id}`).update({capacity: 4});
    await waitForOffer(id, 'c');

    expect(await readStates(id)).toEqual({
      ...states,
      c: 'offered',
      d: 'offered',
    });
  });

  it('releases the seat of a suspended member', async () => {
    const {id: memberId} = await createTestMember();
    const {id} = await createTestGathering(
      {capacity: 1},
      buildAttendees({[memberId]: 'going', next: 'waitlisted'}),
    );

    await updateServerMember(memberId, {status: 'suspended'});
    await waitForOffer(id, 'next');

    expect(await readStates(id)).toEqual({
      [memberId]: 'not_going',
      next: 'offered',
    });
  });
});

describe('releaseMemberSeats', () => {
  it('erases the member from the attendee list of a deleted gathering', async () => {
    const memberId = generateId();
    const {id} = await createTestGathering(
      {},
      buildAttendees({[memberId]: 'going'}),
    );
    await adminFirestore.doc(`gatherings/${id}`).delete();

    await releaseMemberSeats(memberId);

    const snapshot = await adminFirestore.doc(`attendeeLists/${id}`).get();
    expect(snapshot.data()).toEqual({attendees: []});
  });
});
