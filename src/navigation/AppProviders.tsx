import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {StoreApi} from 'zustand';
import {ToastHost} from '../components/overlays/ToastHost';
import {ThemeScope} from '../components/ThemeScope';
import {AppDependenciesContext} from '../hooks/app/useAppDependencies';
import {useDeviceStateBinding} from '../hooks/app/useDeviceStateBinding';
import {useLockBinding} from '../hooks/session/useLock';
import {SessionStoreContext} from '../hooks/session/useSession';
import type {AppDependencies} from '../store/appDependencies';
import type {SessionState} from '../store/sessionStore';

interface AppProvidersProps {
  dependencies: AppDependencies;
  sessionStore: StoreApi<SessionState>;
  children: ReactNode;
}

export function AppProviders({
  dependencies,
  sessionStore,
  children,
}: AppProvidersProps): ReactNode {
  const isDark = useColorScheme() === 'dark';
  useDeviceStateBinding(dependencies);
  useLockBinding(sessionStore);
  return (
    <AppDependenciesContext value={dependencies}>
      <SessionStoreContext value={sessionStore}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeScope
                scheme={isDark ? 'dark' : 'light'}
                className="flex-1 bg-background">
                <StatusBar
                  barStyle={isDark ? 'light-content' : 'dark-content'}
                />
                {children}
                <ToastHost />
              </ThemeScope>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionStoreContext>
    </AppDependenciesContext>
  );
}
