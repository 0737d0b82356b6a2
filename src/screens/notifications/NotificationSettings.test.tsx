import {focusManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/jest/renderApp';
import {buildMember} from '../../../dev/testing/builders';
import {buildPrefsWithout} from '../../../dev/testing/notificationBuilders';

const DENIED_MESSAGE = /Notifications for Anilla are off/;

function renderSettings(permission, options = {}) {
  return renderScreen('Account', {
    prepareGateways: ({notifications}) => notifications.setState({permission}),
    ...options,
  });
}

describe('NotificationSettings', () => {
  it.each([
    ['Gatherings', 'gatherings'],
    ['Waiting list', 'waitlist'],
    ['Ready boxes', 'ready'],
    ['Letters', 'letters'],
    ['Desk replies', 'desk'],
  ])('"%s" turns off only notifyPrefs.%s', async (name, category) => {
    const {user, backend} = await renderSettings('granted');

    await user.press(screen.getByRole('switch', {name}));

    expect(backend.getPreferences().notifyPrefs).toEqual(
      buildPrefsWithout(category),
    );
  });

  it('asks for the permission when a toggle is turned on', async () => {
    const {user, gateways} = await renderSettings('undetermined', {
      member: buildMember({notifyPrefs: buildPrefsWithout('letters')}),
    });

    await user.press(screen.getByRole('switch', {name: 'Letters'}));

    expect(gateways.notifications.getState().permission).toBe('granted');
  });

  it('opens the system settings when the permission is denied', async () => {
    const {user, gateways} = await renderSettings('denied');

    await user.press(
      await screen.findByRole('button', {name: 'Open Settings'}),
    );

    expect(gateways.links.openedUrls).toEqual(['app-settings:']);
  });

  it('removes the notice when the member returns with the permission granted', async () => {
    const {gateways} = await renderSettings('denied');
    await screen.findByText(DENIED_MESSAGE);

    await act(async () => {
      focusManager.setFocused(false);
      gateways.notifications.setState({permission: 'granted'});
      focusManager.setFocused(true);
    });

    await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).toBeNull());
  });
});
