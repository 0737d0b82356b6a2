import {omit} from 'es-toolkit/object';
import type {SecureStorageGateway} from '../../src/gateways/SecureStorageGateway';
import type {FakeBiometricsGateway} from './fakeBiometricsGateway';
import {createFakeState, type DeviceStorage} from './fakeState';

export interface FakeSecureStorageGateway extends SecureStorageGateway {
  listKeys(): string[];
}

interface KeychainState {
  items: Record<string, string>;
  protectedItems: Record<string, {value: string; enrolmentVersion: number}>;
}

/** Behaves as the iOS keychain does. */
export function createFakeSecureStorageGateway(
  deviceStorage: DeviceStorage,
  biometrics: FakeBiometricsGateway,
): FakeSecureStorageGateway {
  const state = createFakeState<KeychainState>(deviceStorage, 'keychain', {
    items: {},
    protectedItems: {},
  });
  return {
    getItem: async key => state.getState().items[key] ?? null,
    setItem: async (key, value) =>
      state.setState(({items}) => ({items: {...items, [key]: value}})),
    async getProtectedItem(key) {
      const item = state.getState().protectedItems[key];
      if (item?.enrolmentVersion !== biometrics.getEnrolmentVersion()) {
        return null;
      }
      await biometrics.authenticate();
      return item.value;
    },
    async setProtectedItem(key, value) {
      const item = {value, enrolmentVersion: biometrics.getEnrolmentVersion()};
      state.setState(({protectedItems}) => ({
        protectedItems: {...protectedItems, [key]: item},
      }));
    },
    removeItem: async key =>
      state.setState(({items, protectedItems}) => ({
        items: omit(items, [key]),
        protectedItems: omit(protectedItems, [key]),
      })),
    clear: async () => state.setState({items: {}}),
    listKeys() {
      const {items, protectedItems} = state.getState();
      return Object.keys({...items, ...protectedItems});
    },
  };
}
