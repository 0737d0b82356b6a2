import {json as readJson} from 'node:stream/consumers';
import {startFakeCoffeeProvider} from '../../dev/backend/fakeCoffeeProvider';
import {createTestMember} from '../../dev/testing/testMembers';
import {firestore as functionsFirestore} from '../../functions/src/adminApp';
import {getCoffeePairings} from '../../functions/src/pairings/getCoffeePairings';

const CIGAR = {strength: 'full', smokingMinutes: 55};
const recordRequest = jest.fn();
let provider;

beforeAll(async () => {
  provider = await startFakeCoffeeProvider(async (request, response) => {
    recordRequest(request.headers.authorization, await readJson(request));
    response.end('{"pairings":[{"name":"Sumatra","preparation":"Filter"}]}');
  });
  Object.assign(process.env, {
    COFFEE_PROVIDER_NAME: 'Test Roasters',
    COFFEE_PROVIDER_URL: provider.url,
    COFFEE_PROVIDER_KEY: 'test-key',
  });
});

afterAll(() => {
  provider.server.closeAllConnections();
  provider.server.close();
  return functionsFirestore.terminate();
});

async function runAsMember(cigar) {
  const {id: uid} = await createTestMember();
  const data = {timeOfDay: 'evening', cigars: [cigar]};
  return getCoffeePairings.run({auth: {uid}, data});
}

describe('getCoffeePairings', () => {
  it('credits the configured provider', async () => {
    expect((await runAsMember(CIGAR)).providerName).toBe('Test Roasters');
  });

  it("forwards only the contract's fields", async () => {
    await runAsMember({...CIGAR, cigarName: 'Wedding gift'});

    expect(recordRequest).toHaveBeenLastCalledWith('Bearer test-key', {
      timeOfDay: 'evening',
      cigars: [CIGAR],
    });
  });
});
