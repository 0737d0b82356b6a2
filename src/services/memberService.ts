import {doc, onSnapshot, runTransaction} from 'firebase/firestore';
import {
  applyPreferenceChanges,
  type MemberPreferences,
  type PreferenceChanges,
} from '../domain/memberPreferences';
import {AppError} from '../models/appError';
import {memberSchema, type Member} from '../models/member';
import {assertOnline} from './connectivity';
import type {FirebaseClient} from './firebaseClient';
import {logWarning} from './logger';
import type {MemberClient} from './memberClient';
import {waitForResponse} from './request';

export interface MemberObserver {
  onChange: (member: Member) => void;
  onSuspended: () => void;
  onDeleted: () => void;
  /** Not proof of an account deletion: staff may have removed the document by mistake. */
  onMissing: () => void;
}

export function watchMember(
  {firestore}: FirebaseClient,
  memberId: string,
  observer: MemberObserver,
): () => void {
  function handleFields(fields: Record<string, unknown> | undefined): void {
    if (!fields) {
      observer.onMissing();
      return;
    }
    if (fields.status === 'deleted') {
      observer.onDeleted();
      return;
    }
    if (fields.status !== 'active') {
      observer.onSuspended();
      return;
    }
    const {data, error} = memberSchema.safeParse({...fields, id: memberId});
    if (error) {
      logWarning(`Ignored invalid document members/${memberId}`, error);
      return;
    }
    observer.onChange(data);
  }

  return onSnapshot(
    doc(firestore, 'members', memberId),
    {includeMetadataChanges: true},
    snapshot => {
      // Offline, Firestore reports every uncached document as missing.
      if (!snapshot.metadata.fromCache) {
        handleFields(snapshot.data());
      }
    },
    error => logWarning(`Listener on members/${memberId} failed`, error),
  );
}

/** Returns the stored preferences. Offline it rejects with `connectionNeeded` and queues nothing. */
export async function updateMemberPreferences(
  {firestore, memberId}: Pick<MemberClient, 'firestore' | 'memberId'>,
  changes: PreferenceChanges,
  timeoutMs?: number,
): Promise<MemberPreferences> {
  assertOnline('updateMemberPreferences');
  const reference = doc(firestore, 'members', memberId);
  // The rules require every preference, and a document made in the console may lack some.
  const update = runTransaction(firestore, async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('status') !== 'active') {
      throw new AppError(
        'permissionDenied',
        `members/${memberId} is missing or not active`,
      );
    }
    const member = memberSchema.parse({...snapshot.data(), id: memberId});
    const preferences = applyPreferenceChanges(member, changes);
    transaction.update(reference, preferences);
    return preferences;
  });
  return waitForResponse(update, timeoutMs);
}
