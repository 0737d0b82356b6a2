import type {Gateways} from '../gateways/Gateways';
import {hasErrorCode} from '../models/appError';
import type {Credentials} from '../models/credentials';
import {
  removeCredentials,
  writeCredentials,
} from '../services/credentialService';
import {logWarning} from '../services/logger';
import {updateMemberPreferences} from '../services/memberService';
import type {MemberSession} from './memberSession';

/** Replaces the saved credentials if the lock is on. After a failure none are saved, and the lock stays on. */
export async function updateSavedCredentials(
  {secureStorage}: Gateways,
  {lockStore, memberId}: MemberSession,
  credentials: Credentials,
): Promise<void> {
  if (!lockStore.getState().setting.isEnabled) {
    return;
  }
  try {
    await writeCredentials(secureStorage, memberId, credentials);
  } catch (error) {
    if (!hasErrorCode(error, 'biometricsCancelled')) {
      logWarning('writeCredentials failed', error);
    }
  }
}

/** After a typed sign-in, saves `credentials` if the lock is on and offers the lock if it is off. */
export async function prepareBiometricSignIn(
  gateways: Gateways,
  session: MemberSession,
  credentials: Credentials,
): Promise<void> {
  if ((await gateways.biometrics.getSensor()).status !== 'available') {
    return;
  }
  if (session.lockStore.getState().setting.isEnabled) {
    await updateSavedCredentials(gateways, session, credentials);
  } else {
    session.lockStore.setState({offerCredentials: credentials});
  }
}

export async function enableBiometrics(
  gateways: Gateways,
  session: MemberSession,
  credentials: Credentials,
): Promise<void> {
  const {lockStore} = session;
  await gateways.biometrics.authenticate();
  await lockStore.getState().setLockEnabled(true);
  await updateSavedCredentials(gateways, session, credentials);
  lockStore.setState({offerCredentials: null});
}

export async function disableBiometrics(
  {secureStorage}: Gateways,
  {lockStore}: MemberSession,
): Promise<void> {
  lockStore.setState({offerCredentials: null});
  await removeCredentials(secureStorage);
  await lockStore.getState().setLockEnabled(false);
}

export async function uploadLockSetting(session: MemberSession): Promise<void> {
  const {setting, markSettingUploaded} = session.lockStore.getState();
  await updateMemberPreferences(session, {biometricLock: setting.isEnabled});
  await markSettingUploaded(setting);
}
