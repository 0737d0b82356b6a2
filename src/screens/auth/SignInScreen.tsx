import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {PasswordField} from '../../components/form/PasswordField';
import {TextField} from '../../components/form/TextField';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {Notice} from '../../components/states/Notice';
import {useAction} from '../../hooks/app/useAction';
import {useAppDependencies} from '../../hooks/app/useAppDependencies';
import {useHasSavedCredentials} from '../../hooks/session/useHasSavedCredentials';
import {useSessionState} from '../../hooks/session/useSession';
import type {SignOutReason} from '../../store/memberSession';
import {
  describeAuthenticationError,
  describeSignOut,
} from './authenticationMessages';
import {BiometricSignIn} from './components/BiometricSignIn';
import {signInFormSchema, type SignInValues} from './signInForm';

export function SignInScreen({
  signOutReason,
}: {
  signOutReason: SignOutReason | null;
}): ReactNode {
  const {t} = useTranslation('auth', {keyPrefix: 'signIn'});
  const {config, gateways} = useAppDependencies();
  const {signIn, signInWithBiometrics} = useSessionState();
  const [lastAttempt, setLastAttempt] = useState<{notice: string | null}>();
  const notice = lastAttempt
    ? lastAttempt.notice
    : describeSignOut(signOutReason);
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {username: '', password: ''},
  });

  function showFailure(error: unknown): void {
    setLastAttempt({notice: describeAuthenticationError(error)});
  }

  const signInAction = useAction(({username, password}: SignInValues) => {
    setLastAttempt({notice: null});
    return signIn(username, password);
  }, showFailure);
  const biometricAction = useAction(() => {
    setLastAttempt({notice: null});
    return signInWithBiometrics();
  }, showFailure);
  const isSigningIn = signInAction.isRunning || biometricAction.isRunning;
  const hasSavedCredentials = useHasSavedCredentials(isSigningIn);
  const applyAction = useAction(() =>
    gateways.links.openUrl(config.membershipApplicationUrl),
  );
  const submitForm = handleSubmit(async values => {
    if (!isSigningIn) {
      await signInAction.run(values);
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
      {hasSavedCredentials && (
        <BiometricSignIn
          onPress={biometricAction.run}
          isBusy={biometricAction.isRunning}
          isDisabled={signInAction.isRunning}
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
      {notice ? <Notice message={notice} /> : null}
      <View className="gap-1 pt-2">
        <Button
          label={t('submit')}
          onPress={submitForm}
          isBusy={signInAction.isRunning}
        />
        <Button
          variant="text"
          role="link"
          isCompact
          label={t('apply')}
          onPress={applyAction.run}
        />
        <AppText variant="caption" className="text-center">
          {t('adultsOnly')}
        </AppText>
      </View>
    </BrandScreen>
  );
}
