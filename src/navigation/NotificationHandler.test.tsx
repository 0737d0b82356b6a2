import {act, screen, waitFor} from '@testing-library/react-native';
import {renderSignedOutApp} from '../../dev/jest/renderApp';
import {
  buildBox,
  buildLedgerEntry,
  buildMember,
} from '../../dev/testing/builders';
import {buildDeskThread, buildLetter} from '../../dev/testing/clubBuilders';
import {
  buildAttendees,
  buildGathering,
  buildGatheringDocuments,
} from '../../dev/testing/gatheringBuilders';
import {buildPrefsWithout} from '../../dev/testing/notificationBuilders';

const member = buildMember();
const documents = {
  ...buildGatheringDocuments(
    buildGathering({id: 'dinner'}),
    buildAttendees({[member.id]: 'waitlisted'}),
  ),
  letters: [buildLetter({id: 'winter', title: 'Winter letter'})],
  deskThreads: [buildDeskThread({memberId: member.id})],
};
const ageingBoxChanges = [
  {
    type: 'save',
    collection: 'boxes',
    content: buildBox({id: 'box', readyOn: '2093-01-16'}),
  },
  {
    type: 'save',
    collection: 'ledger',
    content: buildLedgerEntry({boxId: 'box'}),
  },
];
const letterTarget = {name: 'Letter', params: {letterId: 'winter'}};

async function renderHome(prepareGateways?) {
  const testContext = await renderSignedOutApp({
    member,
    documents,
    prepareGateways,
  });
  const {sessionStore, user} = testContext;
  await act(async () => {
    await sessionStore.getState().signIn('username', 'password');
    const {records} = sessionStore.getState().phase.session;
    await records.commitChanges(() => ageingBoxChanges);
  });
  await user.press(
    await screen.findByRole('button', {name: 'I am of legal smoking age'}),
  );
  await screen.findByRole('tab', {name: 'Home'});
  return testContext;
}

function pressNotification({notifications}, target) {
  return act(async () => notifications.pressNotification({target}));
}

describe('NotificationHandler', () => {
  it('opens one screen for two presses on a notification', async () => {
    const {gateways} = await renderHome();

    await pressNotification(gateways, letterTarget);
    await pressNotification(gateways, letterTarget);

    expect(
      await screen.findAllByText('Winter letter', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(1);
  });

  it('closes the sheet of the screen that a notification covers', async () => {
    const {gateways, user} = await renderHome();
    await user.press(screen.getByLabelText('Quick entry'));
    await user.press(screen.getByLabelText('4 stars'));
    await user.press(screen.getByLabelText('Back'));
    await screen.findByText('Keep editing');

    await pressNotification(gateways, letterTarget);

    expect(screen.queryByText('Keep editing')).toBeNull();
  });

  it('does not ask for the permission at launch', async () => {
    const {gateways} = await renderHome();

    expect(gateways.notifications.getState().permission).toBe('undetermined');
  });

  it.each([
    {name: 'GatheringDetail', params: {gatheringId: 'dinner'}},
    {name: 'BoxDetail', params: {boxId: 'box'}},
    {name: 'DeskThreadList'},
  ])('asks for the permission on $name', async route => {
    const {gateways} = await renderHome();

    await pressNotification(gateways, route);

    await waitFor(() =>
      expect(gateways.notifications.getState().permission).toBe('granted'),
    );
  });

  it('cancels the reminder of a box when the ready toggle is turned off', async () => {
    const {gateways, backend} = await renderHome(({notifications}) =>
      notifications.setState({permission: 'granted'}),
    );
    const getScheduled = () => gateways.notifications.getState().scheduled;
    await waitFor(() => expect(getScheduled()).toHaveLength(1));

    await act(async () =>
      backend
        .getMemberObserver()
        .onChange({...member, notifyPrefs: buildPrefsWithout('ready')}),
    );

    expect(getScheduled()).toEqual([]);
  });
});
