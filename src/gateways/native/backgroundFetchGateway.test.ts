import BackgroundFetch from 'react-native-background-fetch';
import {backgroundFetchGateway} from './backgroundFetchGateway';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

function registerRecordingTask() {
  const calls = [];
  jest
    .mocked(BackgroundFetch.finish)
    .mockImplementation(taskId => calls.push(`finish ${taskId}`));
  backgroundFetchGateway.registerTask(async () => {
    await new Promise(setImmediate);
    calls.push('task');
  });
  const [, onFetch, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return {calls, onFetch, onTimeout, onHeadlessEvent};
}

describe('registerTask', () => {
  it('finishes a fetch after its task', async () => {
    const {calls, onFetch} = registerRecordingTask();

    await onFetch('a');

    expect(calls).toEqual(['task', 'finish a']);
  });

  it('finishes a fetch that times out', () => {
    const {calls, onTimeout} = registerRecordingTask();

    onTimeout('a');

    expect(calls).toEqual(['finish a']);
  });

  it.each([
    [false, ['task', 'finish a']],
    [true, ['finish a']],
  ])('handles a headless event with timeout %s', async (timeout, expected) => {
    const {calls, onHeadlessEvent} = registerRecordingTask();

    await onHeadlessEvent({taskId: 'a', timeout});

    expect(calls).toEqual(expected);
  });
});

describe('isAvailable', () => {
  it.each([
    [0, false],
    [1, false],
    [2, true],
  ])('maps status %i to %s', async (status, expected) => {
    jest.mocked(BackgroundFetch.status).mockResolvedValue(status);

    await expect(backgroundFetchGateway.isAvailable()).resolves.toBe(expected);
  });
});
