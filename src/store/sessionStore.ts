import {createStore, type StoreApi} from 'zustand/vanilla';
import {buildLoginEmail} from '../domain/username';
import type {Member} from '../models/member';
import {eraseDeletedLocalMembers} from '../services/accountDeletionService';
import {signOutUser, watchUser} from '../services/authService';
import {prepareInstallation} from '../services/installationService';
import {logWarning} from '../services/logger';
import {watchMember} from '../services/memberService';
import {writeRefreshToken} from '../services/refreshTokenService';
import {
  signInWithCredentials,
  signInWithSavedCredentials,
} from '../services/signInService';
import {
  readStoredMember,
  writeStoredMember,
} from '../services/storedMemberService';
import type {AppDependencies} from './appDependencies';
import {prepareBiometricSignIn} from './biometricSettings';
import {
  openMemberSession,
  stopMemberSession,
  type MemberSession,
  type SignOutReason,
} from './memberSession';
import {removeSessionData} from './sessionCleanup';

export type SessionPhase =
  | {status: 'loading'}
  | {status: 'failed'; error: unknown}
  | {status: 'signedOut'; reason: SignOutReason | null; memberId?: string}
  | {status: 'signedIn'; session: MemberSession};

export interface SessionState {
  phase: SessionPhase;
  /** Opens the stored session, if any, without using the network. */
  restoreSession: () => Promise<void>;
  /** Stops listeners and timers without signing out. */
  stopSession: () => void;
  signIn: (username: string, password: string) => Promise<void>;
  signInWithBiometrics: () => Promise<void>;
  signOut: (reason: SignOutReason) => Promise<void>;
  /** Erases what signed-out members left on this phone, if their accounts have been deleted. */
  eraseDeletedAccounts: () => Promise<void>;
}

export function createSessionStore(
  dependencies: AppDependencies,
): StoreApi<SessionState> {
  const {config, firebase, gateways} = dependencies;
  const {secureStorage} = gateways;
  let subscriptions: (() => void)[] = [];

  const store = createStore<SessionState>(() => ({
    phase: {status: 'loading'},
    restoreSession,
    stopSession,
    signIn,
    signInWithBiometrics,
    signOut,
    eraseDeletedAccounts,
  }));

  function getCurrentSession(): MemberSession | null {
    const {phase} = store.getState();
    return phase.status === 'signedIn' ? phase.session : null;
  }

  function startSession(session: MemberSession): void {
    store.setState({phase: {status: 'signedIn', session}});
    subscriptions = [
      watchUser(firebase, user => {
        if (user?.uid !== session.memberId) {
          session.signOut('sessionExpired');
          return;
        }
        writeRefreshToken(secureStorage, user.uid, user.refreshToken).catch(
          error => logWarning('writeRefreshToken failed', error),
        );
      }),
      watchMember(firebase, session.memberId, {
        onSuspended: () => session.signOut('accountSuspended'),
        onDeleted: () => session.signOut('accountDeleted'),
        onMissing: () => session.signOut('notMember'),
        onChange: updatedMember => {
          session.memberStore.setState(updatedMember);
          writeStoredMember(secureStorage, updatedMember).catch(error =>
            logWarning('writeStoredMember failed', error),
          );
        },
      }),
    ];
  }

  function stopSession(): void {
    const session = getCurrentSession();
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
    if (session) {
      stopMemberSession(session);
    }
  }

  async function restoreSession(): Promise<void> {
    store.setState({phase: {status: 'loading'}});
    // A terminated process can leave an export in the cache directory.
    gateways.share.removeTemporaryFiles();
    try {
      await prepareInstallation(secureStorage);
      const member = await readStoredMember(secureStorage);
      if (member) {
        startSession(
          await openMemberSession(dependencies, member, {
            isRestored: true,
            getCurrentSession,
            signOut,
          }),
        );
        return;
      }
      // Auth may hold a user from an earlier installation or an interrupted sign-in.
      signOutUser(firebase).catch(error =>
        logWarning('signOutUser failed', error),
      );
      store.setState({phase: {status: 'signedOut', reason: null}});
    } catch (error) {
      logWarning('restoreSession failed', error);
      store.setState({phase: {status: 'failed', error}});
    }
  }

  async function openNewSession(member: Member): Promise<MemberSession> {
    const session = await openMemberSession(dependencies, member, {
      isRestored: false,
      getCurrentSession,
      signOut,
    });
    // Written last, so that the next launch does not restore a sign-in that failed.
    await writeStoredMember(secureStorage, member);
    return session;
  }

  async function signIn(username: string, password: string): Promise<void> {
    const credentials = {
      email: buildLoginEmail(username, config.loginEmailDomain),
      password,
    };
    const session = await openNewSession(
      await signInWithCredentials(firebase, secureStorage, credentials),
    );
    await prepareBiometricSignIn(gateways, session, credentials);
    startSession(session);
  }

  async function signInWithBiometrics(): Promise<void> {
    const member = await signInWithSavedCredentials(firebase, secureStorage);
    startSession(await openNewSession(member));
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    const session = getCurrentSession();
    if (!session) {
      return;
    }
    stopSession();
    store.setState({phase: {status: 'loading'}});
    await removeSessionData(dependencies, session, reason);
    store.setState({
      phase: {status: 'signedOut', reason, memberId: session.memberId},
    });
  }

  async function eraseDeletedAccounts(): Promise<void> {
    const erasedIds = await eraseDeletedLocalMembers(
      config,
      secureStorage,
      getCurrentSession()?.memberId ?? null,
    );
    const {phase} = store.getState();
    if (
      phase.status === 'signedOut' &&
      erasedIds.some(id => id === phase.memberId)
    ) {
      store.setState({phase: {status: 'signedOut', reason: 'accountDeleted'}});
    }
  }

  return store;
}
