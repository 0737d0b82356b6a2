import {signOutUser} from '../services/authService';
import {removeCredentials} from '../services/credentialService';
import {eraseLocalMember} from '../services/installationService';
import {logWarning} from '../services/logger';
import {stopNotifications} from '../services/notifications/stopNotifications';
import {removeRefreshToken} from '../services/refreshTokenService';
import {MEMBERSHIP_ERROR_CODES} from '../services/signInService';
import {removeStoredMember} from '../services/storedMemberService';
import type {AppDependencies} from './appDependencies';
import type {MemberSession, SignOutReason} from './memberSession';

// After any other reason, the refresh token stays to check whether the account was deleted.
const TOKEN_REMOVAL_REASONS: SignOutReason[] = [
  'requested',
  'ageDeclined',
  'accountSuspended',
];

/** Unsynced records, drafts and settings stay, unless the account was deleted. Never rejects. */
export async function removeSessionData(
  {firebase, gateways}: AppDependencies,
  session: MemberSession,
  reason: SignOutReason,
): Promise<void> {
  const {secureStorage} = gateways;
  const steps = [
    () => removeStoredMember(secureStorage),
    // Clearing pushToken requires the Auth user.
    () => stopNotifications(gateways, session),
    () => signOutUser(firebase),
    () => session.records.removeSyncedRecords(),
    () => session.storage.removeByPrefix('cache/'),
    () => gateways.share.removeTemporaryFiles(),
  ];
  if (TOKEN_REMOVAL_REASONS.includes(reason)) {
    steps.push(() => removeRefreshToken(secureStorage, session.memberId));
  }
  if (MEMBERSHIP_ERROR_CODES.some(code => code === reason)) {
    steps.push(() => removeCredentials(secureStorage));
  }
  if (reason === 'accountDeleted') {
    steps.push(() => eraseLocalMember(secureStorage, session.memberId));
  }
  for (const runStep of steps) {
    // One failed step must not leave the member signed in.
    await runStep().catch(error => logWarning('A sign-out step failed', error));
  }
}
