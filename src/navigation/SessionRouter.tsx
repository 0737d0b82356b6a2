import type {ReactNode} from 'react';
import {BrandScreen} from '../components/layout/BrandScreen';
import {useSyncTriggers} from '../hooks/records/useSync';
import {useDeletedAccountErasure} from '../hooks/session/useDeletedAccountErasure';
import {useSessionState} from '../hooks/session/useSession';
import {AgeGate} from '../screens/auth/AgeGate';
import {SessionFailedScreen} from '../screens/auth/SessionFailedScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {LockGate} from '../screens/lock/LockGate';
import {LockOfferGate} from '../screens/lock/LockOfferGate';
import {MemberNavigator} from './MemberNavigator';
import {MemberProviders, SheetProviders} from './MemberProviders';
import {NotificationHandler} from './NotificationHandler';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

function MemberApp(): ReactNode {
  useSyncTriggers();
  return (
    <LockGate>
      <AgeGate>
        <LockOfferGate>
          <ThemedNavigationContainer>
            <SheetProviders>
              <MemberNavigator />
              <NotificationHandler />
            </SheetProviders>
          </ThemedNavigationContainer>
        </LockOfferGate>
      </AgeGate>
    </LockGate>
  );
}

export function SessionRouter(): ReactNode {
  const {phase} = useSessionState();
  useDeletedAccountErasure();
  switch (phase.status) {
    case 'loading':
      return <BrandScreen />;
    case 'failed':
      return <SessionFailedScreen error={phase.error} />;
    case 'signedOut':
      return <SignInScreen signOutReason={phase.reason} />;
    case 'signedIn':
      return (
        <MemberProviders session={phase.session}>
          <MemberApp />
        </MemberProviders>
      );
  }
}
