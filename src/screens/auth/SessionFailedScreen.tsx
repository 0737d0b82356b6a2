import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {useSessionState} from '../../hooks/session/useSession';
import {describeError} from '../../i18n/errorMessages';

export function SessionFailedScreen({error}: {error: unknown}): ReactNode {
  const {t} = useTranslation(['auth', 'common']);
  const {restoreSession} = useSessionState();
  return (
    <BrandScreen>
      <AppText variant="title" role="heading">
        {t('openFailed')}
      </AppText>
      <AppText color="textSecondary">{describeError(error)}</AppText>
      <Button label={t('common:actions.retry')} onPress={restoreSession} />
    </BrandScreen>
  );
}
