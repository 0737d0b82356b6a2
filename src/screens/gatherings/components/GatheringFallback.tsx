import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/states/EmptyState';
import {ContentFallback} from '../../../components/states/ContentFallback';
import type {LoadState} from '../../../hooks/content/loadState';
import {useOpenTab} from '../../../navigation/useOpenTab';

interface GatheringFallbackProps {
  loadState: LoadState;
  skeletonHeights: number[];
}

/** The content of a screen whose gathering has not loaded or does not exist. */
export function GatheringFallback({
  loadState,
  skeletonHeights,
}: GatheringFallbackProps): ReactNode {
  const {t} = useTranslation('gatherings');
  const openTab = useOpenTab();
  return (
    <ContentFallback
      state={loadState}
      subject={t('subject')}
      skeletonHeights={skeletonHeights}>
      <EmptyState
        icon="calendar"
        title={t('missing.title')}
        message={t('missing.message')}>
        <Button
          label={t('missing.action')}
          onPress={() => openTab('Gatherings')}
        />
      </EmptyState>
    </ContentFallback>
  );
}
