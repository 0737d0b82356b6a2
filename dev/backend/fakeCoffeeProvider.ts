import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json as readJson} from 'node:stream/consumers';
import {
  getCoffeePairingsContract,
  type CoffeeRequest,
} from '../../src/models/callables/coffeePairings';
import {LOOPBACK_HOST} from './emulatorSettings';

export const FAKE_COFFEE_PROVIDER = {
  name: 'Harbour Roasters',
  apiKey: 'demo-coffee-key',
};

const COFFEE_NAMES = {
  light: ['Ethiopia Yirgacheffe', 'Kenya Nyeri', 'Costa Rica Tarrazú'],
  medium: ['Colombia Huila', 'Cuba Serrano', 'Honduras Marcala'],
  full: ['Sumatra, dark roast', 'Brazil Cerrado', 'Guatemala Antigua'],
};
const PREPARATIONS = {
  morning: 'Café con leche',
  afternoon: 'Filter',
  evening: 'Moka pot',
};

function buildResponseBody({timeOfDay, cigars}: CoffeeRequest): string {
  return JSON.stringify({
    pairings: cigars.map(({strength}, index) => ({
      name: COFFEE_NAMES[strength ?? 'medium'][index],
      preparation: PREPARATIONS[timeOfDay],
    })),
  });
}

/** Implements the provider's HTTP contract in docs/humidor.md. */
export async function handleCoffeeRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (
    request.headers.authorization !== `Bearer ${FAKE_COFFEE_PROVIDER.apiKey}`
  ) {
    response.writeHead(401).end();
    return;
  }
  try {
    const body = buildResponseBody(
      getCoffeePairingsContract.inputSchema.parse(await readJson(request)),
    );
    response.writeHead(200, {'Content-Type': 'application/json'}).end(body);
  } catch (error) {
    response.writeHead(400).end(String(error));
  }
}

/** Serves `handleRequest` on a free loopback port. */
export async function startFakeCoffeeProvider(
  handleRequest: RequestListener = handleCoffeeRequest,
): Promise<{server: Server; url: string}> {
  const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {server, url: `http://${LOOPBACK_HOST}:${port}/pairings`};
}
