import {renderScreen, renderTab} from '../../../dev/jest/renderApp';
import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {buildMember} from '../../../dev/testing/builders';
import {
  buildAttendees,
  buildGathering,
  buildGatheringDocuments,
} from '../../../dev/testing/gatheringBuilders';

const params = {gatheringId: 'winterTable'};

function buildOptions(states = {}, gatheringFields = {}) {
  return {
    params,
    member: buildMember({id: 'self'}),
    documents: buildGatheringDocuments(
      buildGathering({id: params.gatheringId, ...gatheringFields}),
      buildAttendees(states, {
        checkedInAt: new Date(2027, 0, 10, 19, 34).getTime(),
      }),
    ),
    functions: {replyToGathering: jest.fn(({reply}) => ({state: reply}))},
  };
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('Home', () => {
  it('shows an open offer with its remaining time', async () => {
    await renderTab('Home', buildOptions({self: 'offered'}));

    expect(
      await screen.findByText(/held for you for (2 h|1 h 5\d min)$/),
    ).toBeOnTheScreen();
  });

  it('shows an open offer above an earlier gathering', async () => {
    const options = buildOptions({self: 'offered'});
    options.documents.gatherings.push(buildGathering({startsAt: Date.now()}));

    await renderTab('Home', options);

    const overlines = await screen.findAllByText(/^Next gathering|^A place/);
    expect(overlines[0]).toHaveTextContent('A place has come free');
  });

  it('does not show a cancelled gathering as the next one', async () => {
    await renderTab('Home', buildOptions({}, {status: 'cancelled'}));

    expect(await screen.findByText('No gathering scheduled')).toBeOnTheScreen();
  });
});

describe('GatheringListScreen', () => {
  it('shows a past gathering only after its section is expanded', async () => {
    const {user} = await renderTab(
      'Gatherings',
      buildOptions({}, {startsAt: Date.UTC(2025, 0, 10)}),
    );
    const heading = await screen.findByLabelText('Past gatherings');
    expect(screen.queryByText('The Winter Table')).toBeNull();

    await user.press(heading);

    expect(await screen.findByText('The Winter Table')).toBeOnTheScreen();
  });
});

describe('GatheringDetailScreen', () => {
  it('updates the seats left while it is open', async () => {
    const {backend} = await renderScreen('GatheringDetail', buildOptions());
    const {attendanceCounts} = buildOptions({a: 'going'}).documents;

    await act(async () =>
      backend.setDocuments('attendanceCounts', attendanceCounts),
    );

    expect(await screen.findByText('23 of 24 seats left')).toBeOnTheScreen();
  });

  it('asks the server for a gathering that the loaded list lacks', async () => {
    const options = buildOptions();
    const {backend} = await renderScreen('GatheringDetail', options);
    const serverGatherings = [];

    await act(async () => {
      backend.setDocuments('gatherings', serverGatherings);
      serverGatherings.push({
        ...options.documents.gatherings[0],
        venue: 'The Cellar',
      });
    });

    expect(await screen.findByText('The Cellar')).toBeOnTheScreen();
  });

  it('replaces the reply control of a cancelled gathering with a banner', async () => {
    await renderScreen(
      'GatheringDetail',
      buildOptions({}, {status: 'cancelled'}),
    );

    expect(await screen.findByText(/has been cancelled/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Going')).toBeNull();
  });

  it('tells a waitlisted member that offers end at the start', async () => {
    const startsAt = Date.now() - 60_000;

    await renderScreen(
      'GatheringDetail',
      buildOptions({self: 'waitlisted'}, {startsAt}),
    );

    expect(
      await screen.findByText(/no more seats are offered/),
    ).toBeOnTheScreen();
  });

  it('does not queue a reply made offline', async () => {
    const options = buildOptions();
    const {user, gateways} = await renderScreen('GatheringDetail', options);
    await act(async () => gateways.network.setOnline(false));

    await user.press(screen.getByLabelText('Going'));
    await screen.findByText('Connection needed');
    await act(async () => gateways.network.setOnline(true));

    expect(options.functions.replyToGathering).not.toHaveBeenCalled();
  });

  it.each([
    ['Give up seat', 1],
    ['Keep my seat', 0],
  ])(
    'after "%s" in the confirmation, sends %i replies',
    async (label, callCount) => {
      const options = buildOptions({self: 'going'});
      const {user} = await renderScreen('GatheringDetail', options);

      await user.press(screen.getByLabelText('Not going'));
      await user.press(await screen.findByLabelText(label));

      expect(options.functions.replyToGathering).toHaveBeenCalledTimes(
        callCount,
      );
    },
  );

  it('opens Settings from the calendar refusal', async () => {
    const {user, gateways} = await renderScreen(
      'GatheringDetail',
      buildOptions(),
    );
    gateways.calendar.state.setState({isAccessGranted: false});

    await user.press(screen.getByLabelText('Add to calendar'));
    await user.press(await screen.findByLabelText('Open Settings'));

    expect(gateways.links.openedUrls).toEqual(['app-settings:']);
  });
});

describe('PassScreen', () => {
  it('shows the opening time instead of the code until 24 hours before the start', async () => {
    const startsAt = new Date(2099, 0, 10, 19, 30).getTime();
    await renderScreen('Pass', buildOptions({self: 'going'}, {startsAt}));

    expect(await screen.findByText('Fri 9 Jan, 19:30')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Pass code')).toBeNull();
  });

  it('shows the time of the check-in', async () => {
    await renderScreen('Pass', buildOptions({self: 'checked_in'}));

    expect(await screen.findByText('Checked in at 19:34')).toBeOnTheScreen();
  });

  it('removes the code when the seat is given up', async () => {
    const options = buildOptions({self: 'going'});
    const {backend} = await renderScreen('Pass', options);
    const revokedRsvp = {...options.documents.rsvps[0], state: 'not_going'};

    await act(async () => backend.setDocuments('rsvps', [revokedRsvp]));

    expect(await screen.findByText('No pass to show')).toBeOnTheScreen();
  });

  it.each([
    ['leaving', user => user.press(screen.getByLabelText('Back'))],
    ['backgrounding', () => act(async () => focusManager.setFocused(false))],
  ])('raises the brightness until %s', async (_name, hideScreen) => {
    const {user, gateways} = await renderScreen(
      'Pass',
      buildOptions({self: 'going'}),
    );
    await screen.findByLabelText('Pass code');
    expect(gateways.brightness.isMaximized).toBe(true);

    await hideScreen(user);

    expect(gateways.brightness.isMaximized).toBe(false);
  });
});
