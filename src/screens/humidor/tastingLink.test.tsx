import {renderScreen} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {buildLedgerEntry, buildTasting} from '../../../dev/testing/builders';
import {buildHumidorRecords} from '../../../dev/testing/humidorBuilders';
import {readBalance} from '../../../dev/testing/humidorRepositories';

const {boxes, ledger} = buildHumidorRecords({id: 'box', quantity: 10});

it('"Smoke one" removes one cigar when its tasting is saved', async () => {
  const {user} = await renderScreen('BoxDetail', {
    params: {boxId: 'box'},
    records: {boxes, ledger},
  });

  await user.press(screen.getByText('Smoke one'));
  await user.press(await screen.findByLabelText('4 stars'));
  await user.press(screen.getByLabelText('Save'));

  expect(await screen.findByLabelText('9 of 10 left')).toBeOnTheScreen();
});

it('Take out links the chosen tasting', async () => {
  const {user, session} = await renderScreen('StockForm', {
    params: {boxId: 'box', operation: 'remove'},
    records: {boxes, ledger, tastings: [buildTasting({cigarName: 'Reyes'})]},
  });

  await user.press(screen.getByText('Not linked to a tasting'));
  await user.press(screen.getByRole('radio', {name: /Reyes/}));
  await user.press(screen.getByLabelText('Take out'));

  expect(session.records.listRecords('tastings')[0].boxId).toBe('box');
});

it("Take out offers the tastings of the box's cigar first", async () => {
  const tastings = [
    buildTasting({cigarName: 'Reyes', takenAt: 2000}),
    buildTasting({cigarName: 'partagas d4', takenAt: 1000}),
  ];
  const {user} = await renderScreen('StockForm', {
    params: {boxId: 'box', operation: 'remove'},
    records: {boxes, ledger, tastings},
  });

  await user.press(screen.getByText('Not linked to a tasting'));

  const [firstOption] = screen.getAllByRole('radio', {name: /Reyes|d4/});
  expect(firstOption).toHaveTextContent(/^partagas d4/);
});

describe('deleting a linked tasting', () => {
  it.each([
    ['Delete and put it back', {tastingCount: 0, stock: 10}],
    ['Delete and leave it out', {tastingCount: 0, stock: 9}],
    ['Cancel', {tastingCount: 1, stock: 9}],
  ])('with "%s" leaves %j', async (buttonLabel, expected) => {
    const linkedEntry = buildLedgerEntry({
      id: 'first_tasting',
      boxId: 'box',
      direction: 'out',
      count: 1,
    });
    const {user, session} = await renderScreen('TastingDetail', {
      params: {tastingId: 'first'},
      records: {
        boxes,
        ledger: [...ledger, linkedEntry],
        tastings: [buildTasting({id: 'first', boxId: 'box'})],
      },
    });

    await user.press(screen.getByLabelText('Delete tasting'));
    await user.press(await screen.findByText(buttonLabel));

    expect({
      tastingCount: session.records.listRecords('tastings').length,
      stock: readBalance(session.records),
    }).toEqual(expected);
  });
});
