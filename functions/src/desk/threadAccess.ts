import type {Transaction} from 'firebase-admin/firestore';
import {DESK_OPEN_THREAD_MAX_COUNT} from '../../../src/constants/limits';
import {AppError} from '../../../src/models/appError';
import {
  deskThreadSchema,
  type DeskThread,
} from '../../../src/models/deskThread';
import type {Member} from '../../../src/models/member';
import {firestore} from '../adminApp';

export const threadCollection = firestore.collection('deskThreads');

/** Another member's thread gives the same error as a missing one. */
export async function readAccessibleThread(
  transaction: Transaction,
  threadId: string,
  caller: Member,
): Promise<DeskThread> {
  const fields = (await transaction.get(threadCollection.doc(threadId))).data();
  if (!fields || (fields.memberId !== caller.id && caller.role !== 'staff')) {
    throw new AppError(
      'deskThreadNotFound',
      `The caller has no thread with threadId "${threadId}"`,
    );
  }
  return deskThreadSchema.parse({...fields, id: threadId});
}

export async function assertCanOpenThread(
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  const openThreads = await transaction.get(
    threadCollection
      .where('memberId', '==', memberId)
      .where('status', '==', 'open')
      .select(),
  );
  if (openThreads.size >= DESK_OPEN_THREAD_MAX_COUNT) {
    throw new AppError(
      'deskOpenThreadLimit',
      `The open thread count must be below ${DESK_OPEN_THREAD_MAX_COUNT}, got ${openThreads.size}`,
    );
  }
}
