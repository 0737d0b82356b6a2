import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../../../components/form/PasswordField';
import {useAction} from '../../../hooks/app/useAction';
import {useAppDependencies} from '../../../hooks/app/useAppDependencies';
import type {Credentials} from '../../../models/credentials';
import {verifyPassword} from '../../../services/authService';
import {describeAuthenticationError} from '../authenticationMessages';
import {signInFormSchema} from '../signInForm';

const passwordFormSchema = signInFormSchema.pick({password: true});

interface PasswordCheck {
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

export function AccountPasswordField({
  passwordCheck,
  hint,
}: {
  passwordCheck: PasswordCheck;
  hint?: string;
}): ReactNode {
  const {t} = useTranslation('auth');
  return (
    <PasswordField
      control={passwordCheck.control}
      name="password"
      label={t('accountPassword')}
      placeholder={t('signIn.passwordPlaceholder')}
      hint={hint}
      autoComplete="current-password"
      returnKeyType="go"
      onSubmitEditing={() => passwordCheck.submitForm()}
    />
  );
}
