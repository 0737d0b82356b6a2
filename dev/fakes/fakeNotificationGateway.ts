import type {
  NotificationGateway,
  NotificationPermission,
} from '../../src/gateways/NotificationGateway';
import {createPressBuffer} from '../../src/gateways/pressBuffer';
import type {
  LocalNotification,
  ScheduledNotification,
} from '../../src/models/notification';
import {createFakeState, type DeviceStorage} from './fakeState';

interface FakeNotificationState {
  permission: NotificationPermission;
  /** The member's answer to the system prompt. */
  promptResult: 'granted' | 'denied';
  /** One entry for each call of displayNotification, oldest first. */
  displayed: LocalNotification[];
  scheduled: ScheduledNotification[];
}

export interface FakeNotificationGateway extends NotificationGateway {
  getState(): FakeNotificationState;
  setState(changes: Partial<FakeNotificationState>): void;
  pressNotification(notification: Pick<LocalNotification, 'target'>): void;
}

export function createFakeNotificationGateway(
  deviceStorage: DeviceStorage,
): FakeNotificationGateway {
  const {getState, setState} = createFakeState<FakeNotificationState>(
    deviceStorage,
    'notifications',
    {
      permission: 'undetermined',
      promptResult: 'granted',
      displayed: [],
      scheduled: [],
    },
  );
  const pressBuffer = createPressBuffer();

  return {
    getState,
    setState,
    onPress: pressBuffer.onPress,
    pressNotification: ({target}) => pressBuffer.emitPress(target),
    getPermission: async () => getState().permission,
    async requestPermission() {
      if (getState().permission === 'undetermined') {
        setState({permission: getState().promptResult});
      }
      return getState().permission;
    },
    async displayNotification(notification) {
      setState({displayed: [...getState().displayed, notification]});
    },
    async replaceSchedule(scheduled) {
      setState({scheduled});
    },
    async cancelAllNotifications() {
      pressBuffer.clearPress();
      setState({displayed: [], scheduled: []});
    },
  };
}
