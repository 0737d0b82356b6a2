import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {useSessionState} from '../../hooks/session/useSession';
import {describeError} from '../../i18n/errorMessages';
import {PanelHeading} from './components/PanelHeading';

export function SessionFailedScreen({error}: {error: unknown}): ReactNode {
  const {t} = useTranslation(['auth', 'common']);
  const {restoreSession} = useSessionState();
  return (
    <BrandScreen>
      <PanelHeading title={t('openFailed')} message={describeError(error)} />
      <Button
        label={t('common:actions.retry')}
        onPress={restoreSession}
        className="mt-2"
      />
    </BrandScreen>
  );
}
