import {range} from 'es-toolkit/math';
import {doc, getDoc} from 'firebase/firestore';
import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {
  updateServerMember,
  writeServerDocuments,
} from '../../dev/backend/serverData';
import {
  buildDeskMessage,
  buildDeskThread,
} from '../../dev/testing/clubBuilders';
import {createSignedInClient} from '../../dev/testing/testClients';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  closeDeskThreadContract,
  createDeskThreadContract,
  sendDeskMessageContract,
} from '../../src/models/callables/desk';
import {callFunction} from '../../src/services/callableService';
import {generateId} from '../../src/services/ids';

const threads = adminFirestore.collection('deskThreads');
const callers = {};

async function createCaller(overrides) {
  const member = await createTestMember(overrides);
  return {id: member.id, client: await createSignedInClient(member)};
}

async function seedThreads(count, fields = {}) {
  const documents = range(count).map(() =>
    buildDeskThread({memberId: callers.owner.id, ...fields}),
  );
  await writeServerDocuments('deskThreads', documents);
  return documents.map(({id}) => id);
}

async function readThread(threadId) {
  return (await threads.doc(threadId).get()).data();
}

function createThread(caller, threadId, fields = {}) {
  return callFunction(callers[caller].client, createDeskThreadContract, {
    threadId,
    subject: 'A locker',
    category: 'request',
    text: 'Is one free?',
    ...fields,
  });
}

function sendMessage(caller, threadId, messageId = generateId()) {
  return callFunction(callers[caller].client, sendDeskMessageContract, {
    threadId,
    messageId,
    text: `From ${caller}`,
  });
}

function closeThread(caller, threadId) {
  return callFunction(callers[caller].client, closeDeskThreadContract, {
    threadId,
  });
}

beforeAll(async () => {
  callers.owner = await createCaller({
    displayName: 'Ana Ruiz',
    seatNumber: '7',
  });
  callers.otherMember = await createCaller();
  callers.staff = await createCaller({role: 'staff'});
});

afterEach(async () => {
  const memberIds = Object.values(callers).map(({id}) => id);
  const snapshot = await threads.where('memberId', 'in', memberIds).get();
  await Promise.all(snapshot.docs.map(({ref}) => ref.delete()));
});

describe('createDeskThread', () => {
  it('opens a thread with the caller’s name and seat', async () => {
    const threadId = generateId();

    await createThread('owner', threadId);

    expect(await readThread(threadId)).toMatchObject({
      memberName: 'Ana Ruiz',
      seatNumber: '7',
      status: 'open',
      messages: [{from: 'member', text: 'Is one free?'}],
    });
  });

  it('leaves the thread unchanged on a retry', async () => {
    const [threadId] = await seedThreads(1, {status: 'answered'});

    await createThread('owner', threadId);

    expect((await readThread(threadId)).status).toBe('answered');
  });

  it.each([
    ['a blank message', {text: ' \n '}],
    ['a 2,001-character message', {text: 'a'.repeat(2001)}],
    ['a 121-character subject', {subject: 'a'.repeat(121)}],
  ])('refuses %s', async (_description, fields) => {
    await expect(
      createThread('owner', generateId(), fields),
    ).rejects.toMatchObject({code: 'invalidInput'});
  });
});

describe('sendDeskMessage', () => {
  it.each([
    ['staff', 'open', 'answered'],
    ['owner', 'answered', 'open'],
    ['owner', 'closed', 'open'],
  ])(
    'from %s changes the status %s to %s',
    async (caller, status, expectedStatus) => {
      const [threadId] = await seedThreads(1, {status});

      await sendMessage(caller, threadId);

      expect((await readThread(threadId)).status).toBe(expectedStatus);
    },
  );

  it('keeps two simultaneous messages', async () => {
    const [threadId] = await seedThreads(1);

    await Promise.all([
      sendMessage('owner', threadId),
      sendMessage('staff', threadId),
    ]);

    expect((await readThread(threadId)).messages).toHaveLength(3);
  });

  it('stores a retried message once', async () => {
    const [threadId] = await seedThreads(1);

    await sendMessage('owner', threadId, 'retried');
    await sendMessage('owner', threadId, 'retried');

    expect((await readThread(threadId)).messages).toHaveLength(2);
  });

  it('refuses the 101st message', async () => {
    const [threadId] = await seedThreads(1, {
      messages: range(99).map(() => buildDeskMessage()),
    });
    await sendMessage('owner', threadId);

    await expect(sendMessage('owner', threadId)).rejects.toMatchObject({
      code: 'deskThreadFull',
    });
  });
});

describe('closeDeskThread', () => {
  it.each(['owner', 'staff'])('closes a thread for %s', async caller => {
    const [threadId] = await seedThreads(1);

    await closeThread(caller, threadId);

    expect((await readThread(threadId)).status).toBe('closed');
  });
});

describe('the open thread limit', () => {
  it('refuses the 21st thread', async () => {
    await seedThreads(19);
    await createThread('owner', generateId());

    await expect(createThread('owner', generateId())).rejects.toMatchObject({
      code: 'deskOpenThreadLimit',
    });
  });

  it('refuses a message that would reopen a 21st thread', async () => {
    await seedThreads(20);
    const [threadId] = await seedThreads(1, {status: 'closed'});

    await expect(sendMessage('owner', threadId)).rejects.toMatchObject({
      code: 'deskOpenThreadLimit',
    });
  });
});

describe('another member', () => {
  function fetchThread(caller, threadId) {
    return getDoc(
      doc(callers[caller].client.firestore, 'deskThreads', threadId),
    );
  }

  it.each([
    ['read', fetchThread, 'permission-denied'],
    ['write in', sendMessage, 'deskThreadNotFound'],
    ['close', closeThread, 'deskThreadNotFound'],
    ['replace', createThread, 'invalidInput'],
  ])('cannot %s the thread', async (_action, sendRequest, code) => {
    const [threadId] = await seedThreads(1);

    await expect(sendRequest('otherMember', threadId)).rejects.toMatchObject({
      code,
    });
  });
});

describe('updateDeskMemberDetails', () => {
  it('copies a new seat to the member’s threads', async () => {
    const memberId = callers.otherMember.id;
    const [threadId] = await seedThreads(1, {memberId, seatNumber: null});

    await updateServerMember(memberId, {seatNumber: '21'});

    const seatNumber = await new Promise(resolve => {
      const unsubscribe = threads.doc(threadId).onSnapshot(snapshot => {
        if (snapshot.get('seatNumber') !== null) {
          unsubscribe();
          resolve(snapshot.get('seatNumber'));
        }
      });
    });
    expect(seatNumber).toBe('21');
  });
});
