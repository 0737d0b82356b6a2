import {renderTab} from '../../../dev/jest/renderApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildTasting} from '../../../dev/testing/builders';
import {commitTastings} from '../../../dev/testing/recordChanges';

it('tells a member who signs out how many changes have not synced', async () => {
  const {user, session} = await renderTab('Home', {isOnline: false});
  await act(() =>
    commitTastings(session.records, [buildTasting(), buildTasting()]),
  );
  await user.press(screen.getByRole('button', {name: 'Open menu'}));

  fireEvent.press(screen.getByText('Sign out', {includeHiddenElements: true}));

  expect(
    await screen.findByText(/^2 changes have not synced yet/),
  ).toBeOnTheScreen();
});
