import {useLayoutEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {
  discardDeferredToast,
  pauseToasts,
  resumeToasts,
} from '../../hooks/app/toasts';
import {IsBeneathLockContext} from '../../hooks/app/useBackPress';
import {useLockSettingUpload, useLockState} from '../../hooks/session/useLock';
import {useMemberSession} from '../../hooks/session/useSession';
import {SheetProviders} from '../../navigation/MemberProviders';
import {isContentHidden} from '../../store/lockStore';
import {LockScreen} from './LockScreen';

function ContentCover({isLocked}: {isLocked: boolean}): ReactNode {
  const {lockStore} = useMemberSession();

  // Toasts are drawn above the cover and can name a private record.
  useLayoutEffect(() => {
    pauseToasts();
    return () => {
      // Sign-out removes the cover without an unlock.
      if (isContentHidden(lockStore.getState())) {
        discardDeferredToast();
      }
      resumeToasts();
    };
  }, [lockStore]);

  return (
    <View className="absolute inset-0">
      {isLocked ? (
        <SheetProviders>
          <LockScreen />
        </SheetProviders>
      ) : (
        <BrandScreen />
      )}
    </View>
  );
}

/** Mounts `children` at the first unlock, and keeps them mounted beneath later locks. */
export function LockGate({children}: {children: ReactNode}): ReactNode {
  const isLocked = useLockState(state => state.isLocked);
  const hasUnlocked = useLockState(state => state.hasUnlocked);
  const isHidden = useLockState(isContentHidden);
  useLockSettingUpload();
  return (
    <View className="flex-1">
      <View collapsable={false} aria-hidden={isHidden} className="flex-1">
        <IsBeneathLockContext value={isLocked}>
          {hasUnlocked && children}
        </IsBeneathLockContext>
      </View>
      {isHidden && <ContentCover isLocked={isLocked} />}
    </View>
  );
}
