import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/states/Notice';
import {useAction} from '../../../hooks/app/useAction';
import {useGateways} from '../../../hooks/app/useAppDependencies';
import {
  useIsBackgroundFetchDisabled,
  useNotificationPermission,
} from '../../../hooks/notifications/useNotificationPermission';

/** Names the system setting that blocks notifications, if there is one. */
export function PermissionNotice(): ReactNode {
  const {t} = useTranslation(['notifications', 'common']);
  const {links} = useGateways();
  const {permission, requestPermission, isRequesting} =
    useNotificationPermission();
  const isBackgroundFetchDisabled = useIsBackgroundFetchDisabled();
  const openSettings = useAction(() => links.openSettings());

  if (permission === 'undetermined') {
    return (
      <Notice icon="notification" message={t('settings.undetermined')}>
        <Button
          isCompact
          label={t('settings.allow')}
          isBusy={isRequesting}
          onPress={requestPermission}
        />
      </Notice>
    );
  }
  if (permission !== 'denied' && !isBackgroundFetchDisabled) {
    return null;
  }
  return (
    <Notice
      message={t(
        permission === 'denied'
          ? 'settings.denied'
          : 'settings.backgroundFetchDisabled',
      )}>
      <Button
        isCompact
        variant="outlined"
        label={t('common:actions.openSettings')}
        onPress={openSettings.run}
      />
    </Notice>
  );
}
