import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useRef} from 'react';
import {generateId} from '../../services/ids';

/**
 * A request that timed out may have reached the server. The returned function reuses the
 * `requestId` of a failed request while `content` is unchanged, so that the server can ignore the repeat.
 */
export function useIdempotentRequest<Content>(
  sendRequest: (content: Content, requestId: string) => Promise<void>,
): (content: Content) => Promise<void> {
  const unconfirmedRef = useRef<{content: Content; requestId: string}>(null);

  return async function sendContent(content) {
    if (
      !unconfirmedRef.current ||
      !isEqual(unconfirmedRef.current.content, content)
    ) {
      unconfirmedRef.current = {content, requestId: generateId()};
    }
    await sendRequest(content, unconfirmedRef.current.requestId);
    unconfirmedRef.current = null;
  };
}
