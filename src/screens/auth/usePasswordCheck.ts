import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import {useAction} from '../../hooks/app/useAction';
import {useAppDependencies} from '../../hooks/app/useAppDependencies';
import type {Credentials} from '../../models/credentials';
import {verifyPassword} from '../../services/authService';
import {describeAuthenticationError} from './authenticationMessages';
import {signInFormSchema} from './signInForm';

const passwordFormSchema = signInFormSchema.pick({password: true});

export interface PasswordCheck {
  control: Control<{password: string}>;
  submitForm: () => Promise<void>;
  isRunning: boolean;
}

/** A form that verifies the signed-in member's password with the server. A failure is shown at the field. */
export function usePasswordCheck(
  onVerified: (credentials: Credentials) => unknown,
): PasswordCheck {
  const {firebase} = useAppDependencies();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: {password: ''},
  });
  const checkAction = useAction(
    async (password: string) =>
      onVerified(await verifyPassword(firebase, password)),
    error => {
      const message = describeAuthenticationError(error);
      if (message) {
        setError('password', {message});
      }
    },
  );
  return {
    control,
    submitForm: handleSubmit(({password}) => checkAction.run(password)),
    isRunning: checkAction.isRunning,
  };
}
