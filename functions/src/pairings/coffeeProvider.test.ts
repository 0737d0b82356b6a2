import {json as readJson} from 'node:stream/consumers';
import {
  FAKE_COFFEE_PROVIDER,
  handleCoffeeRequest,
  startFakeCoffeeProvider,
} from '../../../dev/backend/fakeCoffeeProvider';
import {requestCoffeePairings} from './coffeeProvider';

jest.mock('firebase-functions/logger', () => ({warn: jest.fn()}));

const REQUEST = {
  timeOfDay: 'evening',
  cigars: [{strength: 'full', smokingMinutes: 55}],
};
const VALID_BODY = '{"pairings":[{"name":"Sumatra","preparation":""}]}';

async function sendRequest(handleRequest, configOverrides = {}) {
  const {server, url} = await startFakeCoffeeProvider(handleRequest);
  const config = {...FAKE_COFFEE_PROVIDER, url, timeoutMs: 60_000};
  try {
    return await requestCoffeePairings(
      {...config, ...configOverrides},
      REQUEST,
    );
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

function createResponder(status, body) {
  return (_request, response) => response.writeHead(status).end(body);
}

function sendRedirect(request, response) {
  const status = request.url === '/moved' ? 200 : 307;
  response.writeHead(status, {Location: '/moved'}).end(VALID_BODY);
}

describe('requestCoffeePairings', () => {
  it("returns the pairings under the provider's name", async () => {
    expect(await sendRequest(handleCoffeeRequest)).toEqual({
      providerName: 'Harbour Roasters',
      pairings: [{name: 'Sumatra, dark roast', preparation: 'Moka pot'}],
    });
  });

  it('sends the request as the whole body', async () => {
    let receivedBody;

    await sendRequest(async (request, response) => {
      receivedBody = await readJson(request);
      response.end(VALID_BODY);
    });

    expect(receivedBody).toEqual(REQUEST);
  });

  it.each([
    ['no url', handleCoffeeRequest, {url: ''}],
    ['no name', handleCoffeeRequest, {name: ''}],
    ['a wrong key', handleCoffeeRequest, {apiKey: 'wrong'}],
    ['a timeout', () => {}, {timeoutMs: 50}],
    ['an error status', createResponder(500, VALID_BODY), {}],
    ['a redirect', sendRedirect, {}],
    ['a body that is not JSON', createResponder(200, '<html>'), {}],
    ['a coffee without a name', createResponder(200, '{"pairings":[{}]}'), {}],
    ['too few pairings', createResponder(200, '{"pairings":[]}'), {}],
  ])('rejects on %s', async (_description, handleRequest, configOverrides) => {
    await expect(
      sendRequest(handleRequest, configOverrides),
    ).rejects.toMatchObject({code: 'coffeeUnavailable'});
  });
});
