import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {EmptyState} from './EmptyState';

export function NoResultsState({
  query,
  onClear,
}: {
  query: string;
  onClear: () => void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage', {query: query.trim()})}>
      <Button variant="outlined" label={t('search.clear')} onPress={onClear} />
    </EmptyState>
  );
}
