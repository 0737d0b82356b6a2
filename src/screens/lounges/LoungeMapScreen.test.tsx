import {renderScreen} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {buildLounge} from '../../../dev/testing/clubBuilders';

const lounges = [
  buildLounge({name: 'Harcourt & Vane'}),
  buildLounge({city: 'Paris', lat: 48.87, lng: 2.33}),
  buildLounge({city: 'Havana', lat: 23.11, lng: -82.37}),
];

describe('LoungeMapScreen', () => {
  it('hands directions to the maps app', async () => {
    const {user, gateways} = await renderScreen('LoungeMap', {
      documents: {lounges},
    });

    await user.press(
      await screen.findByLabelText('Directions to Harcourt & Vane'),
    );

    expect(gateways.links.openedUrls).toEqual([
      'https://maps.apple.com/?daddr=51.507400,-0.127800&q=Harcourt%20%26%20Vane',
    ]);
  });

  it('splits a pin of several cities when it is pressed', async () => {
    const {user} = await renderScreen('LoungeMap', {documents: {lounges}});

    await user.press(await screen.findByText('London +1'));

    expect(screen.getByLabelText('Paris: 1 lounge')).toBeOnTheScreen();
  });

  it('highlights the pin of a lounge that is pressed in the list', async () => {
    const {user} = await renderScreen('LoungeMap', {documents: {lounges}});

    await user.press(await screen.findByText('Harcourt & Vane'));

    expect(screen.getByLabelText('London: 1 lounge')).toBeSelected();
  });

  it('returns from a located lounge to the whole map', async () => {
    const {user} = await renderScreen('LoungeMap', {documents: {lounges}});
    await user.press(await screen.findByText('Harcourt & Vane'));

    await user.press(screen.getByRole('button', {name: 'Show all'}));

    expect(screen.getByText('London +1')).toBeOnTheScreen();
  });

  it('lists the other lounges when one document is malformed', async () => {
    const warningSpy = jest.spyOn(console, 'warn').mockImplementation();

    await renderScreen('LoungeMap', {
      documents: {lounges: [buildLounge({lat: 515.07}), ...lounges]},
    });

    expect(await screen.findAllByLabelText(/^Directions/)).toHaveLength(3);
    warningSpy.mockRestore();
  });
});
