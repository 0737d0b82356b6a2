import * as z from 'zod';
import type {FirebaseClient} from '../services/firebaseClient';
import {updateMemberPreferences} from '../services/memberService';
import {logBackgroundFailure} from '../services/connectivity';
import {
  fetchAllMessages,
  watchMessageChanges,
} from '../services/notifications/pushMessageService';
import {createSerialQueue} from '../services/serialQueue';
import type {PushGateway, PushListener, PushRecipient} from './PushGateway';

// The cursor lists the fetched ids, because documents can commit out of createdAt order.
// Sign-out removes it, so its presence means that the installation is registered.
const CURSOR_KEY = 'cursor/notifications';
// After a long time offline, only the newest messages are delivered.
const MAX_MESSAGES_PER_FETCH = 20;

/** Push without a vendor: the app reads the member's `notifications` documents itself. */
export function createFirestorePushGateway({
  firestore,
}: FirebaseClient): PushGateway {
  // A live update and a background fetch can overlap, and must not read the same cursor.
  const runExclusively = createSerialQueue();
  let listener: PushListener | undefined;

  async function ensureRegistered({
    memberId,
    installationId,
    storage,
  }: PushRecipient): Promise<string[]> {
    const storedCursor = await storage.readValue(
      CURSOR_KEY,
      z.array(z.string()),
    );
    if (storedCursor) {
      return storedCursor;
    }
    const messages = await fetchAllMessages(firestore, memberId);
    const cursor = messages.map(message => message.id);
    await updateMemberPreferences(
      {firestore, memberId},
      {pushToken: installationId},
    );
    await storage.writeValue(CURSOR_KEY, cursor);
    return cursor;
  }

  function fetchMessages(recipient: PushRecipient): Promise<number> {
    return runExclusively(async () => {
      const fetchedIds = new Set(await ensureRegistered(recipient));
      const allMessages = await fetchAllMessages(firestore, recipient.memberId);
      const messages = allMessages
        .filter(message => !fetchedIds.has(message.id))
        .slice(-MAX_MESSAGES_PER_FETCH);
      // Writing first prevents a repeat after a crash, and rejects after a sign-out.
      await recipient.storage.writeValue(
        CURSOR_KEY,
        allMessages.map(message => message.id),
      );
      for (const message of messages) {
        await listener?.(message).catch(error =>
          logBackgroundFailure('onMessage', error),
        );
      }
      return messages.length;
    });
  }

  return {
    fetchMessages,
    async register(recipient) {
      await runExclusively(() => ensureRegistered(recipient));
    },
    async unregister({memberId}) {
      await runExclusively(() =>
        updateMemberPreferences({firestore, memberId}, {pushToken: null}),
      );
    },
    onMessage(newListener) {
      listener = newListener;
    },
    watchMessages(recipient) {
      return watchMessageChanges(firestore, recipient.memberId, () =>
        fetchMessages(recipient).catch(error =>
          logBackgroundFailure('fetchMessages', error),
        ),
      );
    },
  };
}
