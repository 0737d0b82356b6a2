import {createFakeGateways} from '../../../dev/fakes/fakeGateways';
import {createMemoryDeviceStorage} from '../../../dev/fakes/fakeState';
import {AppError} from '../../models/appError';
import {stopNotifications} from './stopNotifications';

const client = {memberId: 'member', installationId: 'installation'};
let gateways;

beforeEach(async () => {
  jest.useFakeTimers();
  gateways = createFakeGateways(createMemoryDeviceStorage());
  gateways.notifications.setState({
    displayed: [{id: 'a'}],
    scheduled: [{id: 'b'}],
  });
  await gateways.push.register(client);
});

describe('stopNotifications', () => {
  it('clears pushToken', async () => {
    await stopNotifications(gateways, client);

    expect(gateways.push.getPushToken()).toBeNull();
  });

  it.each([
    ['accepts', () => Promise.resolve()],
    [
      'refuses',
      () => Promise.reject(new AppError('permissionDenied', 'denied')),
    ],
    ['never answers', () => new Promise(() => {})],
  ])(
    'cancels every notification within 2 s if the server %s',
    async (_name, unregister) => {
      gateways.push.unregister = unregister;

      await Promise.all([
        stopNotifications(gateways, client),
        jest.advanceTimersByTimeAsync(2000),
      ]);

      expect(gateways.notifications.getState()).toMatchObject({
        displayed: [],
        scheduled: [],
      });
    },
  );
});
