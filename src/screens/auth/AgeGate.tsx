import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {Button} from '../../components/Button';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {useAction} from '../../hooks/app/useAction';
import {useSessionState} from '../../hooks/session/useSession';
import {useStoredValue} from '../../hooks/session/useStoredValue';
import {PanelHeading} from './components/PanelHeading';

/** Shows `children` once the member has confirmed their age on this phone. */
export function AgeGate({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation('auth', {keyPrefix: 'age'});
  const {signOut} = useSessionState();
  const {
    value: isAgeConfirmed,
    isLoading,
    writeValue,
  } = useStoredValue('setting/isAgeConfirmed', z.boolean());
  const confirmAction = useAction(() => writeValue(true));

  if (isLoading) {
    return <BrandScreen />;
  }
  if (isAgeConfirmed) {
    return children;
  }
  return (
    <BrandScreen>
      <PanelHeading title={t('title')} message={t('message')} />
      <View className="gap-3 pt-2">
        <Button
          label={t('confirm')}
          onPress={confirmAction.run}
          isBusy={confirmAction.isRunning}
        />
        <Button
          variant="tonal"
          label={t('decline')}
          onPress={() => signOut('ageDeclined')}
        />
      </View>
    </BrandScreen>
  );
}
