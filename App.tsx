import './global.css';
import './src/i18n/i18n';
import {useEffect, useState, type ReactNode} from 'react';
import {ErrorBoundary} from './src/components/states/ErrorBoundary';
import {AppProviders} from './src/navigation/AppProviders';
import {SessionRouter} from './src/navigation/SessionRouter';
import type {AppDependencies} from './src/store/appDependencies';
import {createSessionStore} from './src/store/sessionStore';

export function App(dependencies: AppDependencies): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(dependencies));

  useEffect(() => {
    const {restoreSession, stopSession} = sessionStore.getState();
    restoreSession();
    return stopSession;
  }, [sessionStore]);

  return (
    <AppProviders dependencies={dependencies} sessionStore={sessionStore}>
      <ErrorBoundary>
        <SessionRouter />
      </ErrorBoundary>
    </AppProviders>
  );
}
