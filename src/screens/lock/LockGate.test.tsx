import {
  simulateBackgroundPeriod,
  pressButton,
  renderAppWithLock,
  renderLockOffer,
  restartApp,
  setAppState,
} from '../../../dev/jest/lockActions';
import {act, screen, waitFor, within} from '@testing-library/react-native';
import {BackHandler, Keyboard} from 'react-native';
import {showToast} from '../../hooks/app/toasts';
import {AppError} from '../../models/appError';
import {verifyPassword} from '../../services/authService';

const findHomeTab = () => screen.findByRole('tab', {name: 'Home'});
const queryHomeTab = (options = {}) =>
  screen.queryByRole('tab', {name: 'Home', ...options});

async function lockAndCancelPrompt({gateways}) {
  gateways.biometrics.setPromptResult('cancelled');
  await simulateBackgroundPeriod(1200);
  gateways.biometrics.setPromptResult('success');
}

async function renderLockedApp() {
  const app = await renderAppWithLock();
  await lockAndCancelPrompt(app);
  return app;
}

async function submitPassword(app) {
  await app.user.paste(
    await screen.findByLabelText('Account password'),
    'secret',
  );
  await pressButton(app, 'Unlock');
}

describe('the offer after sign-in', () => {
  it.each([
    ['touchId', 'Use Touch ID'],
    ['biometrics', 'Use biometrics'],
  ])('names a %s sensor in "%s"', async (sensorType, name) => {
    await renderLockOffer(sensorType);

    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  });

  it('records an offline acceptance in biometricLock on reconnection', async () => {
    const app = await renderLockOffer();
    await act(async () => app.gateways.network.setOnline(false));
    await pressButton(app, 'Use Face ID');

    await act(async () => app.gateways.network.setOnline(true));

    await waitFor(() =>
      expect(app.backend.getPreferences().biometricLock).toBe(true),
    );
  });

  it('leaves the lock off when declined', async () => {
    const app = await renderLockOffer();
    await pressButton(app, 'Not now');

    await lockAndCancelPrompt(app);

    expect(await findHomeTab()).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  it('mounts no private content at launch', async () => {
    const app = await renderAppWithLock();
    app.gateways.biometrics.setPromptResult('cancelled');

    await restartApp(app);

    await screen.findByText('Anilla is locked');
    expect(queryHomeTab({includeHiddenElements: true})).toBeNull();
  });

  it.each([
    [301, 1],
    [299, 0],
  ])(
    'after %i s in the background shows %i prompts',
    async (seconds, expectedCount) => {
      const {gateways} = await renderAppWithLock();
      const authenticate = jest.spyOn(gateways.biometrics, 'authenticate');
      gateways.biometrics.setPromptResult('cancelled');

      await simulateBackgroundPeriod(seconds);
      await setAppState('inactive');
      await setAppState('active');

      expect(authenticate).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('covers the content in the app switcher', async () => {
    await renderAppWithLock();

    await setAppState('inactive');

    expect(queryHomeTab()).toBeNull();
  });

  it('dismisses the keyboard', async () => {
    const app = await renderAppWithLock();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await lockAndCancelPrompt(app);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps Android back from the screen beneath it', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderAppWithLock();
    await pressButton(app, 'Your account');
    await lockAndCancelPrompt(app);

    await act(async () =>
      addListener.mock.calls.findLast(([, listener]) => listener()),
    );

    await pressButton(app, 'Unlock with Face ID');
    expect(await screen.findByText('Your details')).toBeOnTheScreen();
  });

  it('stays in front of a screen that a notification opens', async () => {
    const {gateways} = await renderLockedApp();

    await act(async () =>
      gateways.notifications.pressNotification({
        target: {name: 'Letter', params: {letterId: 'letter1'}},
      }),
    );

    await screen.findByLabelText('Back', {includeHiddenElements: true});
    expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
  });

  it('defers a toast until the unlock', async () => {
    const app = await renderLockedApp();

    act(() => showToast('Cohiba saved'));

    expect(screen.queryByText('Cohiba saved')).toBeNull();
    await pressButton(app, 'Unlock with Face ID');
    expect(await screen.findByText('Cohiba saved')).toBeOnTheScreen();
  });

  it('signs out without showing a deferred toast', async () => {
    const app = await renderLockedApp();
    act(() => showToast('Cohiba saved'));

    await pressButton(app, 'Sign out');
    await app.user.press(
      within(screen.getByLabelText('Sign out?')).getByRole('button', {
        name: 'Sign out',
      }),
    );

    await screen.findByText('Welcome back');
    expect(screen.queryByText('Cohiba saved')).toBeNull();
  });

  it('opens with the passcode once all biometrics are removed', async () => {
    const app = await renderAppWithLock();
    app.gateways.biometrics.removeBiometrics();
    await lockAndCancelPrompt(app);

    await pressButton(app, 'Unlock with passcode');

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it('opens with the account password after the system prompt fails', async () => {
    const app = await renderAppWithLock();
    app.gateways.biometrics.setPromptResult('failed');
    await restartApp(app);

    await submitPassword(app);

    expect(await findHomeTab()).toBeOnTheScreen();
  });

  it('stays locked after a wrong account password', async () => {
    const app = await renderLockedApp();
    jest
      .mocked(verifyPassword)
      .mockRejectedValueOnce(new AppError('incorrectPassword', 'rejected'));
    await pressButton(app, 'Use account password');

    await submitPassword(app);

    await screen.findByText('That is not your password.');
    expect(queryHomeTab()).toBeNull();
  });
});
