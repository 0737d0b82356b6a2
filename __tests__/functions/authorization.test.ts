import {createTestMember} from '../../dev/testing/testMembers';
import * as deployedFunctions from '../../functions/src';
import {firestore as functionsFirestore} from '../../functions/src/adminApp';
import {generateId} from '../../src/services/ids';

const STAFF_CALLABLES = [
  'checkInMember',
  'listAttendees',
  'removeAttendee',
  'undoCheckIn',
];
const MEMBER_CALLABLES = [
  'acceptOffer',
  'closeDeskThread',
  'createDeskThread',
  'deleteAccount',
  'exportMemberData',
  'getCoffeePairings',
  'replyToGathering',
  'sendDeskMessage',
  'verifyMembership',
];
const CALLABLES = [...STAFF_CALLABLES, ...MEMBER_CALLABLES];

const callers = {signedOut: undefined, nonMember: {id: generateId()}};

function runCallable(name, callerName) {
  const caller = callers[callerName];
  return deployedFunctions[name].run({auth: caller && {uid: caller.id}});
}

beforeAll(async () => {
  [callers.member, callers.suspended, callers.deleted] = await Promise.all([
    createTestMember(),
    createTestMember({role: 'staff', status: 'suspended'}),
    createTestMember({role: 'staff', status: 'deleted'}),
  ]);
});
afterAll(() => functionsFirestore.terminate());

describe('callable authorization', () => {
  it('is tested for every function that accepts HTTP requests', () => {
    const names = Object.keys(deployedFunctions).filter(name => {
      const {callableTrigger, httpsTrigger} =
        deployedFunctions[name].__endpoint;
      return callableTrigger ?? httpsTrigger;
    });

    expect(new Set(names)).toEqual(new Set(CALLABLES));
  });

  describe.each(CALLABLES)('%s', name => {
    it.each([
      ['signedOut', 'sessionExpired'],
      ['nonMember', 'notMember'],
      ['suspended', 'accountSuspended'],
    ])('refuses %s with %s', async (callerName, code) => {
      await expect(runCallable(name, callerName)).rejects.toMatchObject({
        details: {code},
      });
    });
  });

  it.each(CALLABLES.filter(name => name !== 'deleteAccount'))(
    '%s refuses a deleted member',
    async name => {
      await expect(runCallable(name, 'deleted')).rejects.toMatchObject({
        details: {code: 'accountDeleted'},
      });
    },
  );

  it.each(STAFF_CALLABLES)('%s refuses the member role', async name => {
    await expect(runCallable(name, 'member')).rejects.toMatchObject({
      details: {code: 'staffOnly'},
    });
  });
});
