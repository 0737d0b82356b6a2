import {renderTab} from '../../../dev/jest/renderApp';
import {act, screen} from '@testing-library/react-native';
import {buildTasting} from '../../../dev/testing/builders';
import {commitTastings} from '../../../dev/testing/recordChanges';

const records = {
  tastings: [
    buildTasting({
      cigarName: 'Bolívar Royal Coronas',
      takenAt: new Date(2026, 11, 31, 23, 59).getTime(),
    }),
    buildTasting({
      cigarName: 'Partagás Shorts',
      takenAt: new Date(2027, 0, 1).getTime(),
    }),
  ],
};

describe('DiaryScreen', () => {
  it('lists tastings newest first under month headings', async () => {
    await renderTab('Diary', {records});

    const texts = screen
      .getAllByText(/^(January|December|Bolívar|Partagás)/)
      .map(element => element.props.children);

    expect(texts).toEqual([
      'January 2027',
      'Partagás Shorts',
      'December 2026',
      'Bolívar Royal Coronas',
    ]);
  });

  it('lists only the tastings that match the search', async () => {
    const {user} = await renderTab('Diary', {records});

    await user.paste(screen.getByLabelText('Search your diary'), 'BOLIVAR');

    expect(screen.getByText(/Bolívar|Partagás/)).toHaveTextContent(
      'Bolívar Royal Coronas',
    );
  });

  it('repeats a query that has no results', async () => {
    const {user} = await renderTab('Diary', {records});

    await user.paste(
      screen.getByLabelText('Search your diary'),
      '<b>{{x}} $t(appName)',
    );

    expect(
      screen.getByText('Nothing matches “<b>{{x}} $t(appName)”.'),
    ).toBeOnTheScreen();
  });

  it('marks a pending tasting', async () => {
    const {session} = await renderTab('Diary', {records, isOnline: false});

    await act(() => commitTastings(session.records, [buildTasting()]));

    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  });
});
