import {renderScreen} from '../../../dev/jest/renderApp';
import {act, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit/math';
import {buildSeedPassCode} from '../../../dev/seed/passTokens';
import {buildMember} from '../../../dev/testing/builders';
import {
  buildAttendees,
  buildGathering,
  buildGatheringDocuments,
} from '../../../dev/testing/gatheringBuilders';

const PASS_CODE = buildSeedPassCode('winterTable', 'amara');
const member = {displayName: 'Amara Osei', seatNumber: '3'};
const checkedInAt = new Date(2027, 0, 10, 19, 34).getTime();
const staffOptions = {
  member: buildMember({role: 'staff'}),
  documents: buildGatheringDocuments(buildGathering({id: 'winterTable'})),
};

describe('PassScannerScreen', () => {
  async function renderScanner(outcome = 'checkedIn', permission = 'granted') {
    const checkInMember = jest.fn(() => ({outcome, member, checkedInAt}));
    const testContext = await renderScreen('PassScanner', {
      ...staffOptions,
      functions: {checkInMember},
      prepareGateways: ({scanner}) => scanner.state.setState({permission}),
    });
    function scanFrames(code: string, frameCount = 1) {
      return act(async () =>
        range(frameCount).forEach(() =>
          testContext.gateways.scanner.scanCode(code),
        ),
      );
    }
    return {...testContext, checkInMember, scanFrames};
  }

  it('sends one request for a pass in 30 frames and keeps its result', async () => {
    const {checkInMember, scanFrames} = await renderScanner();

    await scanFrames(PASS_CODE, 15);
    await scanFrames(PASS_CODE, 15);

    expect(checkInMember).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Amara Osei')).toBeOnTheScreen();
    expect(screen.getByText('Seat No. 3')).toBeOnTheScreen();
  });

  it.each([
    ['checkedIn', 'Checked in · 19:34', 'success'],
    ['alreadyCheckedIn', 'Arrived at 19:34', 'error'],
    ['otherGathering', 'Another gathering’s pass', 'error'],
    ['notGoing', 'Not going', 'error'],
    ['suspended', 'Membership suspended', 'error'],
  ])('reports %s as "%s" with %s feedback', async (outcome, text, feedback) => {
    const {gateways, scanFrames} = await renderScanner(outcome);

    await scanFrames(PASS_CODE);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(gateways.haptics.triggeredFeedback).toEqual([feedback]);
  });

  it.each(['https://example.com', 'anilla-pass:short'])(
    'rejects the code "%s" without a request',
    async code => {
      const {checkInMember, scanFrames} = await renderScanner();

      await scanFrames(code);

      expect(screen.getByText('Not a valid pass')).toBeOnTheScreen();
      expect(checkInMember).not.toHaveBeenCalled();
    },
  );

  it('reports a scan made offline', async () => {
    const {gateways, scanFrames} = await renderScanner();
    await act(async () => gateways.network.setOnline(false));

    await scanFrames(PASS_CODE);

    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  });

  it('offers Settings after the camera permission is refused', async () => {
    const {user, gateways} = await renderScanner('checkedIn', 'denied');

    await user.press(screen.getByLabelText('Allow camera'));
    await user.press(await screen.findByLabelText('Open Settings'));

    expect(gateways.links.openedUrls).toEqual(['app-settings:']);
  });
});

describe('AttendeeListScreen', () => {
  const reference = {gatheringId: 'winterTable', memberId: 'amara'};

  async function renderAttendee(initialState) {
    let state = initialState;
    const functions = {
      listAttendees: () =>
        buildAttendees({amara: state}).map(attendee => ({
          ...attendee,
          ...member,
        })),
      checkInMember() {
        state = 'checked_in';
        return {outcome: 'checkedIn', member, checkedInAt};
      },
      undoCheckIn: jest.fn(),
      removeAttendee: jest.fn(),
    };
    const params = {gatheringId: 'winterTable'};
    const {user} = await renderScreen('AttendeeList', {
      ...staffOptions,
      params,
      functions,
    });
    return {user, functions};
  }

  it('checks a member in by name', async () => {
    const {user} = await renderAttendee('going');

    await user.press(await screen.findByLabelText('Check in Amara Osei'));

    expect(await screen.findByText(/^Seat No. 3 · in at/)).toBeOnTheScreen();
  });

  it('undoes a check-in', async () => {
    const {user, functions} = await renderAttendee('checked_in');

    await user.press(
      await screen.findByLabelText('Undo check-in of Amara Osei'),
    );

    expect(functions.undoCheckIn).toHaveBeenCalledWith(reference);
  });

  it('removes a member after a confirmation', async () => {
    const {user, functions} = await renderAttendee('going');

    await user.press(await screen.findByLabelText('Remove Amara Osei'));
    await user.press(await screen.findByLabelText('Remove'));

    expect(functions.removeAttendee).toHaveBeenCalledWith(reference);
  });
});
