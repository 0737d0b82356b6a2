import {onlineManager} from '@tanstack/react-query';
import {inMemoryPersistence} from 'firebase/auth';
import {URL as ReactNativeUrl} from 'react-native/Libraries/Blob/URL';
import {buildTasting} from '../../../dev/testing/builders';

const {createFirebaseClient} = jest.requireActual('../firebaseClient');
const {createFirestoreRecordServer} = jest.requireActual(
  './firestoreRecordServer',
);

const {firestoreLite} = createFirebaseClient(
  {apiKey: 'key', projectId: 'my-club'},
  inMemoryPersistence,
);
const server = createFirestoreRecordServer(firestoreLite, 'member');
let fetchMock;

function uploadTasting() {
  return server.uploadRecords([
    {collection: 'tastings', version: buildTasting(), syncState: 'pending'},
  ]);
}

beforeEach(() => {
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => {
  jest.restoreAllMocks();
  onlineManager.setOnline(true);
});

describe('uploadRecords', () => {
  it("commits to the project's database with React Native's URL class", async () => {
    jest
      .spyOn(globalThis, 'URL')
      .mockImplementation(url => new ReactNativeUrl(url));
    fetchMock.mockResolvedValue({ok: true, json: async () => ({})});

    await uploadTasting();

    expect(fetchMock).toHaveBeenCalledWith(
      'https://firestore.googleapis.com/v1/projects/my-club/databases/(default)/documents:commit?key=key',
      expect.anything(),
    );
  });

  it.each([
    [400, 'invalidInput'],
    [403, 'permissionDenied'],
    [503, 'connectionNeeded'],
  ])('rejects HTTP status %i as %s', async (status, expectedCode) => {
    fetchMock.mockResolvedValue(new Response('{}', {status}));

    await expect(uploadTasting()).rejects.toMatchObject({code: expectedCode});
  });

  it('rejects a failed connection as connectionNeeded', async () => {
    await expect(uploadTasting()).rejects.toMatchObject({
      code: 'connectionNeeded',
    });
  });

  it('does not log the records of a failed request', async () => {
    const warnSpy = jest.spyOn(console, 'warn');

    await expect(uploadTasting()).rejects.toThrow();

    expect(warnSpy).not.toHaveBeenCalled();
  });

  it('sends no request while the phone is offline', async () => {
    onlineManager.setOnline(false);

    await expect(uploadTasting()).rejects.toThrow();

    expect(fetchMock).not.toHaveBeenCalled();
  });
});
