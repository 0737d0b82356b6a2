import {renderScreen, renderTab} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {
  buildFullTasting,
  buildTastingDraft,
} from '../../../dev/testing/diaryBuilders';
import {FLAVOUR_TAGS} from '../../domain/diary/flavours';
import {readTastingDrafts} from '../../services/tastingDraftService';

function renderTastingScreen(name, fields = {}, options = {}) {
  return renderScreen(name, {
    params: {tastingId: 'tasting'},
    records: {tastings: [buildFullTasting({id: 'tasting', ...fields})]},
    ...options,
  });
}

describe('TastingDetailScreen', () => {
  it('opens from the last tasting on Home', async () => {
    const {user} = await renderTab('Home', {
      records: {tastings: [buildFullTasting()]},
    });

    await user.press(screen.getByText('Cohiba Siglo VI'));

    expect(screen.getByLabelText('Share card')).toBeOnTheScreen();
  });

  it('shows the fields of a full tasting', async () => {
    await renderTastingScreen('TastingDetail');

    for (const text of [
      /Terrace/,
      'Cedar',
      'Honey arrives.',
      'Construction',
      '85 min',
      'Cañonazo',
      'Aged rum',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('deletes the tasting together with its draft', async () => {
    const storedValues = {
      'draft/tasting/tasting': buildTastingDraft('tasting', {line: 'An edit'}),
    };
    const {user, session} = await renderTastingScreen(
      'TastingDetail',
      {},
      {storedValues},
    );
    await user.press(screen.getByLabelText('Delete tasting'));

    await user.press(await screen.findByText('Delete tasting'));

    expect(session.records.listRecords('tastings')).toEqual([]);
    expect(await readTastingDrafts(session.storage)).toEqual([]);
  });

  it('explains a tasting that no longer exists', async () => {
    await renderScreen('TastingDetail', {params: {tastingId: 'deleted'}});

    expect(
      screen.getByText('This tasting is no longer in your diary.'),
    ).toBeOnTheScreen();
  });
});

describe('ShareCardScreen', () => {
  it("omits the member's name, seat, place and date", async () => {
    await renderTastingScreen('ShareCard');

    expect(screen.getByText('Cohiba Siglo VI')).toBeOnTheScreen();
    expect(screen.queryByText(/Elena|14|Terrace|2026/)).not.toBeOnTheScreen();
  });

  it('counts the flavours that do not fit', async () => {
    await renderTastingScreen('ShareCard', {flavours: FLAVOUR_TAGS});

    expect(screen.getByText(/White pepper · \+40\smore$/)).toBeOnTheScreen();
  });
});
