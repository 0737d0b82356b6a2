import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {PasswordField} from '../../components/form/PasswordField';
import {showErrorToast, showToast} from '../../hooks/app/toasts';
import {useAction} from '../../hooks/app/useAction';
import {useAppDependencies} from '../../hooks/app/useAppDependencies';
import {useDiscardGuard} from '../../hooks/app/useDiscardGuard';
import {useMemberSession} from '../../hooks/session/useSession';
import {describeError} from '../../i18n/errorMessages';
import {hasErrorCode} from '../../models/appError';
import {replacePassword} from '../../services/authService';
import {updateSavedCredentials} from '../../store/biometricSettings';
import {
  PASSWORD_MIN_LENGTH,
  passwordChangeFormSchema,
  type PasswordChangeValues,
} from './passwordChangeForm';

const FIELD_ERRORS = [
  {code: 'incorrectPassword', field: 'currentPassword'},
  {code: 'weakPassword', field: 'newPassword'},
] as const;

export function PasswordChangeScreen(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'password'});
  const {firebase, gateways} = useAppDependencies();
  const session = useMemberSession();
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(passwordChangeFormSchema),
    defaultValues: {currentPassword: '', newPassword: '', repeatedPassword: ''},
  });
  const closeForm = useDiscardGuard(formState.isDirty);

  function showFailure(error: unknown): void {
    const fieldError = FIELD_ERRORS.find(({code}) => hasErrorCode(error, code));
    if (fieldError) {
      setError(
        fieldError.field,
        {message: describeError(error)},
        {shouldFocus: true},
      );
    } else {
      showErrorToast(error);
    }
  }

  const saveAction = useAction(
    async ({currentPassword, newPassword}: PasswordChangeValues) => {
      const credentials = await replacePassword(
        firebase,
        currentPassword,
        newPassword,
      );
      await updateSavedCredentials(gateways, session, credentials);
      showToast(t('changed'));
      closeForm();
    },
    showFailure,
  );
  const submitForm = handleSubmit(values => saveAction.run(values));

  return (
    <FormScreen
      title={t('title')}
      footer={
        <Button
          label={t('submit')}
          onPress={submitForm}
          isBusy={saveAction.isRunning}
        />
      }>
      <AppText color="textSecondary">{t('introduction')}</AppText>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('current')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('new')}
        hint={t('lengthRule', {minLength: PASSWORD_MIN_LENGTH})}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <PasswordField
        control={control}
        name="repeatedPassword"
        label={t('repeat')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
