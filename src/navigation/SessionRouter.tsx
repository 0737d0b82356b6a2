import type {ReactNode} from 'react';
import {BrandScreen} from '../components/layout/BrandScreen';
import {useSyncTriggers} from '../hooks/records/useSync';
import {useSessionState} from '../hooks/session/useSession';
import {AgeGate} from '../screens/auth/AgeGate';
import {SessionFailedScreen} from '../screens/auth/SessionFailedScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {MemberNavigator} from './MemberNavigator';
import {MemberProviders, SheetProviders} from './MemberProviders';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

function MemberApp(): ReactNode {
  useSyncTriggers();
  return (
    <AgeGate>
      <ThemedNavigationContainer>
        <SheetProviders>
          <MemberNavigator />
        </SheetProviders>
      </ThemedNavigationContainer>
    </AgeGate>
  );
}

export function SessionRouter(): ReactNode {
  const {phase} = useSessionState();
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
