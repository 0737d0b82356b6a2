import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {
  applyPreferenceChanges,
  type MemberPreferences,
  type PreferenceChanges,
} from '../../domain/memberPreferences';
import {updateMemberPreferences} from '../../services/memberService';
import {showErrorToast} from '../app/toasts';
import {useMember, useMemberSession} from './useSession';

interface PreferenceControls {
  /** The stored preferences with the changes that are still being saved. */
  preferences: MemberPreferences;
  /** Saves run in order. A failed one is reverted and reported in a toast. */
  updatePreferences: (changes: PreferenceChanges) => void;
}

export function useMemberPreferences(): PreferenceControls {
  const session = useMemberSession();
  const member = useMember();
  const [pendingChanges, setPendingChanges] = useState<PreferenceChanges[]>([]);
  const {mutate} = useMutation({
    scope: {id: 'memberPreferences'},
    mutationFn: (changes: PreferenceChanges) =>
      updateMemberPreferences(session, changes),
    onSuccess: preferences => session.memberStore.setState(preferences),
    onError: error => showErrorToast(error),
    onSettled: () => setPendingChanges(queue => queue.slice(1)),
  });

  return {
    preferences: pendingChanges.reduce<MemberPreferences>(
      applyPreferenceChanges,
      member,
    ),
    updatePreferences(changes) {
      setPendingChanges(queue => [...queue, changes]);
      mutate(changes);
    },
  };
}
