import {renderScreen, renderTab} from '../../../dev/jest/renderApp';
import {screen, within} from '@testing-library/react-native';
import {buildHumidorRecords} from '../../../dev/testing/humidorBuilders';

describe('AgeingCalendarScreen', () => {
  async function openNextReadyMonth(...cigarNames) {
    const {user} = await renderScreen('AgeingCalendar', {
      records: buildHumidorRecords(
        ...cigarNames.map(cigarName => ({cigarName, readyOn: '2099-05-04'})),
      ),
    });
    await user.press(screen.getByRole('button', {name: 'Jump to May 2099'}));
    return user;
  }

  it('jumps to a ready date that is years away', async () => {
    await openNextReadyMonth('Siglo VI');

    expect(
      screen.getByRole('button', {name: '4 May 2099 · Siglo VI'}),
    ).toBeOnTheScreen();
  });

  it('offers each box of a date that has several', async () => {
    const user = await openNextReadyMonth('Siglo II', 'Siglo VI');

    await user.press(screen.getByRole('button', {name: /^4 May 2099/}));

    const sheet = within(screen.getByLabelText(/day 4 May$/));
    expect(sheet.getAllByRole('button', {name: /Siglo/})).toHaveLength(2);
  });
});

describe('ReadyBoxesCard', () => {
  let nowSpy;
  afterEach(() => nowSpy?.mockRestore());

  it('lists three boxes and counts the rest', async () => {
    const boxes = [1, 2, 3, 4, 5].map(day => ({readyOn: `2026-12-0${day}`}));

    await renderTab('Home', {records: buildHumidorRecords(...boxes)});

    expect(screen.getAllByText('Partagás Serie D No. 4')).toHaveLength(3);
    expect(screen.getByText('2 more')).toBeOnTheScreen();
  });

  it('lists a box from local midnight while the app stays open', async () => {
    const midnight = new Date(2027, 2, 1).getTime();
    nowSpy = jest.spyOn(Date, 'now').mockReturnValue(midnight - 100);
    await renderTab('Home', {
      records: buildHumidorRecords({readyOn: '2027-03-01'}),
    });
    expect(screen.getByText('Nothing is ready yet')).toBeOnTheScreen();

    nowSpy.mockReturnValue(midnight);

    expect(await screen.findByText('Ready today')).toBeOnTheScreen();
  });
});
