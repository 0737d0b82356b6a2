import {enableNetwork} from 'firebase/firestore';
import {setFirestoreOnline} from './firebaseClient';

jest.unmock('./firebaseClient');
jest.mock('firebase/firestore', () => ({
  enableNetwork: jest.fn(),
  disableNetwork: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('setFirestoreOnline', () => {
  it.each([
    [[true, true], 0],
    [[false, true, true], 1],
  ])('given %j calls enableNetwork %i times', async (states, expectedCount) => {
    const client = {firestore: {}};

    await Promise.all(states.map(state => setFirestoreOnline(client, state)));

    expect(enableNetwork).toHaveBeenCalledTimes(expectedCount);
  });
});
