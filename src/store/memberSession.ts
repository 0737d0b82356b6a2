import {QueryClient} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {hasErrorCode} from '../models/appError';
import type {Member} from '../models/member';
import {callFunction} from '../services/callableService';
import {assertOnline} from '../services/connectivity';
import {
  prepareInstallation,
  registerLocalMember,
} from '../services/installationService';
import type {MemberClient} from '../services/memberClient';
import {MEMBERSHIP_ERROR_CODES} from '../services/signInService';
import {openMemberStorage} from '../services/storage/databases';
import {createFirestoreRecordServer} from '../services/sync/firestoreRecordServer';
import {RecordRepository} from '../services/sync/RecordRepository';
import type {AppDependencies} from './appDependencies';
import {openLockStore, type LockStore} from './lockStore';
import {createRecordStore, type RecordState} from './recordStore';
import {createSyncStore, type SyncStatus} from './syncStore';

const CONTENT_STALE_TIME_MS = 60_000;
const ACCESS_ERROR_CODES = [
  ...MEMBERSHIP_ERROR_CODES,
  'sessionExpired',
] as const;

export type SignOutReason =
  'requested' | 'ageDeclined' | (typeof ACCESS_ERROR_CODES)[number];

/** The state that exists from one member's sign-in to their sign-out. */
export interface MemberSession extends MemberClient {
  memberStore: StoreApi<Member>;
  recordStore: StoreApi<RecordState>;
  syncStore: StoreApi<SyncStatus>;
  lockStore: LockStore;
  queryClient: QueryClient;
  /** False once this session has been signed out. */
  isCurrent: () => boolean;
  /** Ends this session only, so that a late response cannot sign out the next member. */
  signOut: (reason: SignOutReason) => Promise<void>;
}

interface SessionOptions {
  /** True if the session is opened at launch, without authentication. */
  isRestored: boolean;
  getCurrentSession: () => MemberSession | null;
  signOut: (reason: SignOutReason) => Promise<void>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: CONTENT_STALE_TIME_MS,
        gcTime: Infinity,
        retry: false,
      },
      // The default network mode would queue an offline mutation and replay it later.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

export async function openMemberSession(
  {firebase, gateways}: AppDependencies,
  member: Member,
  {isRestored, getCurrentSession, signOut}: SessionOptions,
): Promise<MemberSession> {
  const installationId = await prepareInstallation(gateways.secureStorage);
  await registerLocalMember(member.id);
  const storage = await openMemberStorage(member.id);
  const records = await RecordRepository.open(storage);
  const session: MemberSession = {
    memberId: member.id,
    installationId,
    firestore: firebase.firestore,
    storage,
    records,
    memberStore: createStore(() => member),
    recordStore: createRecordStore(records),
    syncStore: createSyncStore(
      records,
      createFirestoreRecordServer(firebase.firestoreLite, member.id),
      await records.readLastSyncedAt(),
    ),
    lockStore: await openLockStore(storage, isRestored),
    queryClient: createQueryClient(),
    isCurrent: () => getCurrentSession() === session,
    async signOut(reason) {
      if (session.isCurrent()) {
        await signOut(reason);
      }
    },
    async callFunction(contract, input, timeoutMs) {
      assertOnline(contract.name);
      try {
        return await callFunction(firebase, contract, input, timeoutMs);
      } catch (error) {
        const reason = ACCESS_ERROR_CODES.find(code =>
          hasErrorCode(error, code),
        );
        if (reason) {
          await session.signOut(reason);
        }
        throw error;
      }
    },
  };
  return session;
}

/** Stops all activity of `session` and leaves its stored data unchanged. */
export function stopMemberSession(session: MemberSession): void {
  session.syncStore.getState().stopSync();
  session.storage.close();
  session.queryClient.clear();
}
