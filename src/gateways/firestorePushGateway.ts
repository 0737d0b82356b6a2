import {timestampSchema} from '../models/fields';
import type {FirebaseClient} from '../services/firebaseClient';
import {updateMemberPreferences} from '../services/memberService';
import {logBackgroundFailure} from '../services/connectivity';
import {
  fetchMessagesAfter,
  INITIAL_CURSOR,
  watchNewestMessage,
  type MessageCursor,
} from '../services/notifications/pushMessageService';
import {createSerialQueue} from '../services/serialQueue';
import type {PushGateway, PushListener, PushRecipient} from './PushGateway';

// Sign-out removes the cursor, so its presence means that the installation is registered.
const CURSOR_KEY = 'cursor/notifications';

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
  }: PushRecipient): Promise<MessageCursor> {
    const storedCursor = await storage.readValue(CURSOR_KEY, timestampSchema);
    if (storedCursor) {
      return storedCursor;
    }
    const {nextCursor} = await fetchMessagesAfter(
      firestore,
      memberId,
      INITIAL_CURSOR,
    );
    await updateMemberPreferences(
      {firestore, memberId},
      {pushToken: installationId},
    );
    await storage.writeValue(CURSOR_KEY, nextCursor);
    return nextCursor;
  }

  function fetchMessages(recipient: PushRecipient): Promise<number> {
    return runExclusively(async () => {
      const {messages, nextCursor} = await fetchMessagesAfter(
        firestore,
        recipient.memberId,
        await ensureRegistered(recipient),
      );
      // Writing first prevents a repeat after a crash, and rejects after a sign-out.
      await recipient.storage.writeValue(CURSOR_KEY, nextCursor);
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
      return watchNewestMessage(firestore, recipient.memberId, () =>
        fetchMessages(recipient).catch(error =>
          logBackgroundFailure('fetchMessages', error),
        ),
      );
    },
  };
}
