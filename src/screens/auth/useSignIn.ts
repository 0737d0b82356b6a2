import {useState} from 'react';
import {useAction, type Action} from '../../hooks/app/useAction';
import {useSessionState} from '../../hooks/session/useSession';
import type {SignOutReason} from '../../store/memberSession';
import {
  describeAuthenticationError,
  describeSignOut,
} from './authenticationMessages';
import type {SignInValues} from './signInForm';

interface SignInFeedback {
  /** Why the session ended, or why biometric sign-in failed. */
  notice?: string | null;
  /** Why the typed credentials were refused. */
  formError?: unknown;
}

interface SignInControls extends SignInFeedback {
  passwordAction: Action<[SignInValues]>;
  biometricAction: Action;
  isSigningIn: boolean;
}

/** `signOutReason` is reported until the first attempt. */
export function useSignIn(signOutReason: SignOutReason | null): SignInControls {
  const {signIn, signInWithBiometrics} = useSessionState();
  const [feedback, setFeedback] = useState<SignInFeedback>();
  const passwordAction = useAction(
    ({username, password}: SignInValues) => {
      setFeedback({});
      return signIn(username, password);
    },
    formError => setFeedback({formError}),
  );
  const biometricAction = useAction(
    () => {
      setFeedback({});
      return signInWithBiometrics();
    },
    error => setFeedback({notice: describeAuthenticationError(error)}),
  );
  return {
    ...(feedback ?? {notice: describeSignOut(signOutReason)}),
    passwordAction,
    biometricAction,
    isSigningIn: passwordAction.isRunning || biometricAction.isRunning,
  };
}
