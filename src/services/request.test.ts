import {onlineManager} from '@tanstack/react-query';
import {waitForResponse} from './request';

afterEach(() => onlineManager.setOnline(true));

describe('waitForResponse', () => {
  it('rejects before its timeout when the phone goes offline', async () => {
    jest.useFakeTimers();
    const response = waitForResponse(new Promise(jest.fn()));

    onlineManager.setOnline(false);

    await expect(response).rejects.toMatchObject({code: 'connectionNeeded'});
  });

  it('removes its connectivity listener after the response', async () => {
    await waitForResponse(Promise.resolve());

    expect(onlineManager.hasListeners()).toBe(false);
  });
});
