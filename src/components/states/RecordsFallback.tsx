import type {ReactNode} from 'react';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import {ScrollContent} from '../layout/ScrollContent';
import {LoadFallback} from './LoadFallback';
import {OfflineBanner} from './OfflineBanner';

interface RecordsFallbackProps {
  subject: string;
  skeletonHeights?: number[];
  /** The empty state. It is shown only after a sync has confirmed that there are no records. */
  children: ReactNode;
}

/** The content of a screen that has none of the member's records to show. */
export function RecordsFallback({
  children,
  ...fallbackProps
}: RecordsFallbackProps): ReactNode {
  const loadState = useRecordsLoadState();
  const isReady = loadState.status === 'ready';
  return (
    <ScrollContent onRefresh={loadState.refresh}>
      <LoadFallback state={loadState} {...fallbackProps} />
      {isReady && loadState.isOffline && <OfflineBanner content="records" />}
      {isReady && children}
    </ScrollContent>
  );
}
