import NetInfo from '@react-native-community/netinfo';
import {networkGateway} from './networkGateway';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

describe('networkGateway', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    networkGateway.subscribe(listener);
    const [onStateChange] = NetInfo.addEventListener.mock.lastCall;

    onStateChange({isConnected});

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('removes the native listener on unsubscribe', () => {
    const removeListener = jest.fn();
    jest.mocked(NetInfo.addEventListener).mockReturnValue(removeListener);
    const unsubscribe = networkGateway.subscribe(jest.fn());

    unsubscribe();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });

  it('disables the reachability request to a third-party host', () => {
    networkGateway.subscribe(jest.fn());

    const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
  });
});
