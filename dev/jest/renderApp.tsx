import {useEffect} from 'react';
import {onlineManager} from '@tanstack/react-query';
import {act, render, userEvent} from '@testing-library/react-native';
import {useSyncTriggers} from '../../src/hooks/records/useSync';
import {useSessionState} from '../../src/hooks/session/useSession';
import {AppProviders} from '../../src/navigation/AppProviders';
import {MemberNavigator} from '../../src/navigation/MemberNavigator';
import {
  MemberProviders,
  SheetProviders,
} from '../../src/navigation/MemberProviders';
import {SessionRouter} from '../../src/navigation/SessionRouter';
import {ThemedNavigationContainer} from '../../src/navigation/ThemedNavigationContainer';
import {createSessionStore} from '../../src/store/sessionStore';
import {EMULATOR_APP_CONFIG} from '../backend/emulatorSettings';
import {createFakeGateways} from '../fakes/fakeGateways';
import {createMemoryDeviceStorage} from '../fakes/fakeState';
import {buildMember} from '../testing/builders';
import {createFakeBackend} from './fakeBackend';

function createTestContext({
  member = buildMember(),
  documents,
  functions,
  prepareGateways,
}) {
  const backend = createFakeBackend({member, documents, functions});
  const gateways = createFakeGateways(createMemoryDeviceStorage());
  prepareGateways?.(gateways);
  gateways.network.subscribe(isOnline => {
    backend.recordServer.isReachable = isOnline;
    onlineManager.setOnline(isOnline);
  });
  const dependencies = {config: EMULATOR_APP_CONFIG, firebase: {}, gateways};
  const sessionStore = createSessionStore(dependencies);
  return {
    member,
    backend,
    gateways,
    dependencies,
    sessionStore,
    user: userEvent.setup(),
  };
}

function TestApp({dependencies, sessionStore, children}) {
  useEffect(() => sessionStore.getState().stopSession, [sessionStore]);
  return (
    <AppProviders dependencies={dependencies} sessionStore={sessionStore}>
      {children}
    </AppProviders>
  );
}

async function renderWithProviders(testContext, element) {
  render(<TestApp {...testContext}>{element}</TestApp>);
  // FlashList finishes its first layout in an animation frame.
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
}

/** Renders the app from the sign-in screen. */
export async function renderSignedOutApp(options = {}) {
  const testContext = createTestContext(options);
  await testContext.sessionStore.getState().restoreSession();
  await renderWithProviders(testContext, <SessionRouter />);
  return testContext;
}

function SignedInNavigator({routes}) {
  useSyncTriggers();
  return (
    <ThemedNavigationContainer initialState={{routes}}>
      <SheetProviders>
        <MemberNavigator />
      </SheetProviders>
    </ThemedNavigationContainer>
  );
}

function RouteRenderer({routes}) {
  const {phase} = useSessionState();
  if (phase.status !== 'signedIn') {
    return <SessionRouter />;
  }
  return (
    <MemberProviders session={phase.session}>
      <SignedInNavigator routes={routes} />
    </MemberProviders>
  );
}

async function renderRoutes(
  routes,
  {records = {}, storedValues = {}, isOnline = true, ...options},
) {
  const testContext = createTestContext(options);
  await testContext.sessionStore.getState().signIn('username', 'password');
  const {session} = testContext.sessionStore.getState().phase;
  await session.storage.writeEntries(Object.entries(storedValues));
  await session.records.commitChanges(() =>
    Object.entries(records).flatMap(([collection, contents]) =>
      contents.map(content => ({type: 'save', collection, content})),
    ),
  );
  await session.syncStore.getState().requestSync();
  testContext.gateways.network.setOnline(isOnline);
  await renderWithProviders(testContext, <RouteRenderer routes={routes} />);
  return {...testContext, session};
}

/**
 * Renders a tab for a signed-in member, on the real stores and a fake back end. Options:
 * `member`, `records`, `storedValues`, `documents`, `functions`, `isOnline`, `prepareGateways`.
 */
export function renderTab(name, options = {}) {
  return renderRoutes(
    [{name: 'Main', params: {screen: 'Tabs', params: {screen: name}}}],
    options,
  );
}

/** Renders a stack screen above Home. It takes `params` and the options of renderTab. */
export function renderScreen(name, {params, ...options} = {}) {
  return renderRoutes([{name: 'Main'}, {name, params}], options);
}
