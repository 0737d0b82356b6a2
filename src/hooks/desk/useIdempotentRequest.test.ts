import {renderHook} from '@testing-library/react-native';
import {useIdempotentRequest} from './useIdempotentRequest';

async function countRequestIds(sendRequest, contents) {
  const {result} = renderHook(() => useIdempotentRequest(sendRequest));
  for (const content of contents) {
    await Promise.allSettled([result.current(content)]);
  }
  return new Set(sendRequest.mock.calls.map(([, requestId]) => requestId)).size;
}

describe('useIdempotentRequest', () => {
  it('reuses the id when a failed request is repeated', async () => {
    const sendRequest = jest.fn().mockRejectedValue(new Error('timeout'));

    expect(
      await countRequestIds(sendRequest, [{text: 'Yes'}, {text: 'Yes'}]),
    ).toBe(1);
  });

  it('uses a new id when the content changed after a failure', async () => {
    const sendRequest = jest.fn().mockRejectedValue(new Error('timeout'));

    expect(
      await countRequestIds(sendRequest, [{text: 'Yes'}, {text: 'No'}]),
    ).toBe(2);
  });

  it('uses a new id for the same content after a success', async () => {
    expect(
      await countRequestIds(jest.fn(), [{text: 'Yes'}, {text: 'Yes'}]),
    ).toBe(2);
  });
});
