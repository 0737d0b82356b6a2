import {createStore, type StoreApi} from 'zustand/vanilla';
import {hasErrorCode} from '../models/appError';
import {logWarning} from '../services/logger';
import type {RecordRepository} from '../services/sync/RecordRepository';
import type {RecordServer} from '../services/sync/RecordServer';
import {syncRecords} from '../services/sync/syncRecords';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** The result of the latest run, or null until the session's first run ends. */
  lastResult: 'success' | 'offline' | 'error' | null;
  /** Null until a run has succeeded since sign-in. */
  lastSyncedAt: number | null;
  /** Resolves once a run that started after this call has ended. Never rejects. */
  requestSync: () => Promise<void>;
  stopSync: () => void;
}

/** Schedules sync runs, one at a time: on request, after each local save and after a failure. */
export function createSyncStore(
  repository: RecordRepository,
  server: RecordServer,
  lastSyncedAt: number | null,
): StoreApi<SyncStatus> {
  let activeRuns: Promise<void> | undefined;
  let isRunRequested = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const store = createStore<SyncStatus>(() => ({
    isSyncing: false,
    lastResult: null,
    lastSyncedAt,
    requestSync,
    stopSync,
  }));

  const unsubscribe = repository.subscribe(writtenRecords => {
    if (writtenRecords.some(record => record.syncState === 'pending')) {
      requestSync();
    }
  });

  function handleFailure(error: unknown): void {
    const isOffline = hasErrorCode(error, 'connectionNeeded');
    if (!isOffline) {
      logWarning('Sync failed', error);
    }
    store.setState({lastResult: isOffline ? 'offline' : 'error'});
    retryTimer = setTimeout(requestSync, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runSync(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await syncRecords(repository, server);
      const syncedAt = Date.now();
      await repository.writeLastSyncedAt(syncedAt);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      store.setState({lastResult: 'success', lastSyncedAt: syncedAt});
    } catch (error) {
      // Sign-out closes the storage, which fails a run in progress.
      if (!isStopped) {
        handleFailure(error);
      }
    }
  }

  async function runWhileRequested(): Promise<void> {
    store.setState({isSyncing: true});
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      await runSync();
    }
    activeRuns = undefined;
    store.setState({isSyncing: false});
  }

  function requestSync(): Promise<void> {
    isRunRequested = true;
    activeRuns ??= runWhileRequested();
    return activeRuns;
  }

  function stopSync(): void {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  }

  return store;
}
