import type {ComponentProps, ReactNode} from 'react';
import {ScrollContent} from '../layout/ScrollContent';
import {LoadFallback} from './LoadFallback';
import {OfflineBanner} from './OfflineBanner';

interface ContentFallbackProps extends ComponentProps<typeof LoadFallback> {
  /** The empty state. */
  children: ReactNode;
}

/** The body of a screen that has no content: it is loading, offline, failed or empty. */
export function ContentFallback({
  children,
  ...fallbackProps
}: ContentFallbackProps): ReactNode {
  const {status, isOffline, refresh} = fallbackProps.state;
  return (
    <ScrollContent onRefresh={refresh}>
      <LoadFallback {...fallbackProps} />
      {status === 'ready' && isOffline && <OfflineBanner />}
      {status === 'ready' && children}
    </ScrollContent>
  );
}
