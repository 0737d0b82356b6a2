import type {AppStateStatus} from 'react-native';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  hasLockTimeoutElapsed,
  type ClockReading,
} from '../domain/account/lockTimeout';
import type {Credentials} from '../models/credentials';
import {
  readLockSetting,
  writeLockSetting,
  type LockSetting,
} from '../services/lockSettingService';
import {createSerialQueue} from '../services/serialQueue';
import type {MemberStorage} from '../services/storage/MemberStorage';

// React Native provides this global, but its type definitions omit it.
declare const performance: {now(): number};

export interface LockState {
  setting: LockSetting;
  isLocked: boolean;
  /** False from a locked launch until its first unlock. */
  hasUnlocked: boolean;
  /** True from each locking until the system prompt has been shown for it. */
  isPromptDue: boolean;
  isAppActive: boolean;
  /** The typed credentials, held in memory only while the lock is on offer. */
  offerCredentials: Credentials | null;
  setLockEnabled: (isEnabled: boolean) => Promise<void>;
  /** Does nothing if `uploadedSetting` is no longer the current one. */
  markSettingUploaded: (uploadedSetting: LockSetting) => Promise<void>;
  handleAppStateChange: (appState: AppStateStatus) => void;
  unlockApp: () => void;
}

export type LockStore = StoreApi<LockState>;

function readClocks(): ClockReading {
  return {wallMs: Date.now(), monotonicMs: performance.now()};
}

/** The system takes the app switcher's snapshot while the app is not active. */
export function isContentHidden({
  isLocked,
  setting,
  isAppActive,
}: LockState): boolean {
  return isLocked || (setting.isEnabled && !isAppActive);
}

export function waitUntilContentVisible(store: LockStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(state: LockState): void {
      if (!isContentHidden(state)) {
        unsubscribe();
        resolve();
      }
    }
    checkState(store.getState());
  });
}

export async function openLockStore(
  storage: MemberStorage,
  isRestored: boolean,
): Promise<LockStore> {
  const storedSetting = await readLockSetting(storage);
  const isLocked = isRestored && storedSetting.isEnabled;
  const enqueueWrite = createSerialQueue();
  let backgroundStart: ClockReading | null = null;

  return createStore<LockState>((setState, getState) => ({
    setting: storedSetting,
    isLocked,
    hasUnlocked: !isLocked,
    isPromptDue: isLocked,
    isAppActive: false,
    offerCredentials: null,

    setLockEnabled: isEnabled =>
      enqueueWrite(async () => {
        const setting = {isEnabled, isUploaded: false};
        await writeLockSetting(storage, setting);
        setState({setting});
      }),

    markSettingUploaded: uploadedSetting =>
      enqueueWrite(async () => {
        if (getState().setting === uploadedSetting) {
          const setting = {...uploadedSetting, isUploaded: true};
          await writeLockSetting(storage, setting);
          setState({setting});
        }
      }),

    handleAppStateChange(appState) {
      if (appState === 'background') {
        backgroundStart ??= readClocks();
      }
      if (appState === 'background' || appState === 'inactive') {
        setState({isAppActive: false});
        return;
      }
      const hasTimedOut =
        backgroundStart !== null &&
        hasLockTimeoutElapsed(backgroundStart, readClocks());
      backgroundStart = null;
      if (hasTimedOut && getState().setting.isEnabled) {
        setState({isLocked: true, isPromptDue: true});
      }
      setState({isAppActive: true});
    },

    unlockApp: () =>
      setState({isLocked: false, hasUnlocked: true, isPromptDue: false}),
  }));
}
