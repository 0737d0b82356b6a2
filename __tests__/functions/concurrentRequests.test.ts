// The emulator gives each request its own process. These tests run the handlers in one, as production does.
import {range} from 'es-toolkit/math';
import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {updateServerMember} from '../../dev/backend/serverData';
import {
  readServerRsvp,
  readServerRsvps,
} from '../../dev/backend/serverGatherings';
import {buildAttendees} from '../../dev/testing/gatheringBuilders';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../../dev/testing/testGatherings';
import {createTestMember} from '../../dev/testing/testMembers';
import {firestore as functionsFirestore} from '../../functions/src/adminApp';
import {createDeskThread} from '../../functions/src/desk/createDeskThread';
import {commitRsvpEvent} from '../../functions/src/gatherings/commitRsvpEvent';
import {releaseSeatsOnSuspension} from '../../functions/src/gatherings/triggers';
import {generateId} from '../../src/services/ids';

function runBeforeNextCommit(operation) {
  const batch = functionsFirestore.batch();
  jest.spyOn(batch, 'commit').mockImplementationOnce(async () => {
    await operation();
    return batch.commit();
  });
  jest.spyOn(functionsFirestore, 'batch').mockReturnValueOnce(batch);
}

afterEach(() => jest.restoreAllMocks());
afterEach(deleteTestGatherings);
afterAll(() => functionsFirestore.terminate());

describe('a reply in progress', () => {
  it.each([
    ['accountSuspended', member => member.update({status: 'suspended'})],
    ['accountDeleted', member => member.update({status: 'deleted'})],
    ['notMember', member => member.delete()],
  ])('writes nothing once it fails with %s', async (errorCode, editMember) => {
    const {id: memberId} = await createTestMember();
    const {id} = await createTestGathering();
    runBeforeNextCommit(() =>
      editMember(adminFirestore.doc(`members/${memberId}`)),
    );

    const result = await commitRsvpEvent(id, {type: 'join', memberId});

    expect(result).toEqual({attendees: [], errorCode});
    expect(await readServerRsvps(id)).toEqual([]);
  });

  it("leaves the member document's updateTime unchanged", async () => {
    const member = adminFirestore.doc(
      `members/${(await createTestMember()).id}`,
    );
    const {updateTime} = await member.get();
    const {id} = await createTestGathering();

    await commitRsvpEvent(id, {type: 'join', memberId: member.id});

    expect((await member.get()).updateTime).toEqual(updateTime);
  });
});

describe('events that arrive during a commit', () => {
  it('share the next commit and keep their order', async () => {
    const members = await Promise.all(range(4).map(() => createTestMember()));
    const {id} = await createTestGathering({capacity: 2});
    const batchSpy = jest.spyOn(functionsFirestore, 'batch');

    const results = await Promise.all(
      members.map(member =>
        commitRsvpEvent(id, {type: 'join', memberId: member.id}),
      ),
    );

    expect(batchSpy).toHaveBeenCalledTimes(2);
    expect(results.map(result => result.attendees.at(-1).state)).toEqual([
      'going',
      'going',
      'waitlisted',
      'waitlisted',
    ]);
  });

  it('give a freed seat to a new reply without an offer', async () => {
    const {id: memberId} = await createTestMember();
    const {id} = await createTestGathering(
      {capacity: 1},
      buildAttendees({first: 'going'}),
    );

    await Promise.all([
      commitRsvpEvent(id, {type: 'reallocate'}),
      commitRsvpEvent(id, {type: 'join', memberId}),
      commitRsvpEvent(id, {type: 'remove', memberId: 'first'}),
    ]);

    expect((await readServerRsvp(id, memberId)).state).toBe('going');
  });
});

describe('releaseSeatsOnSuspension', () => {
  it('keeps the seat of a member who was reinstated before it ran', async () => {
    const {id: memberId} = await createTestMember();
    const {id} = await createTestGathering(
      {},
      buildAttendees({[memberId]: 'going'}),
    );

    await releaseSeatsOnSuspension.run({
      params: {memberId},
      data: {before: {get: () => 'active'}, after: {get: () => 'suspended'}},
    });

    expect((await readServerRsvp(id, memberId)).state).toBe('going');
  });
});

describe('createDeskThread', () => {
  it('refuses a member who is deleted after the authorization', async () => {
    const {id: uid} = await createTestMember();
    jest
      .spyOn(functionsFirestore, 'runTransaction')
      .mockImplementationOnce(async operation => {
        await updateServerMember(uid, {status: 'deleted'});
        return functionsFirestore.runTransaction(operation);
      });
    const data = {
      threadId: generateId(),
      subject: 'A locker',
      category: 'request',
      text: 'Is one free?',
    };

    await expect(
      createDeskThread.run({auth: {uid}, data}),
    ).rejects.toMatchObject({details: {code: 'accountDeleted'}});
  });
});
