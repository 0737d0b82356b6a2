import {renderScreen, renderTab} from '../../../dev/jest/renderApp';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {buildTasting} from '../../../dev/testing/builders';

async function fillRequiredFields(user) {
  await user.paste(screen.getByLabelText('Cigar'), 'Trinidad Reyes');
  await user.press(screen.getByRole('radio', {name: '4 stars'}));
}

function pressSave(user) {
  return user.press(screen.getByRole('button', {name: 'Save'}));
}

describe('QuickEntryScreen', () => {
  it('repeats an entry in four presses from Home', async () => {
    const {user, session} = await renderTab('Home', {
      records: {
        tastings: [
          buildTasting({cigarName: 'Trinidad Reyes', place: 'Terrace'}),
        ],
      },
    });

    await user.press(screen.getByRole('button', {name: 'Quick entry'}));
    await user.press(screen.getByRole('radio', {name: 'Trinidad Reyes'}));
    await user.press(screen.getByRole('radio', {name: '5 stars'}));
    await pressSave(user);

    expect(session.records.listRecords('tastings')[1]).toMatchObject({
      cigarName: 'Trinidad Reyes',
      place: 'Terrace',
      rating: 5,
    });
  });

  it.each(['Name the cigar.', 'Choose a rating from 1 to 5.'])(
    'shows "%s" for an empty form',
    async expectedMessage => {
      const {user} = await renderScreen('QuickEntry');

      await pressSave(user);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('shows no error for a name that is cleared before a save', async () => {
    const {user} = await renderScreen('QuickEntry');
    await user.paste(screen.getByLabelText('Cigar'), 'Trinidad');

    await user.clear(screen.getByLabelText('Cigar'));

    expect(screen.queryByText('Name the cigar.')).toBeNull();
  });

  it('does not save a line of 141 characters', async () => {
    const {user, session} = await renderScreen('QuickEntry');
    await fillRequiredFields(user);
    await user.paste(screen.getByLabelText('One line'), 'a'.repeat(141));

    await pressSave(user);

    expect(session.records.listRecords('tastings')).toEqual([]);
  });

  it('counts an emoji as one character', async () => {
    const {user} = await renderScreen('QuickEntry');

    await user.paste(screen.getByLabelText('One line'), `${'a'.repeat(139)}🔥`);

    expect(screen.getByText('140 / 140')).toBeOnTheScreen();
  });

  it('reports a failed local write and keeps the form', async () => {
    const {user, member} = await renderScreen('QuickEntry');
    jest
      .spyOn(createAsyncStorage(`member-${member.id}`), 'setMany')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await fillRequiredFields(user);

    await pressSave(user);

    expect(
      await screen.findByText(/Could not save on this phone/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Cigar')).toHaveDisplayValue('Trinidad Reyes');
  });

  it('asks before discarding typed text', async () => {
    const {user} = await renderScreen('QuickEntry');
    await fillRequiredFields(user);

    await user.press(screen.getByRole('button', {name: 'Back'}));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes when the member confirms the discard', async () => {
    const {user} = await renderScreen('QuickEntry');
    await fillRequiredFields(user);
    await user.press(screen.getByRole('button', {name: 'Back'}));

    await user.press(await screen.findByRole('button', {name: 'Discard'}));

    expect(screen.queryByLabelText('Cigar')).not.toBeOnTheScreen();
  });
});
