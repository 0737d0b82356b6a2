import {render, screen, userEvent} from '@testing-library/react-native';
import {AppText} from '../AppText';
import {ErrorBoundary} from './ErrorBoundary';

it('renders its children again after "Back to Home"', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <AppText>Recovered</AppText>);

  await userEvent.press(screen.getByRole('button', {name: 'Back to Home'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
