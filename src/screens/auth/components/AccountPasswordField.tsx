import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../../../components/form/PasswordField';
import type {PasswordCheck} from '../usePasswordCheck';

interface AccountPasswordFieldProps {
  passwordCheck: PasswordCheck;
  hint?: string;
}

export function AccountPasswordField({
  passwordCheck,
  hint,
}: AccountPasswordFieldProps): ReactNode {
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
