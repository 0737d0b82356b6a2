import type {BackgroundFetchGateway} from '../../src/gateways/BackgroundFetchGateway';
import {createFakeState, type DeviceStorage} from './fakeState';

export interface FakeBackgroundFetchGateway extends BackgroundFetchGateway {
  setAvailable(isAvailable: boolean): void;
  /** Runs the registered task, as the system does when it wakes the app. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundFetchGateway(
  deviceStorage: DeviceStorage,
): FakeBackgroundFetchGateway {
  const state = createFakeState(deviceStorage, 'backgroundFetch', {
    isAvailable: true,
  });
  let registeredTask: (() => Promise<void>) | undefined;

  return {
    isAvailable: async () => state.getState().isAvailable,
    setAvailable: isAvailable => state.setState({isAvailable}),
    runTask: async () => registeredTask?.(),
    registerTask(task) {
      registeredTask = task;
    },
  };
}
