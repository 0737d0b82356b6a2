import {renderSignedOutApp} from './renderApp';
import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

export function setAppState(appState) {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () =>
    activeCalls.forEach(([, listener]) => listener(appState)),
  );
}

/** Moves the app to the background, and back after the wall clock has advanced by `seconds`. */
export async function simulateBackgroundPeriod(seconds) {
  const clock = jest.spyOn(Date, 'now');
  clock.mockReturnValue(Date.now() - seconds * 1000);
  await setAppState('background');
  clock.mockReturnValue(Date.now() + seconds * 1000);
  await setAppState('active');
  clock.mockRestore();
}

export function restartApp({sessionStore}) {
  return act(() => {
    sessionStore.getState().stopSession();
    return sessionStore.getState().restoreSession();
  });
}

export async function pressButton({user}, name) {
  await user.press(await screen.findByRole('button', {name}));
}

/** Signs in on a phone with enrolled biometrics, as far as the offer of the lock. */
export async function renderLockOffer(sensorType = 'faceId') {
  const app = await renderSignedOutApp({
    prepareGateways: gateways =>
      gateways.biometrics.enrolBiometrics(sensorType),
  });
  await act(() => app.sessionStore.getState().signIn('elena', 'secret'));
  await pressButton(app, 'I am of legal smoking age');
  return app;
}

/** Renders Home with the lock on. Turning it on counts as the first prompt. */
export async function renderAppWithLock() {
  const app = await renderLockOffer();
  await pressButton(app, 'Use Face ID');
  await screen.findByRole('tab', {name: 'Home'});
  return app;
}
