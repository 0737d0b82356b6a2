import {omit} from 'es-toolkit/object';
import type {SecureStorageGateway} from '../../src/gateways/SecureStorageGateway';
import {createFakeState, type DeviceStorage} from './fakeState';

export function createFakeSecureStorageGateway(
  deviceStorage: DeviceStorage,
): SecureStorageGateway {
  const state = createFakeState<{items: Record<string, string>}>(
    deviceStorage,
    'keychain',
    {items: {}},
  );
  return {
    getItem: async key => state.getState().items[key] ?? null,
    setItem: async (key, value) =>
      state.setState(({items}) => ({items: {...items, [key]: value}})),
    removeItem: async key =>
      state.setState(({items}) => ({items: omit(items, [key])})),
    clear: async () => state.setState({items: {}}),
  };
}
