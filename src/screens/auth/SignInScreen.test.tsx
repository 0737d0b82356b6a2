import {renderSignedOutApp} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {AppError} from '../../models/appError';

async function submitCredentials(user) {
  await user.paste(screen.getByLabelText('Username'), ' First.Last ');
  await user.paste(screen.getByLabelText('Password'), 'secret');
  await user.press(screen.getByRole('button', {name: 'Sign in'}));
}

describe('SignInScreen', () => {
  it('signs in with the internal e-mail form of the username', async () => {
    const {user, backend} = await renderSignedOutApp();

    await submitCredentials(user);

    expect(backend.signInMember).toHaveBeenCalledWith(
      expect.anything(),
      'first.last@members.anilla.example',
      'secret',
    );
  });

  it('names an empty field', async () => {
    const {user} = await renderSignedOutApp();

    await user.press(screen.getByRole('button', {name: 'Sign in'}));

    expect(await screen.findByText('Enter your username.')).toBeOnTheScreen();
  });

  it.each([
    ['incorrectCredentials', 'Incorrect details'],
    ['accountSuspended', 'Account suspended — contact the club'],
    ['connectionNeeded', 'Connection needed'],
  ])('shows %s as "%s"', async (code, expectedMessage) => {
    const {user, backend} = await renderSignedOutApp();
    backend.signInMember.mockRejectedValue(new AppError(code, 'refused'));

    await submitCredentials(user);

    expect(
      await screen.findByRole('alert', {name: expectedMessage}),
    ).toBeOnTheScreen();
  });

  it('says who resets a password after incorrect details', async () => {
    const {user, backend} = await renderSignedOutApp();
    backend.signInMember.mockRejectedValue(
      new AppError('incorrectCredentials', 'refused'),
    );

    await submitCredentials(user);

    expect(await screen.findByText(/The club can reset/)).toBeOnTheScreen();
  });

  it('opens the application page', async () => {
    const {user, gateways} = await renderSignedOutApp();

    await user.press(screen.getByRole('link', {name: 'Apply for membership'}));

    expect(gateways.links.openedUrls).toEqual(['https://anilla.example/apply']);
  });

  it('signs out a member who declines the age confirmation', async () => {
    const {user} = await renderSignedOutApp();
    await submitCredentials(user);

    await user.press(await screen.findByRole('button', {name: 'I am not'}));

    expect(
      await screen.findByRole('button', {name: 'Sign in'}),
    ).toBeOnTheScreen();
  });
});
