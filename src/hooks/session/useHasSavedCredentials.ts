import {useEffect, useState} from 'react';
import {readCredentialOwner} from '../../services/credentialService';
import {logWarning} from '../../services/logger';
import {useGateways} from '../app/useAppDependencies';
import {useSessionState} from './useSession';

/** Reads again after each sign-in attempt and phase change, because either can remove the credentials. */
export function useHasSavedCredentials(isSigningIn: boolean): boolean {
  const {secureStorage} = useGateways();
  const {phase} = useSessionState();
  const [hasCredentials, setHasCredentials] = useState(false);

  useEffect(() => {
    if (!isSigningIn) {
      readCredentialOwner(secureStorage).then(
        owner => setHasCredentials(owner !== null),
        error => logWarning('readCredentialOwner failed', error),
      );
    }
  }, [secureStorage, isSigningIn, phase]);

  return hasCredentials;
}
