import {FieldValue} from 'firebase-admin/firestore';
import type {PushMessage} from '../../src/models/notification';
import {adminFirestore} from './emulatorAdmin';
import {writeServerDocuments} from './serverData';

/** Writes `message` as a function would. */
export function writeServerMessage(
  message: PushMessage,
  createdAt: Date | FieldValue = FieldValue.serverTimestamp(),
): Promise<void> {
  return writeServerDocuments('notifications', [
    {
      ...message,
      createdAt,
      expiresAt: new Date(message.expiresAt),
    },
  ]);
}

export async function readPushToken(memberId: string): Promise<string | null> {
  const member = await adminFirestore.doc(`members/${memberId}`).get();
  return member.get('pushToken');
}
