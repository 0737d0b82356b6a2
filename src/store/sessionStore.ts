import {createStore, type StoreApi} from 'zustand/vanilla';
import {buildLoginEmail} from '../domain/username';
import type {Member} from '../models/member';
import {signInMember, signOutUser, watchUserId} from '../services/authService';
import {prepareInstallation} from '../services/installationService';
import {logWarning} from '../services/logger';
import {watchMember} from '../services/memberService';
import {
  readStoredMember,
  removeStoredMember,
  writeStoredMember,
} from '../services/storedMemberService';
import type {AppDependencies} from './appDependencies';
import {
  openMemberSession,
  removeSessionData,
  stopMemberSession,
  type MemberSession,
  type SignOutReason,
} from './memberSession';

export type SessionPhase =
  | {status: 'loading'}
  | {status: 'failed'; error: unknown}
  | {status: 'signedOut'; reason: SignOutReason | null}
  | {status: 'signedIn'; session: MemberSession};

export interface SessionState {
  phase: SessionPhase;
  /** Opens the stored session, if any, without using the network. */
  restoreSession: () => Promise<void>;
  /** Stops listeners and timers without signing out. */
  stopSession: () => void;
  signIn: (username: string, password: string) => Promise<void>;
  signOut: (reason: SignOutReason) => Promise<void>;
}

export function createSessionStore(
  dependencies: AppDependencies,
): StoreApi<SessionState> {
  const {config, firebase} = dependencies;
  const {secureStorage} = dependencies.gateways;
  let subscriptions: (() => void)[] = [];

  const store = createStore<SessionState>(() => ({
    phase: {status: 'loading'},
    restoreSession,
    stopSession,
    signIn,
    signOut,
  }));

  async function startSession(member: Member): Promise<void> {
    const session = await openMemberSession(dependencies, member, signOut);
    store.setState({phase: {status: 'signedIn', session}});
    subscriptions = [
      watchUserId(firebase, userId => {
        if (userId !== member.id) {
          signOut('sessionExpired');
        }
      }),
      watchMember(firebase, member.id, {
        onSuspended: () => signOut('accountSuspended'),
        onDeleted: () => signOut('accountDeleted'),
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
    const {phase} = store.getState();
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
    if (phase.status === 'signedIn') {
      stopMemberSession(phase.session);
    }
  }

  async function restoreSession(): Promise<void> {
    store.setState({phase: {status: 'loading'}});
    try {
      await prepareInstallation(secureStorage);
      const member = await readStoredMember(secureStorage);
      if (member) {
        await startSession(member);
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

  async function signIn(username: string, password: string): Promise<void> {
    const member = await signInMember(
      firebase,
      buildLoginEmail(username, config.loginEmailDomain),
      password,
    );
    await writeStoredMember(secureStorage, member);
    await startSession(member);
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    const {phase} = store.getState();
    if (phase.status !== 'signedIn') {
      return;
    }
    stopSession();
    store.setState({phase: {status: 'loading'}});
    const steps = [
      removeStoredMember(secureStorage),
      removeSessionData(phase.session, reason),
      signOutUser(firebase),
    ];
    // One failed step must not leave the member signed in.
    await Promise.all(
      steps.map(step =>
        step.catch(error => logWarning('A sign-out step failed', error)),
      ),
    );
    store.setState({phase: {status: 'signedOut', reason}});
  }

  return store;
}
