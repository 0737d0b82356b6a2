import {doc, onSnapshot} from 'firebase/firestore';
import {memberSchema, type Member} from '../models/member';
import type {FirebaseClient} from './firebaseClient';
import {logWarning} from './logger';

export interface MemberObserver {
  onChange: (member: Member) => void;
  onSuspended: () => void;
  onDeleted: () => void;
}

export function watchMember(
  {firestore}: FirebaseClient,
  memberId: string,
  observer: MemberObserver,
): () => void {
  function handleFields(fields: Record<string, unknown> | undefined): void {
    if (!fields || fields.status === 'deleted') {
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
