import {renderScreen} from '../../../dev/jest/renderApp';
import {act, screen} from '@testing-library/react-native';
import {buildMember} from '../../../dev/testing/builders';
import {
  buildDeskMessage,
  buildDeskThread,
} from '../../../dev/testing/clubBuilders';
import {
  DESK_MESSAGE_MAX_COUNT,
  DESK_OPEN_THREAD_MAX_COUNT,
} from '../../constants/limits';
import {AppError} from '../../models/appError';

const member = buildMember();

function renderThread({sendDeskMessage, ...threadFields} = {}) {
  const thread = buildDeskThread({memberId: member.id, ...threadFields});
  return renderScreen('DeskThread', {
    member,
    params: {threadId: thread.id},
    documents: {deskThreads: [thread]},
    functions: {sendDeskMessage},
  });
}

async function renderDraft(draft, options = {}) {
  const testContext = await renderThread(options);
  const field = await screen.findByLabelText('Write a reply');
  await testContext.user.paste(field, draft);
  return {...testContext, field};
}

describe('DeskThreadScreen', () => {
  it('refuses to send offline and keeps the text', async () => {
    const {user, gateways, field} = await renderDraft('Thank you');
    await act(async () => gateways.network.setOnline(false));

    await user.press(screen.getByLabelText('Send'));

    expect(screen.getByRole('alert')).toHaveTextContent('Connection needed');
    expect(field).toHaveDisplayValue('Thank you');
  });

  it('keeps only the text that was typed during a send', async () => {
    let resolveRequest;
    const {user, field} = await renderDraft('Thank you.', {
      sendDeskMessage: () => new Promise(resolve => (resolveRequest = resolve)),
    });
    await user.press(screen.getByLabelText('Send'));

    await user.paste(field, 'Thank you. Also');
    await act(async () => resolveRequest({}));

    expect(field).toHaveDisplayValue('Also');
  });

  it('says how far a message is over the limit', async () => {
    await renderDraft('a'.repeat(2003));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Keep it to 2,000 characters: remove 3.',
    );
  });

  it('offers a new request instead of the reply field of a full thread', async () => {
    await renderThread({
      messages: Array.from({length: DESK_MESSAGE_MAX_COUNT}, () =>
        buildDeskMessage(),
      ),
    });

    expect(await screen.findByLabelText('New request')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a reply')).toBeNull();
  });
});

describe('NewDeskThreadScreen', () => {
  it('names the open thread limit when the server refuses', async () => {
    const createDeskThread = jest
      .fn()
      .mockRejectedValue(new AppError('deskOpenThreadLimit', 'limit reached'));
    const {user} = await renderScreen('NewDeskThread', {
      functions: {createDeskThread},
    });
    await user.paste(screen.getByLabelText('Subject'), 'A locker');
    await user.paste(screen.getByLabelText('Message'), 'Is one free?');

    await user.press(screen.getByLabelText('Send to the desk'));

    expect(
      await screen.findByText(`${DESK_OPEN_THREAD_MAX_COUNT} open threads`, {
        exact: false,
      }),
    ).toBeOnTheScreen();
  });
});

describe('DeskThreadListScreen', () => {
  it('marks a reply as new until its thread is opened', async () => {
    const thread = buildDeskThread({
      memberId: member.id,
      status: 'answered',
      messages: [buildDeskMessage({from: 'staff'})],
    });
    const {user} = await renderScreen('DeskThreadList', {
      member,
      documents: {deskThreads: [thread]},
    });

    await user.press(await screen.findByText('New reply'));
    await user.press(screen.getByLabelText('Back'));

    expect(screen.getByRole('button', {name: /A guest/})).toHaveTextContent(
      /Answered/,
    );
  });
});

describe('DeskInboxScreen', () => {
  const documents = {
    deskThreads: [
      buildDeskThread({
        seatNumber: '1',
        messages: [buildDeskMessage({at: 2000})],
      }),
      buildDeskThread({
        seatNumber: '2',
        messages: [buildDeskMessage({at: 1000}), buildDeskMessage({at: 3000})],
      }),
      buildDeskThread({seatNumber: '3', status: 'answered'}),
    ],
  };

  it('lists the members of open threads, longest waiting first', async () => {
    await renderScreen('DeskInbox', {
      member: buildMember({role: 'staff'}),
      documents,
    });

    const labels = await screen.findAllByText(/· Seat/);

    expect(labels.map(({props}) => props.children)).toEqual([
      'Elena Marsh\u00a0· Seat 2',
      'Elena Marsh\u00a0· Seat 1',
    ]);
  });

  it('is refused to a member', async () => {
    await renderScreen('DeskInbox', {documents});

    expect(screen.getByText('For club staff')).toBeOnTheScreen();
  });
});
