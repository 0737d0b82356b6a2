import {updateServerMember} from '../../dev/backend/serverData';
import {
  buildPrefsWithout,
  buildPushMessage,
} from '../../dev/testing/notificationBuilders';
import {createTestMember} from '../../dev/testing/testMembers';
import {firestore} from '../../functions/src/adminApp';
import {notifyMember} from '../../functions/src/notifications/writeNotifications';
import {readNotifications} from './notificationQueries';

const EVENT_TYPES = [
  'gatheringCreated',
  'seatOffered',
  'letterIssued',
  'deskReplied',
];

async function sendEvent(member, type = 'letterIssued') {
  const {event, expiresAt} = buildPushMessage({
    event: {type, title: member.id},
  });
  await notifyMember(member.id, {eventId: type, event, expiresAt});
  return readNotifications(member.id, event);
}

afterAll(() => firestore.terminate());

describe('notifyMember', () => {
  it.each([
    ['gatherings', [0, 1, 1, 1]],
    ['waitlist', [1, 0, 1, 1]],
    ['letters', [1, 1, 0, 1]],
    ['desk', [1, 1, 1, 0]],
  ])(
    'the %s toggle stops only its own notification',
    async (category, expectedCounts) => {
      const member = await createTestMember({
        notifyPrefs: buildPrefsWithout(category),
      });

      const results = await Promise.all(
        EVENT_TYPES.map(type => sendEvent(member, type)),
      );

      expect(results.map(({length}) => length)).toEqual(expectedCounts);
    },
  );

  it.each(['suspended', 'deleted'])('skips a %s member', async status => {
    expect(await sendEvent(await createTestMember({status}))).toEqual([]);
  });

  it('leaves no document for a member who is deleted during the write', async () => {
    const member = await createTestMember();
    jest.spyOn(firestore, 'getAll').mockImplementationOnce(async reference => {
      const activeMember = await reference.get();
      await updateServerMember(member.id, {status: 'deleted'});
      return [activeMember];
    });

    expect(await sendEvent(member)).toEqual([]);
  });

  it('leaves the document unchanged on a retry', async () => {
    const member = await createTestMember();
    const [notification] = await sendEvent(member);

    expect(await sendEvent(member)).toEqual([notification]);
  });
});
