import type {Member, NotifyPrefs} from '../models/member';

/** The only fields of the member document that its owner can write. */
export type MemberPreferences = Pick<
  Member,
  'biometricLock' | 'notifyPrefs' | 'pushToken'
>;

export interface PreferenceChanges {
  biometricLock?: boolean;
  notifyPrefs?: Partial<NotifyPrefs>;
  pushToken?: string | null;
}

export function applyPreferenceChanges(
  {biometricLock, notifyPrefs, pushToken}: MemberPreferences,
  changes: PreferenceChanges,
): MemberPreferences {
  return {
    biometricLock,
    pushToken,
    ...changes,
    notifyPrefs: {...notifyPrefs, ...changes.notifyPrefs},
  };
}
