import type {NetworkGateway} from '../../src/gateways/NetworkGateway';
import {createFakeState, type DeviceStorage} from './fakeState';

export interface FakeNetworkGateway extends NetworkGateway {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkGateway(
  deviceStorage: DeviceStorage,
): FakeNetworkGateway {
  const state = createFakeState(deviceStorage, 'network', {isOnline: true});
  return {
    setOnline: isOnline => state.setState({isOnline}),
    subscribe(listener) {
      listener(state.getState().isOnline);
      return state.subscribe(({isOnline}) => listener(isOnline));
    },
  };
}
