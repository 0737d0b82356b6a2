import {renderScreen} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {buildLetter} from '../../../dev/testing/clubBuilders';
import {toCalendarDate} from '../../models/fields';

function renderLetters(letters) {
  return renderScreen('LetterList', {documents: {letters}});
}

describe('LetterListScreen', () => {
  it('lists the letters issued by today, newest first', async () => {
    await renderLetters([
      buildLetter({title: 'Issue 1', issuedOn: '2020-01-03'}),
      buildLetter({title: 'Issue 2', issuedOn: toCalendarDate(Date.now())}),
      buildLetter({title: 'Issue 3', issuedOn: '2999-01-01'}),
    ]);

    const titles = await screen.findAllByText(/^Issue/);

    expect(titles.map(({props}) => props.children)).toEqual([
      'Issue 2',
      'Issue 1',
    ]);
  });

  it('removes the unread mark from the letter that was opened', async () => {
    const {user} = await renderLetters([
      buildLetter({title: 'Opened'}),
      buildLetter({title: 'Other'}),
    ]);

    await user.press(await screen.findByText('Opened'));
    await user.press(screen.getByLabelText('Back'));

    expect(screen.getByRole('button', {name: /Unread/})).toHaveTextContent(
      /Other/,
    );
  });

  it('marks all letters as read', async () => {
    const {user} = await renderLetters([buildLetter(), buildLetter()]);

    await user.press(await screen.findByLabelText('Mark all as read'));

    expect(screen.queryByText('Unread')).toBeNull();
  });

  it('does not mark a letter from before the member joined', async () => {
    await renderLetters([buildLetter({issuedOn: '2019-03-11'})]);

    expect(
      await screen.findByRole('button', {name: /11 March 2019/}),
    ).not.toHaveTextContent(/Unread/);
  });
});

describe('LetterScreen for a letter that the cached list lacks', () => {
  const options = {
    params: {letterId: 'new'},
    storedValues: {'cache/letters': []},
  };

  it('shows the letter from the server', async () => {
    await renderScreen('Letter', {
      ...options,
      documents: {letters: [buildLetter({id: 'new'})]},
    });

    expect(
      await screen.findByText('Take one reading a week.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [true, 'Letter not found'],
    [false, 'You are offline'],
  ])(
    'with isOnline %s and no such letter says "%s"',
    async (isOnline, expectedTitle) => {
      await renderScreen('Letter', {...options, isOnline});

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});
