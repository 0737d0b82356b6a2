import {renderTab} from '../../../dev/jest/renderApp';
import {screen} from '@testing-library/react-native';
import {buildMember, buildTasting} from '../../../dev/testing/builders';

describe('TodayScreen', () => {
  it('invites a new member to log a tasting', async () => {
    await renderTab('Home');

    expect(screen.getByText('Log your first tasting')).toBeOnTheScreen();
  });

  it('shows the latest tasting', async () => {
    await renderTab('Home', {
      records: {
        tastings: [
          buildTasting({cigarName: 'Earlier', takenAt: 1}),
          buildTasting({cigarName: 'Latest', takenAt: 2}),
        ],
      },
    });

    expect(
      screen.getByRole('button', {name: /Last tasting/}),
    ).toHaveTextContent(/Latest/);
  });

  it.each([
    ['14', /No\. 14/],
    [null, /No seat yet/],
  ])('shows seatNumber %s as %s', async (seatNumber, expectedText) => {
    await renderTab('Home', {member: buildMember({seatNumber})});

    expect(screen.getByRole('button', {name: /Your seat/})).toHaveTextContent(
      expectedText,
    );
  });
});
