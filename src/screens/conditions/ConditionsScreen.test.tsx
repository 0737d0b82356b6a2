import {renderScreen} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {buildReading} from '../../../dev/testing/builders';

function renderReading(overrides = {}) {
  return renderScreen('Conditions', {
    records: {readings: [buildReading({at: Date.now(), ...overrides})]},
  });
}

describe('ConditionsScreen', () => {
  it('lists a reading typed with decimal commas', async () => {
    const {user} = await renderScreen('Conditions');
    await user.press(screen.getByRole('button', {name: 'Add a reading'}));
    await user.paste(screen.getByLabelText('Temperature'), '18,5');
    await user.paste(screen.getByLabelText('Humidity'), '65,5');

    await user.press(screen.getByRole('button', {name: 'Save'}));

    expect(await screen.findByText('18.5 °C · 65.5 %RH')).toBeOnTheScreen();
  });

  it('flags a value out of range on its chart and its row', async () => {
    await renderReading({rh: 74.5});

    expect(screen.getAllByText('Too humid')).toHaveLength(2);
  });

  it('deletes a reading after a confirmation', async () => {
    const {user} = await renderReading();

    await user.press(screen.getByRole('button', {name: /^18.5 °C/}));
    await user.press(screen.getByRole('button', {name: 'Delete reading'}));

    expect(await screen.findByText('Take a first reading')).toBeOnTheScreen();
  });

  it('offers readings that are older than the period', async () => {
    const {user} = await renderReading({at: 0});

    await user.press(screen.getByRole('button', {name: 'Show all readings'}));

    expect(await screen.findByText('18.5 °C · 66 %RH')).toBeOnTheScreen();
  });
});
