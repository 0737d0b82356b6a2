// This module also runs in Android's headless task, where React and the session do not exist.
import type {Gateways} from '../../gateways/Gateways';
import {gatheringSource} from '../../models/gathering';
import {EVENT_CATEGORIES, type PushMessage} from '../../models/notification';
import {createRsvpSource} from '../../models/rsvp';
import {logBackgroundFailure} from '../connectivity';
import {fetchDocuments} from '../documentService';
import {setFirestoreOnline, type FirebaseClient} from '../firebaseClient';
import {prepareInstallation} from '../installationService';
import {readLockSetting} from '../lockSettingService';
import {openMemberStorage} from '../storage/databases';
import type {MemberStorage} from '../storage/MemberStorage';
import {readStoredMember} from '../storedMemberService';
import {RecordRepository} from '../sync/RecordRepository';
import {buildEventNotification} from './notificationContent';
import {buildSchedule} from './notificationSchedule';

interface DeliveryDependencies {
  firebase: FirebaseClient;
  gateways: Gateways;
}

async function displayMessage(
  {notifications, secureStorage}: Gateways,
  {memberId, event, expiresAt}: PushMessage,
): Promise<void> {
  const member = await readStoredMember(secureStorage);
  // The member may have turned the category off since the server wrote the message.
  if (
    member?.id === memberId &&
    member.notifyPrefs[EVENT_CATEGORIES[event.type]] &&
    expiresAt > Date.now() &&
    (await notifications.getPermission()) === 'granted'
  ) {
    const lockSetting = await readLockSetting(
      await openMemberStorage(memberId),
    );
    await notifications.displayNotification(
      buildEventNotification(event, {isRedacted: lockSetting.isEnabled}),
    );
  }
}

async function refreshSchedule(
  {firebase: {firestore}, gateways}: DeliveryDependencies,
  memberId: string,
  storage: MemberStorage,
): Promise<void> {
  const [gatherings, rsvps, records, lockSetting] = await Promise.all([
    fetchDocuments(firestore, gatheringSource),
    fetchDocuments(firestore, createRsvpSource(memberId)),
    RecordRepository.open(storage),
    readLockSetting(storage),
  ]);
  // A sign-out during the fetch has cancelled the reminders, and they must not return.
  const member = await readStoredMember(gateways.secureStorage);
  if (member?.id !== memberId) {
    return;
  }
  const sources = {
    notifyPrefs: member.notifyPrefs,
    boxes: records.listRecords('boxes'),
    ledgerEntries: records.listRecords('ledger'),
    gatherings,
    rsvps,
  };
  await gateways.notifications.replaceSchedule(
    buildSchedule(sources, {isRedacted: lockSetting.isEnabled}),
  );
}

async function runBackgroundFetch(
  dependencies: DeliveryDependencies,
): Promise<void> {
  const {notifications, push, secureStorage} = dependencies.gateways;
  if ((await notifications.getPermission()) !== 'granted') {
    return;
  }
  const member = await readStoredMember(secureStorage);
  if (!member) {
    return;
  }
  // If Android destroyed the activity while offline, no listener has enabled the network since.
  await setFirestoreOnline(dependencies.firebase, true);
  const storage = await openMemberStorage(member.id);
  const messageCount = await push.fetchMessages({
    memberId: member.id,
    installationId: await prepareInstallation(secureStorage),
    storage,
  });
  // An offer, a move and a cancellation each change the reminders.
  if (messageCount > 0) {
    await refreshSchedule(dependencies, member.id, storage);
  }
}

/** Displays push messages, and fetches them when the system wakes the app. Call it once, at startup. */
export function startNotificationDelivery(
  dependencies: DeliveryDependencies,
): void {
  const {gateways} = dependencies;
  gateways.push.onMessage(message => displayMessage(gateways, message));
  gateways.backgroundFetch.registerTask(() =>
    runBackgroundFetch(dependencies).catch(error =>
      logBackgroundFailure('runBackgroundFetch', error),
    ),
  );
}
