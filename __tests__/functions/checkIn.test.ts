import {doc, getDoc} from 'firebase/firestore';
import {readServerRsvp} from '../../dev/backend/serverGatherings';
import {buildSeedPassToken} from '../../dev/seed/passTokens';
import {buildAttendees} from '../../dev/testing/gatheringBuilders';
import {
  createSignedInClient,
  createSignedOutClient,
} from '../../dev/testing/testClients';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../../dev/testing/testGatherings';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  checkInMemberContract,
  listAttendeesContract,
  removeAttendeeContract,
  undoCheckInContract,
} from '../../src/models/callables/checkIn';
import {
  acceptOfferContract,
  replyToGatheringContract,
} from '../../src/models/callables/gatherings';
import {callFunction} from '../../src/services/callableService';

const identity = {displayName: 'Amara Osei', seatNumber: '3'};
const clients = {};
let member;
let suspendedMember;

beforeAll(async () => {
  member = await createTestMember(identity);
  suspendedMember = await createTestMember({
    role: 'staff',
    status: 'suspended',
  });
  clients.signedOut = createSignedOutClient();
  clients.member = await createSignedInClient(member);
  clients.suspendedStaff = await createSignedInClient(suspendedMember);
  clients.staff = await createSignedInClient(
    await createTestMember({role: 'staff'}),
  );
});
afterEach(deleteTestGatherings);

async function createPass(state = 'going', memberId = member.id) {
  const {id: gatheringId} = await createTestGathering(
    {capacity: 1},
    buildAttendees({[memberId]: state, next: 'waitlisted'}),
  );
  return {gatheringId, passToken: buildSeedPassToken(gatheringId, memberId)};
}

function callAsStaff(contract, input) {
  return callFunction(clients.staff, contract, input);
}

describe('checkInMember', () => {
  it('checks in once for two simultaneous scans of one pass', async () => {
    const pass = await createPass();

    const results = await Promise.all([
      callAsStaff(checkInMemberContract, pass),
      callAsStaff(checkInMemberContract, pass),
    ]);

    const {checkedInAt} = await readServerRsvp(pass.gatheringId, member.id);
    expect(new Set(results)).toEqual(
      new Set([
        {outcome: 'checkedIn', member: identity, checkedInAt},
        {outcome: 'alreadyCheckedIn', member: identity, checkedInAt},
      ]),
    );
  });

  it('checks in by memberId', async () => {
    const {gatheringId} = await createPass();

    await callAsStaff(checkInMemberContract, {
      gatheringId,
      memberId: member.id,
    });

    expect(await readServerRsvp(gatheringId, member.id)).toMatchObject({
      state: 'checked_in',
    });
  });

  it('identifies the pass of another gathering', async () => {
    const [pass, otherPass] = await Promise.all([createPass(), createPass()]);

    const result = await callAsStaff(checkInMemberContract, {
      ...pass,
      passToken: otherPass.passToken,
    });

    expect(result).toMatchObject({
      outcome: 'otherGathering',
      passGatheringId: otherPass.gatheringId,
    });
  });

  it('refuses the pass of a member who gave up the seat', async () => {
    const pass = await createPass();
    await callFunction(clients.member, replyToGatheringContract, {
      gatheringId: pass.gatheringId,
      reply: 'not_going',
    });

    expect(await callAsStaff(checkInMemberContract, pass)).toEqual({
      outcome: 'notGoing',
      member: identity,
    });
  });

  it('refuses the pass of a suspended member', async () => {
    const pass = await createPass('going', suspendedMember.id);

    expect(await callAsStaff(checkInMemberContract, pass)).toMatchObject({
      outcome: 'suspended',
    });
  });

  it('refuses a token that was never issued', async () => {
    const pass = {...(await createPass()), passToken: 'x'.repeat(32)};

    expect(await callAsStaff(checkInMemberContract, pass)).toEqual({
      outcome: 'unknownPass',
    });
  });
});

describe('the attendee list', () => {
  it('makes the same pass valid again after undoCheckIn', async () => {
    const pass = await createPass('checked_in');

    await callAsStaff(undoCheckInContract, {
      gatheringId: pass.gatheringId,
      memberId: member.id,
    });

    expect(await callAsStaff(checkInMemberContract, pass)).toMatchObject({
      outcome: 'checkedIn',
    });
  });

  it('passes the seat on after removeAttendee', async () => {
    const {gatheringId} = await createPass();

    await callAsStaff(removeAttendeeContract, {
      gatheringId,
      memberId: member.id,
    });

    expect(await readServerRsvp(gatheringId, 'next')).toMatchObject({
      state: 'offered',
    });
  });

  it('is returned by listAttendees with names and seats, in reply order', async () => {
    const {gatheringId} = await createPass();

    expect(
      await callAsStaff(listAttendeesContract, {gatheringId}),
    ).toMatchObject([
      {...identity, state: 'going'},
      {memberId: 'next', state: 'waitlisted'},
    ]);
  });

  it.each(['member', 'staff'])(
    'cannot be read from Firestore by %s',
    async caller => {
      const {gatheringId} = await createPass();

      await expect(
        getDoc(doc(clients[caller].firestore, 'attendeeLists', gatheringId)),
      ).rejects.toMatchObject({code: 'permission-denied'});
    },
  );
});

describe('authorization', () => {
  const input = {gatheringId: 'any', memberId: 'any', reply: 'going'};
  const staffContracts = [
    checkInMemberContract,
    undoCheckInContract,
    listAttendeesContract,
    removeAttendeeContract,
  ];

  describe.each([
    replyToGatheringContract,
    acceptOfferContract,
    ...staffContracts,
  ])('$name', contract => {
    it.each([
      ['signedOut', 'sessionExpired'],
      ['suspendedStaff', 'accountSuspended'],
    ])('refuses %s with %s', async (caller, code) => {
      await expect(
        callFunction(clients[caller], contract, input),
      ).rejects.toMatchObject({code});
    });
  });

  it.each(staffContracts)('$name refuses the member role', async contract => {
    await expect(
      callFunction(clients.member, contract, input),
    ).rejects.toMatchObject({code: 'staffOnly'});
  });
});
