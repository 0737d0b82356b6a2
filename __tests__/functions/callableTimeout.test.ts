import {once} from 'node:events';
import {createServer} from 'node:http';
import {connectFunctionsEmulator} from 'firebase/functions';
import {LOOPBACK_HOST} from '../../dev/backend/emulatorSettings';
import {createSignedOutClient} from '../../dev/testing/testClients';
import {verifyMembershipContract} from '../../src/models/callables/membership';
import {callFunction} from '../../src/services/callableService';

const handleRequest = jest.fn();
const unresponsiveServer = createServer(handleRequest);

beforeAll(() => once(unresponsiveServer.listen(0, LOOPBACK_HOST), 'listening'));

afterAll(() => {
  unresponsiveServer.closeAllConnections();
  unresponsiveServer.close();
});

it('fails an unanswered call with connectionNeeded after one request', async () => {
  const client = createSignedOutClient();
  connectFunctionsEmulator(
    client.functions,
    LOOPBACK_HOST,
    unresponsiveServer.address().port,
  );

  await expect(
    callFunction(client, verifyMembershipContract, {}, 2000),
  ).rejects.toMatchObject({code: 'connectionNeeded'});

  expect(handleRequest).toHaveBeenCalledTimes(1);
});
