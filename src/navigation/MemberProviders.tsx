import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ConfirmationProvider} from '../components/overlays/ConfirmationProvider';
import {SheetHost} from '../components/overlays/SheetHost';
import {MemberSessionContext} from '../hooks/session/useSession';
import type {MemberSession} from '../store/memberSession';

export function MemberProviders({
  session,
  children,
}: {
  session: MemberSession;
  children: ReactNode;
}): ReactNode {
  return (
    <MemberSessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        {children}
      </QueryClientProvider>
    </MemberSessionContext>
  );
}

/** Sheets are drawn here, above `children`. */
export function SheetProviders({children}: {children: ReactNode}): ReactNode {
  return (
    <SheetHost>
      <ConfirmationProvider>{children}</ConfirmationProvider>
    </SheetHost>
  );
}
