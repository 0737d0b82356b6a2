import {readServerRsvp} from '../../dev/backend/serverGatherings';
import {buildSeedPassToken} from '../../dev/seed/passTokens';
import {buildAttendees} from '../../dev/testing/gatheringBuilders';
import {createSignedInClient} from '../../dev/testing/testClients';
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
import {replyToGatheringContract} from '../../src/models/callables/gatherings';
import {callFunction} from '../../src/services/callableService';

const identity = {displayName: 'Amara Osei', seatNumber: '3'};
const clients = {};
let member;

beforeAll(async () => {
  member = await createTestMember(identity);
  clients.member = await createSignedInClient(member);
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
    const suspendedMember = await createTestMember({status: 'suspended'});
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
});
