import {renderScreen, renderTab} from '../../../dev/jest/renderApp';
import {act, screen} from '@testing-library/react-native';
import {
  buildBox,
  buildLedgerEntry,
  buildTasting,
} from '../../../dev/testing/builders';
import {buildRegisterCigar} from '../../../dev/testing/diaryBuilders';

const documents = {
  registerCigars: [
    buildRegisterCigar({id: 'd4', factory: ''}),
    buildRegisterCigar({
      id: 'reyes',
      brand: 'Trinidad',
      name: 'Reyes',
      strength: 'medium',
    }),
  ],
};

function renderCigarScreen(options = {}) {
  return renderScreen('RegisterCigar', {
    params: {cigarId: 'd4'},
    documents,
    ...options,
  });
}

describe('RegisterScreen', () => {
  it('counts the results of a search', async () => {
    const {user} = await renderTab('Register', {documents});

    await user.paste(
      await screen.findByLabelText('Search the register'),
      'partagas',
    );

    expect(screen.getByText('1 cigar')).toBeOnTheScreen();
  });

  it('filters by a value of an expanded facet', async () => {
    const {user} = await renderTab('Register', {documents});
    await user.press(await screen.findByLabelText('Strength'));

    await user.press(await screen.findByLabelText('Medium'));

    expect(screen.getByText(/Trinidad|Partagás/)).toHaveTextContent(
      'Trinidad Reyes',
    );
  });

  it('clears filters that match nothing', async () => {
    const {user} = await renderTab('Register', {documents});
    await user.press(await screen.findByLabelText('Favourite'));

    await user.press(screen.getByLabelText('Show all cigars'));

    expect(screen.getByText('2 cigars')).toBeOnTheScreen();
  });

  it.each([
    ['You are offline', {documents, isOnline: false}],
    [
      'Could not load the register',
      {documents: {registerCigars: new Error('internal')}},
    ],
    ['The register is empty', {}],
  ])('shows "%s" without cigars', async (expectedTitle, options) => {
    await renderTab('Register', options);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('RegisterCigarScreen', () => {
  it('shows the fields of the cigar', async () => {
    await renderCigarScreen();

    for (const text of [
      '124 mm',
      '50',
      'Full',
      'Robustos',
      'Cuban',
      'Unknown',
      'Allow about 55 minutes.',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('stores marks offline', async () => {
    const {user, session, gateways} = await renderCigarScreen();
    await act(async () => gateways.network.setOnline(false));

    await user.press(await screen.findByLabelText('Tried'));
    await user.press(screen.getByLabelText('Favourite'));

    expect(session.records.listRecords('marks')).toMatchObject([
      {registerCigarId: 'd4', wantToTry: false, tried: true, favourite: true},
    ]);
  });

  it('lists linked and typed tastings of the cigar', async () => {
    const tastings = [
      buildTasting({registerCigarId: 'd4', rating: 5}),
      buildTasting({cigarName: 'partagas d4', rating: 4}),
      buildTasting({cigarName: 'Partagás Shorts', rating: 1}),
    ];

    await renderCigarScreen({records: {tastings}});

    expect(await screen.findByText('2 times · rated 4.5')).toBeOnTheScreen();
  });

  it('shows the stock in the humidor', async () => {
    await renderCigarScreen({
      records: {
        boxes: [buildBox({id: 'box', registerCigarId: 'd4'})],
        ledger: [buildLedgerEntry({boxId: 'box', count: 18})],
      },
    });

    expect(await screen.findByText('18 in your humidor')).toBeOnTheScreen();
  });

  it('starts a tasting of the cigar', async () => {
    const {user} = await renderCigarScreen();

    await user.press(await screen.findByLabelText('Log a tasting'));

    expect(await screen.findByLabelText('Cigar')).toHaveDisplayValue(
      'Partagás Serie D No. 4',
    );
  });
});
