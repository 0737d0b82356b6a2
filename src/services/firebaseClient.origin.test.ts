import {inMemoryPersistence} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {URL as ReactNativeUrl} from 'react-native/Libraries/Blob/URL';

const {createFirebaseClient} = jest.requireActual('./firebaseClient');

afterEach(() => jest.restoreAllMocks());

describe('createFirebaseClient', () => {
  it("sends a callable to the project's origin with React Native's URL class", async () => {
    jest
      .spyOn(globalThis, 'URL')
      .mockImplementation(url => new ReactNativeUrl(url));
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({status: 200, json: async () => ({result: null})});
    const {functions} = createFirebaseClient(
      {apiKey: 'key', projectId: 'my-club'},
      inMemoryPersistence,
    );

    await httpsCallable(functions, 'verifyMembership')();

    expect(fetchMock).toHaveBeenCalledWith(
      'https://us-central1-my-club.cloudfunctions.net/verifyMembership',
      expect.anything(),
    );
  });
});
