import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/layout/StackScreen';
import {ContentFallback} from '../../components/states/ContentFallback';
import {EmptyState} from '../../components/states/EmptyState';
import {useLounges} from '../../hooks/lounges/useLounges';
import {NewThreadButton} from '../desk/components/NewThreadButton';
import {LoungeMap} from './components/LoungeMap';

export function LoungeMapScreen(): ReactNode {
  const {t} = useTranslation('lounges');
  const state = useLounges();
  if (state.documents.length > 0) {
    return <LoungeMap lounges={state.documents} isOffline={state.isOffline} />;
  }
  return (
    <StackScreen title={t('title')}>
      <ContentFallback
        state={state}
        subject={t('subject')}
        skeletonHeights={[360, 104, 104]}>
        <EmptyState
          icon="location"
          title={t('empty.title')}
          message={t('empty.message')}>
          <NewThreadButton
            label={t('empty.action')}
            requestSubject={t('empty.requestSubject')}
          />
        </EmptyState>
      </ContentFallback>
    </StackScreen>
  );
}
