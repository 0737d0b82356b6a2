import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {PasswordField} from '../../components/form/PasswordField';
import {TextField} from '../../components/form/TextField';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {Notice} from '../../components/states/Notice';
import {useAppDependencies} from '../../hooks/app/useAppDependencies';
import {useOpenUrl} from '../../hooks/app/useOpenUrl';
import {useHasSavedCredentials} from '../../hooks/session/useHasSavedCredentials';
import {describeError} from '../../i18n/errorMessages';
import {hasErrorCode} from '../../models/appError';
import type {SignOutReason} from '../../store/memberSession';
import {BiometricSignIn} from './components/BiometricSignIn';
import {signInFormSchema} from './signInForm';
import {useSignIn} from './useSignIn';

export function SignInScreen({
  signOutReason,
}: {
  signOutReason: SignOutReason | null;
}): ReactNode {
  const {t} = useTranslation('auth', {keyPrefix: 'signIn'});
  const {config} = useAppDependencies();
  const openUrl = useOpenUrl(t('applyFailed'));
  const {passwordAction, biometricAction, isSigningIn, notice, formError} =
    useSignIn(signOutReason);
  const hasSavedCredentials = useHasSavedCredentials(isSigningIn);
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {username: '', password: ''},
  });
  const submitForm = handleSubmit(async values => {
    if (!isSigningIn) {
      await passwordAction.run(values);
    }
  });

  return (
    <BrandScreen>
      <View>
        <AppText variant="title" role="heading">
          {t('title')}
        </AppText>
        <AppText variant="caption">{t('subtitle')}</AppText>
      </View>
      {notice ? <Notice message={notice} /> : null}
      {hasSavedCredentials && (
        <BiometricSignIn
          onPress={biometricAction.run}
          isBusy={biometricAction.isRunning}
          isDisabled={passwordAction.isRunning}
        />
      )}
      <TextField
        control={control}
        name="username"
        label={t('username')}
        placeholder={t('usernamePlaceholder')}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        placeholder={t('passwordPlaceholder')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {formError !== undefined && (
        <Notice message={describeError(formError)}>
          {hasErrorCode(formError, 'incorrectCredentials') && (
            <AppText variant="caption" className="-mt-2 pl-8">
              {t('resetHint')}
            </AppText>
          )}
        </Notice>
      )}
      <View className="gap-1 pt-2">
        <Button
          label={t('submit')}
          onPress={submitForm}
          isBusy={passwordAction.isRunning}
        />
        <Button
          variant="text"
          role="link"
          isCompact
          label={t('apply')}
          onPress={() => openUrl(config.membershipApplicationUrl)}
        />
        <AppText variant="caption" className="text-center">
          {t('adultsOnly')}
        </AppText>
      </View>
    </BrandScreen>
  );
}
