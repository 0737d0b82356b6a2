import {zodResolver} from '@hookform/resolvers/zod';
import {t as translate} from 'i18next';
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
import {useSessionState} from '../../hooks/session/useSession';
import {describeError} from '../../i18n/errorMessages';
import type {SignOutReason} from '../../store/memberSession';
import {signInFormSchema, type SignInValues} from './signInForm';

function describeSignOut(reason: SignOutReason | null): string | null {
  if (reason === null || reason === 'requested') {
    return null;
  }
  return reason === 'ageDeclined'
    ? translate('auth:age.declined')
    : translate(`errors:${reason}`);
}

export function SignInScreen({
  signOutReason,
}: {
  signOutReason: SignOutReason | null;
}): ReactNode {
  const {t} = useTranslation('auth', {keyPrefix: 'signIn'});
  const {config, gateways} = useAppDependencies();
  const {signIn} = useSessionState();
  const [notice, setNotice] = useState(() => describeSignOut(signOutReason));
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {username: '', password: ''},
  });

  const signInAction = useAction(
    ({username, password}: SignInValues) => {
      setNotice(null);
      return signIn(username, password);
    },
    error => setNotice(describeError(error)),
  );
  const applyAction = useAction(() =>
    gateways.links.openUrl(config.membershipApplicationUrl),
  );
  const submitForm = handleSubmit(values => signInAction.run(values));

  return (
    <BrandScreen>
      <View>
        <AppText variant="title" role="heading">
          {t('title')}
        </AppText>
        <AppText variant="caption">{t('subtitle')}</AppText>
      </View>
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
