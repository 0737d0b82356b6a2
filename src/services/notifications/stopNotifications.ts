import type {Gateways} from '../../gateways/Gateways';
import type {PushRecipient} from '../../gateways/PushGateway';
import {waitForResponse} from '../request';
import {logBackgroundFailure} from '../connectivity';

const UNREGISTER_TIMEOUT_MS = 2000;

/** Call it before Auth signs out. It never rejects, and leaves `pushToken` if the server refuses or is unreachable. */
export async function stopNotifications(
  {notifications, push}: Pick<Gateways, 'notifications' | 'push'>,
  client: PushRecipient,
): Promise<void> {
  await waitForResponse(push.unregister(client), UNREGISTER_TIMEOUT_MS).catch(
    error => logBackgroundFailure('unregister', error),
  );
  // Cancelling last also removes a message that was being displayed during the sign-out.
  await notifications
    .cancelAllNotifications()
    .catch(error => logBackgroundFailure('cancelAllNotifications', error));
}
