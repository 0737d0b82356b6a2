import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../hooks/app/useAction';
import type {LoadState} from '../../hooks/content/loadState';
import {Button} from '../Button';
import {ScrollContent} from '../layout/ScrollContent';
import {EmptyState} from './EmptyState';
import {OfflineBanner, type OfflineContent} from './OfflineBanner';
import {SkeletonList} from './SkeletonList';

interface ContentFallbackProps {
  state: LoadState;
  /** Completes "Could not load …", for example "the letters". */
  subject: string;
  skeletonHeights?: number[];
  offlineContent?: OfflineContent;
  /** Shown in every state. */
  header?: ReactNode;
  /** The empty state, shown once `state` is ready. */
  children?: ReactNode;
}

/** The body of a screen that has no content: it is loading, offline, failed or empty. */
export function ContentFallback({
  state: {status, isOffline, refresh},
  subject,
  skeletonHeights,
  offlineContent,
  header,
  children,
}: ContentFallbackProps): ReactNode {
  const {t} = useTranslation();
  const retryAction = useAction(refresh);
  const retryButton = (
    <Button
      variant="outlined"
      label={t('actions.retry')}
      onPress={retryAction.run}
      isBusy={retryAction.isRunning}
    />
  );

  return (
    <ScrollContent onRefresh={refresh}>
      {status === 'ready' && isOffline && (
        <OfflineBanner content={offlineContent} />
      )}
      {header}
      {status === 'ready' && children}
      {status === 'loading' && <SkeletonList cardHeights={skeletonHeights} />}
      {status === 'offline' && (
        <EmptyState
          icon="offline"
          title={t('offline.noCacheTitle')}
          message={t('offline.noCacheMessage', {subject})}>
          {retryButton}
        </EmptyState>
      )}
      {status === 'error' && (
        <EmptyState
          icon="warning"
          title={t('loadFailed.title', {subject})}
          message={t('loadFailed.message')}>
          {retryButton}
        </EmptyState>
      )}
    </ScrollContent>
  );
}
