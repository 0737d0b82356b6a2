import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {Platform} from 'react-native';
import {getPermission, requestPermission} from './notificationPermission';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

function mockDevice(platform, version, statusName) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  clearAllMockStorages();
});

describe('getPermission', () => {
  it.each([
    ['ios', '18.0', 'NOT_DETERMINED', 'undetermined'],
    ['ios', '18.0', 'DENIED', 'denied'],
    ['ios', '18.0', 'PROVISIONAL', 'granted'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'AUTHORIZED', 'granted'],
  ])(
    'on %s %s maps %s to %s',
    async (platform, version, statusName, expected) => {
      mockDevice(platform, version, statusName);

      await expect(getPermission()).resolves.toBe(expected);
    },
  );
});

describe('requestPermission', () => {
  it('reports a refusal on Android as denied', async () => {
    mockDevice('android', 33, 'DENIED');

    await expect(requestPermission()).resolves.toBe('denied');
  });

  it('does not prompt again after a refusal', async () => {
    mockDevice('android', 33, 'DENIED');
    await requestPermission();

    await requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });
});
