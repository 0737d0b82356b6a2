import notifee, {AlarmType, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  notificationGateway,
  registerNotifeeHandlers,
} from './notificationGateway';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const target = {name: 'Letter', params: {letterId: 'winter'}};
const notification = {
  id: 'letter_winter',
  category: 'letters',
  title: 'A letter from the club',
  body: 'Port & <cigars>',
  target,
};
const pressedNotification = {data: {target: JSON.stringify(target)}};

function emitBackgroundEvent(type) {
  registerNotifeeHandlers();
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
  return handleEvent({type, detail: {notification: pressedNotification}});
}

async function collectPresses() {
  const targets = [];
  const unsubscribe = notificationGateway.onPress(pressedTarget =>
    targets.push(pressedTarget),
  );
  await new Promise(setImmediate);
  unsubscribe();
  return targets;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('displayNotification', () => {
  it.each([
    ['ios', 'Port & <cigars>'],
    ['android', 'Port &amp; &lt;cigars&gt;'],
  ])('keeps markup as text on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await notificationGateway.displayNotification(notification);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({body: expectedBody}),
    );
  });

  it('names the Android channel after the toggle', async () => {
    await notificationGateway.displayNotification(notification);

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: 'letters', name: 'Letters'}),
    );
  });
});

describe('replaceSchedule', () => {
  it('uses an alarm that needs no permission', async () => {
    const triggerAt = Date.now() + 3_600_000;

    await notificationGateway.replaceSchedule([{...notification, triggerAt}]);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: triggerAt,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  it('skips a time that has passed', async () => {
    await notificationGateway.replaceSchedule([
      {...notification, triggerAt: Date.now() - 1},
    ]);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('cancelAllNotifications', () => {
  it('also cancels a schedule that is still being applied', async () => {
    notificationGateway.replaceSchedule([
      {...notification, triggerAt: Date.now() + 3_600_000},
    ]);

    await notificationGateway.cancelAllNotifications();

    expect(
      notifee.cancelTriggerNotifications.mock.invocationCallOrder.at(-1),
    ).toBeGreaterThan(
      notifee.createTriggerNotification.mock.invocationCallOrder.at(-1),
    );
  });

  it('discards a press that no listener has received', async () => {
    await emitBackgroundEvent(EventType.PRESS);

    await notificationGateway.cancelAllNotifications();

    expect(await collectPresses()).toEqual([]);
  });
});

describe('onPress', () => {
  it('reports a press from before the subscription once', async () => {
    await emitBackgroundEvent(EventType.PRESS);

    expect([await collectPresses(), await collectPresses()]).toEqual([
      [target],
      [],
    ]);
  });

  it('ignores a dismissal', async () => {
    await emitBackgroundEvent(EventType.DISMISSED);

    expect(await collectPresses()).toEqual([]);
  });

  it('reports the press that launched the app on Android once', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue({notification: pressedNotification});

    expect([await collectPresses(), await collectPresses()]).toEqual([
      [target],
      [],
    ]);
  });
});
