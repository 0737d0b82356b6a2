import type {PushGateway, PushListener} from '../../src/gateways/PushGateway';
import type {PushMessage} from '../../src/models/notification';
import {createFakeState, type DeviceStorage} from './fakeState';

export interface FakePushGateway extends PushGateway {
  getPushToken(): string | null;
  /** Delivers `message` at once while the app watches, and otherwise at the next fetch. */
  sendMessage(message: PushMessage): Promise<void>;
}

export function createFakePushGateway(
  deviceStorage: DeviceStorage,
): FakePushGateway {
  const state = createFakeState<{pushToken: string | null}>(
    deviceStorage,
    'push',
    {pushToken: null},
  );
  const pendingMessages: PushMessage[] = [];
  let listener: PushListener | undefined;
  let isWatching = false;

  async function fetchMessages(): Promise<number> {
    const messages = pendingMessages.splice(0);
    for (const message of messages) {
      await listener?.(message);
    }
    return messages.length;
  }

  return {
    fetchMessages,
    getPushToken: () => state.getState().pushToken,
    async register({installationId}) {
      state.setState({pushToken: installationId});
    },
    async unregister() {
      state.setState({pushToken: null});
    },
    onMessage(newListener) {
      listener = newListener;
    },
    watchMessages() {
      isWatching = true;
      fetchMessages();
      return () => {
        isWatching = false;
      };
    },
    async sendMessage(message) {
      pendingMessages.push(message);
      if (isWatching) {
        await fetchMessages();
      }
    },
  };
}
