import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LOCK_TIMEOUT_MINUTES} from '../../../domain/account/lockTimeout';
import {PanelHeading} from '../../auth/components/PanelHeading';

export function LockExplanation({sensorName}: {sensorName: string}): ReactNode {
  const {t} = useTranslation('lock', {keyPrefix: 'offer'});
  return (
    <PanelHeading
      title={t('title', {name: sensorName})}
      message={t('message', {minutes: LOCK_TIMEOUT_MINUTES})}
    />
  );
}
