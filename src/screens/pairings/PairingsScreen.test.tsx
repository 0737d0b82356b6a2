import {renderScreen} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {buildHumidorRecords} from '../../../dev/testing/humidorBuilders';
import {AppError} from '../../models/appError';

function renderPairings(getCoffeePairings) {
  return renderScreen('Pairings', {
    records: buildHumidorRecords({cigarName: 'House Robusto'}),
    functions: {getCoffeePairings},
  });
}

describe('PairingsScreen', () => {
  it('shows a suggestion while the coffee request is pending', async () => {
    await renderPairings(() => new Promise(() => {}));

    expect(
      screen.getByRole('button', {name: /^First choice/}),
    ).toHaveTextContent(/House Robusto.*About 55 min.*Finding a coffee/);
  });

  it('shows the coffee after a failed request is retried', async () => {
    const {user} = await renderPairings(
      jest
        .fn()
        .mockRejectedValueOnce(new AppError('coffeeUnavailable', 'status 500'))
        .mockResolvedValue({
          providerName: 'Test Roasters',
          pairings: [{name: 'Sumatra', preparation: 'Filter'}],
        }),
    );
    await screen.findByText('Coffee pairings unavailable');

    await user.press(
      screen.getByRole('button', {name: 'Look for coffee again'}),
    );

    expect(
      await screen.findByText('Filter · from Test Roasters'),
    ).toBeOnTheScreen();
  });
});
