import {createFakeGateways} from '../../../dev/fakes/fakeGateways';
import {createMemoryDeviceStorage} from '../../../dev/fakes/fakeState';
import {createFakeBackend} from '../../../dev/jest/fakeBackend';
import {buildMember} from '../../../dev/testing/builders';
import {
  buildAttendees,
  buildGathering,
  buildGatheringDocuments,
} from '../../../dev/testing/gatheringBuilders';
import {
  buildPrefsWithout,
  buildPushMessage,
} from '../../../dev/testing/notificationBuilders';
import {fetchDocuments} from '../documentService';
import {setFirestoreOnline} from '../firebaseClient';
import {prepareInstallation} from '../installationService';
import {writeLockSetting} from '../lockSettingService';
import {openMemberStorage} from '../storage/databases';
import {removeStoredMember, writeStoredMember} from '../storedMemberService';
import {startNotificationDelivery} from './notificationDelivery';

jest.mock('../firebaseClient', () => ({setFirestoreOnline: jest.fn()}));

const member = buildMember();
const startsAt = new Date('2093-01-16T19:30').getTime();
const gathering = buildGathering({id: 'winter', startsAt});
const gatheringFields = {gatheringId: 'winter', title: 'Dinner'};
const EVENTS = {
  gatherings: {type: 'gatheringMoved', ...gatheringFields, startsAt, venue: ''},
  waitlist: {type: 'seatOffered', ...gatheringFields, offerExpiresAt: startsAt},
  letters: {type: 'letterIssued', letterId: 'winter', title: 'Winter letter'},
  desk: {type: 'deskReplied', threadId: 'guest', subject: 'A guest'},
};

let gateways;

beforeEach(async () => {
  createFakeBackend({
    member,
    documents: buildGatheringDocuments(
      gathering,
      buildAttendees({[member.id]: 'going'}),
    ),
  });
  gateways = createFakeGateways(createMemoryDeviceStorage());
  gateways.notifications.setState({permission: 'granted'});
  await prepareInstallation(gateways.secureStorage);
  await writeStoredMember(gateways.secureStorage, member);
  startNotificationDelivery({firebase: {}, gateways});
});

async function deliverInBackground(messageFields) {
  await gateways.push.sendMessage(
    buildPushMessage({memberId: member.id, ...messageFields}),
  );
  await gateways.backgroundFetch.runTask();
  return gateways.notifications.getState();
}

describe('a background fetch', () => {
  it.each([
    [
      'gatherings',
      'A gathering has moved',
      'Dinner · Fri 16 Jan, 19:30',
      'GatheringDetail',
    ],
    [
      'waitlist',
      'A place is yours if you want it',
      'Dinner · Accept by Fri 19:30',
      'GatheringDetail',
    ],
    ['letters', 'A letter from the club', 'Winter letter', 'Letter'],
    ['desk', 'The desk has replied', 'A guest', 'DeskThread'],
  ])(
    'displays a message of category %s',
    async (category, title, body, name) => {
      const {displayed} = await deliverInBackground({event: EVENTS[category]});

      expect(displayed).toMatchObject([
        {category, title, body, target: {name}},
      ]);
    },
  );

  it.each(Object.keys(EVENTS))(
    'skips a message when the %s toggle is off',
    async category => {
      await writeStoredMember(gateways.secureStorage, {
        ...member,
        notifyPrefs: buildPrefsWithout(category),
      });

      const {displayed} = await deliverInBackground({event: EVENTS[category]});

      expect(displayed).toEqual([]);
    },
  );

  it.each([
    ['an expired message', {expiresAt: Date.now() - 1}],
    ["another member's message", {memberId: 'other'}],
  ])('skips %s', async (_name, messageFields) => {
    const {displayed} = await deliverInBackground(messageFields);

    expect(displayed).toEqual([]);
  });

  it('redacts a desk subject while the lock is on', async () => {
    await writeLockSetting(await openMemberStorage(member.id), {
      isEnabled: true,
      isUploaded: true,
    });

    const {displayed} = await deliverInBackground({event: EVENTS.desk});

    expect(displayed).toMatchObject([{body: 'Unlock Anilla for the details.'}]);
  });

  it('reschedules the pass of a moved gathering', async () => {
    gateways.notifications.setState({
      scheduled: [{id: 'passOpening_winter', triggerAt: 1}],
    });

    const {scheduled} = await deliverInBackground({event: EVENTS.gatherings});

    expect(scheduled).toMatchObject([
      {triggerAt: new Date('2093-01-15T19:30').getTime()},
    ]);
  });

  it('schedules nothing for a member who signs out during it', async () => {
    const readDocuments = jest.mocked(fetchDocuments).getMockImplementation();
    jest
      .mocked(fetchDocuments)
      .mockImplementationOnce(async (firestore, source) => {
        await removeStoredMember(gateways.secureStorage);
        return readDocuments(firestore, source);
      });

    const {scheduled} = await deliverInBackground({event: EVENTS.gatherings});

    expect(scheduled).toEqual([]);
  });

  it("enables Firestore's network", async () => {
    jest.mocked(setFirestoreOnline).mockClear();

    await gateways.backgroundFetch.runTask();

    expect(setFirestoreOnline).toHaveBeenCalledWith({}, true);
  });
});
