import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useLockState} from '../../../hooks/session/useLock';
import {AccountPasswordField} from '../../auth/components/AccountPasswordField';
import {usePasswordCheck} from '../../auth/usePasswordCheck';

export function PasswordUnlockForm(): ReactNode {
  const {t} = useTranslation('lock', {keyPrefix: 'screen'});
  const passwordCheck = usePasswordCheck(
    useLockState(state => state.unlockApp),
  );
  return (
    <View className="gap-4">
      <AccountPasswordField passwordCheck={passwordCheck} />
      <Button
        label={t('unlock')}
        onPress={passwordCheck.submitForm}
        isBusy={passwordCheck.isRunning}
      />
    </View>
  );
}
