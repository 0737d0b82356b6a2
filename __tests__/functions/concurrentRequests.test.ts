// The emulator gives each request its own process. These tests run the handlers in one, as production does.
import {countBy} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {updateServerMember} from '../../dev/backend/serverData';
import {
  readServerRsvp,
  readServerRsvps,
} from '../../dev/backend/serverGatherings';
import {buildAttendees} from '../../dev/testing/gatheringBuilders';
import {
  sendSimultaneousReplies,
  withTemporaryMembers,
} from '../../dev/testing/simultaneousReplies';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../../dev/testing/testGatherings';
import {createTestMember} from '../../dev/testing/testMembers';
import {firestore as functionsFirestore} from '../../functions/src/adminApp';
import {createDeskThread} from '../../functions/src/desk/createDeskThread';
import {commitRsvpEvent} from '../../functions/src/gatherings/commitRsvpEvent';
import {replyToGathering} from '../../functions/src/gatherings/replies';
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

/** Each copy has its own queue, as each server instance does. */
function loadReplyInstance() {
  let instance;
  jest.isolateModules(() => {
    jest.doMock('../../functions/src/adminApp', () => ({
      firestore: functionsFirestore,
    }));
    instance = jest.requireActual(
      '../../functions/src/gatherings/replies',
    ).replyToGathering;
  });
  return instance;
}

afterEach(() => jest.restoreAllMocks());
afterEach(deleteTestGatherings);
afterAll(() => functionsFirestore.terminate());

describe('200 simultaneous replies for 20 seats on 4 instances', () => {
  it('give 20 going and 180 waitlisted', async () => {
    const {id} = await createTestGathering({capacity: 20});
    const instances = range(4).map(loadReplyInstance);

    const responseCounts = await withTemporaryMembers(200, memberIds =>
      sendSimultaneousReplies(instances, memberIds, id),
    );

    const storedCounts = countBy(await readServerRsvps(id), rsvp => rsvp.state);
    expect(responseCounts).toEqual({going: 20, waitlisted: 180});
    expect(storedCounts).toEqual({going: 20, waitlisted: 180});
  });
});

describe('a reply in progress', () => {
  it.each([
    [
      'accountSuspended',
      [{state: 'not_going'}],
      member => member.update({status: 'suspended'}),
    ],
    ['accountDeleted', [], member => member.update({status: 'deleted'})],
    ['notMember', [], member => member.delete()],
  ])(
    'takes no seat if it fails with %s',
    async (code, expectedRsvps, editMember) => {
      const {id: uid} = await createTestMember();
      const {id: gatheringId} = await createTestGathering();
      runBeforeNextCommit(() =>
        editMember(adminFirestore.doc(`members/${uid}`)),
      );

      await expect(
        replyToGathering.run({
          auth: {uid},
          data: {gatheringId, reply: 'going'},
        }),
      ).rejects.toMatchObject({details: {code}});

      const list = await adminFirestore
        .doc(`attendeeLists/${gatheringId}`)
        .get();
      expect(list.get('attendees')).toEqual([]);
      expect(await readServerRsvps(gatheringId)).toMatchObject(expectedRsvps);
    },
  );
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
