import {renderScreen} from '../../../dev/jest/renderApp';
import {act, screen} from '@testing-library/react-native';
import {pressButton} from '../../../dev/jest/lockActions';
import {buildMember, buildTasting} from '../../../dev/testing/builders';
import {commitTastings} from '../../../dev/testing/recordChanges';
import {AppError} from '../../models/appError';
import {replacePassword, verifyPassword} from '../../services/authService';
import {readCredentials} from '../../services/credentialService';

const NEW_CREDENTIALS = {email: 'elena@club.example', password: 'new-secret'};

const findLockSwitch = () => screen.findByRole('switch', {name: /^Lock with/});

async function renderWithLockOn(routeName, options = {}) {
  const app = await renderScreen(routeName, options);
  await act(() => app.session.lockStore.getState().setLockEnabled(true));
  return app;
}

async function renderWithTwoPendingTastings() {
  const app = await renderScreen('Account', {isOnline: false});
  await act(() =>
    commitTastings(app.session.records, [buildTasting(), buildTasting()]),
  );
  return app;
}

describe('AccountScreen', () => {
  it('counts pending records in the sync status', async () => {
    await renderWithTwoPendingTastings();

    expect(screen.getByText('2 changes waiting to sync')).toBeOnTheScreen();
  });

  it('tells a member who signs out about two pending tastings', async () => {
    const app = await renderWithTwoPendingTastings();

    await pressButton(app, 'Sign out');

    expect(
      await screen.findByText(/^2 changes have not synced yet/),
    ).toBeOnTheScreen();
  });

  it('asks for a connection to export', async () => {
    const app = await renderScreen('Account', {isOnline: false});

    await pressButton(app, /Export your records/);

    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  });

  it('disables the lock switch and says why if nothing is enrolled', async () => {
    await renderScreen('Account');

    expect(await findLockSwitch()).toBeDisabled();
    expect(await findLockSwitch()).toHaveTextContent(
      /No face or fingerprint is set up/,
    );
  });

  it('turns the lock on after the account password', async () => {
    jest.mocked(verifyPassword).mockResolvedValue(NEW_CREDENTIALS);
    const app = await renderScreen('Account', {
      prepareGateways: gateways => gateways.biometrics.enrolBiometrics(),
    });

    await app.user.press(await findLockSwitch());
    await app.user.paste(
      await screen.findByLabelText('Account password'),
      'new-secret',
    );
    await pressButton(app, 'Use Face ID');

    expect(await findLockSwitch()).toBeChecked();
  });

  it('turns the lock off although nothing is enrolled', async () => {
    const {user} = await renderWithLockOn('Account');

    await user.press(
      await screen.findByRole('switch', {name: /^Lock with/, checked: true}),
    );

    expect(await findLockSwitch()).not.toBeChecked();
  });
});

describe('SeatScreen', () => {
  it.each([
    ['14', 'No. 14'],
    [null, 'No seat yet'],
  ])('shows seatNumber %s as "%s"', async (seatNumber, expectedText) => {
    await renderScreen('Seat', {member: buildMember({seatNumber})});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('starts a desk request for a member without a seat', async () => {
    const app = await renderScreen('Seat', {
      member: buildMember({seatNumber: null}),
    });

    await pressButton(app, 'Ask for a seat');

    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('My seat');
  });
});

describe('PasswordChangeScreen', () => {
  async function submitPasswords(app, newPassword, repeatedPassword) {
    await app.user.paste(
      screen.getByLabelText('Current password'),
      'old-secret',
    );
    await app.user.paste(screen.getByLabelText('New password'), newPassword);
    await app.user.paste(
      screen.getByLabelText('Repeat new password'),
      repeatedPassword,
    );
    await pressButton(app, 'Save new password');
  }

  it.each([
    ['short', 'short', 'Use at least 8 characters.'],
    ['old-secret', 'old-secret', /differs from the current one/],
    ['new-secret', 'new-secert', 'The new passwords do not match.'],
  ])(
    'refuses "%s" repeated as "%s"',
    async (newPassword, repeatedPassword, name) => {
      const app = await renderScreen('PasswordChange');

      await submitPasswords(app, newPassword, repeatedPassword);

      expect(await screen.findByRole('alert', {name})).toBeOnTheScreen();
    },
  );

  it('shows a wrong current password at its field', async () => {
    jest
      .mocked(replacePassword)
      .mockRejectedValue(new AppError('incorrectPassword', 'rejected'));
    const app = await renderScreen('PasswordChange');

    await submitPasswords(app, 'new-secret', 'new-secret');

    expect(
      await screen.findByRole('alert', {name: 'That is not your password.'}),
    ).toBeOnTheScreen();
  });

  it('updates the credentials for biometric sign-in', async () => {
    jest.mocked(replacePassword).mockResolvedValue(NEW_CREDENTIALS);
    const app = await renderWithLockOn('PasswordChange');

    await submitPasswords(app, 'new-secret', 'new-secret');

    await screen.findByText('Password changed');
    expect(await readCredentials(app.gateways.secureStorage)).toEqual(
      NEW_CREDENTIALS,
    );
  });
});

describe('AccountDeletionScreen', () => {
  async function submitConfirmation(text, options = {}) {
    const app = await renderScreen('AccountDeletion', {
      functions: {deleteAccount: () => ({})},
      ...options,
    });
    await app.user.paste(screen.getByLabelText('Type DELETE to confirm'), text);
    await pressButton(app, 'Delete my account');
  }

  it.each([
    ['delete', 'Type the word DELETE, in capitals.'],
    ['DELETE ', 'This account has been deleted'],
  ])('answers "%s" with "%s"', async (text, expectedMessage) => {
    await submitConfirmation(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks for a connection', async () => {
    await submitConfirmation('DELETE', {isOnline: false});

    expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  });
});
