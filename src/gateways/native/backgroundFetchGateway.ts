import BackgroundFetch from 'react-native-background-fetch';
import {logWarning} from '../../services/logger';
import type {BackgroundFetchGateway} from '../BackgroundFetchGateway';

// The shortest interval that either platform accepts.
const FETCH_INTERVAL_MINUTES = 15;

export const backgroundFetchGateway: BackgroundFetchGateway = {
  registerTask(task) {
    async function runTask(taskId: string): Promise<void> {
      await task();
      BackgroundFetch.finish(taskId);
    }

    // Android runs the headless task, and iOS the callbacks of configure().
    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );
    BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    ).catch(error => logWarning('BackgroundFetch.configure failed', error));
  },

  async isAvailable() {
    return (
      (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE
    );
  },
};
