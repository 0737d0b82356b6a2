import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../hooks/app/useAction';
import type {LoadState} from '../../hooks/content/loadState';
import {Button} from '../Button';
import {EmptyState} from './EmptyState';
import {SkeletonList} from './SkeletonList';

interface LoadFallbackProps {
  state: LoadState;
  /** Completes "Could not load …", for example "the letters". */
  subject: string;
  skeletonHeights?: number[];
}

/** The loading, offline and error states. Renders nothing once `state` is ready. */
export function LoadFallback({
  state,
  subject,
  skeletonHeights,
}: LoadFallbackProps): ReactNode {
  const {t} = useTranslation();
  const retryAction = useAction(state.refresh);
  const retryButton = (
    <Button
      variant="outlined"
      label={t('actions.retry')}
      onPress={retryAction.run}
      isBusy={retryAction.isRunning}
    />
  );

  switch (state.status) {
    case 'ready':
      return null;
    case 'loading':
      return <SkeletonList cardHeights={skeletonHeights} />;
    case 'offline':
      return (
        <EmptyState
          icon="offline"
          title={t('offline.noCacheTitle')}
          message={t('offline.noCacheMessage', {subject})}>
          {retryButton}
        </EmptyState>
      );
    case 'error':
      return (
        <EmptyState
          icon="warning"
          title={t('loadFailed.title', {subject})}
          message={t('loadFailed.message')}>
          {retryButton}
        </EmptyState>
      );
  }
}
