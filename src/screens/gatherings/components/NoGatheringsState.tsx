import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/states/EmptyState';
import {NewThreadButton} from '../../desk/components/NewThreadButton';

export function NoGatheringsState(): ReactNode {
  const {t} = useTranslation('gatherings');
  return (
    <EmptyState
      icon="calendar"
      title={t('empty.title')}
      message={t('empty.message')}>
      <NewThreadButton
        label={t('empty.action')}
        requestSubject={t('empty.requestSubject')}
      />
    </EmptyState>
  );
}
