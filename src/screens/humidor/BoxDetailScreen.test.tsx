import {renderScreen} from '../../../dev/jest/renderApp';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildLedgerEntry} from '../../../dev/testing/builders';
import {buildHumidorRecords} from '../../../dev/testing/humidorBuilders';
import {readBalance} from '../../../dev/testing/humidorRepositories';

function renderBox(entries = []) {
  const {boxes, ledger} = buildHumidorRecords({id: 'box', quantity: 10});
  const removals = entries.map(entry =>
    buildLedgerEntry({boxId: 'box', direction: 'out', ...entry}),
  );
  return renderScreen('BoxDetail', {
    params: {boxId: 'box'},
    records: {boxes, ledger: [...ledger, ...removals]},
  });
}

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', {name}));
  }
}

describe('BoxDetailScreen', () => {
  it('writes one entry for a double press on Take out', async () => {
    const {user, session} = await renderBox();
    await pressButtons(user, 'Take out');
    const submitButton = screen.getByRole('button', {name: 'Take out'});

    await act(async () => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
    });

    expect(await screen.findByLabelText('9 of 10 left')).toBeOnTheScreen();
    expect(session.records.listRecords('ledger')).toHaveLength(2);
  });

  it('adds the stepped count', async () => {
    const {user} = await renderBox();

    await pressButtons(user, 'Add', 'One more', 'Add to the box');

    expect(await screen.findByLabelText('12 of 12 left')).toBeOnTheScreen();
  });

  it('undoes an entry', async () => {
    const {user} = await renderBox([{count: 3, note: 'A gift'}]);

    await pressButtons(user, /A gift/, 'Undo entry');

    expect(await screen.findByLabelText('10 of 10 left')).toBeOnTheScreen();
  });

  it('explains why an addition above the stock cannot be undone', async () => {
    const {user} = await renderBox([{count: 3}]);

    await pressButtons(user, /Box added/);

    expect(await screen.findByText(/^Only 7 left, so/)).toBeOnTheScreen();
  });

  it('hides Add while the balance is negative', async () => {
    await renderBox([{count: 10}, {count: 1}]);

    expect(screen.queryByRole('button', {name: 'Add'})).toBeNull();
  });

  it('corrects a negative balance through a recount', async () => {
    const {user, session} = await renderBox([{count: 10}, {count: 1}]);

    await pressButtons(user, 'Recount', 'Save the count');

    expect(readBalance(session.records)).toBe(0);
  });

  it('refuses a correction above 500 at the count field', async () => {
    const {user} = await renderBox();
    await pressButtons(user, 'More actions', 'Recount');
    await user.paste(screen.getByLabelText('Cigars in the box now'), '511');

    await pressButtons(user, 'Save the count');

    expect(await screen.findByRole('alert')).toHaveTextContent(/500 at most/);
  });

  it('deletes the box after a confirmation', async () => {
    const {user, session} = await renderBox();

    await pressButtons(user, 'More actions', 'Delete box', 'Delete box');

    expect(session.records.listRecords('boxes')).toEqual([]);
  });

  it('says so if the box does not exist', async () => {
    await renderScreen('BoxDetail', {params: {boxId: 'missing'}});

    expect(screen.getByText('Box not found')).toBeOnTheScreen();
  });
});
