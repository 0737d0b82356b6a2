import {httpsCallable} from 'firebase/functions';
import type {CallableContract} from '../models/callables/contract';
import type {FirebaseClient} from './firebaseClient';
import {REQUEST_TIMEOUT_MS, waitForResponse} from './request';

async function refreshIdToken({auth}: FirebaseClient): Promise<void> {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
}

/** Calls a Cloud Function once. A failed call is never queued or replayed. */
export async function callFunction<Input, Output>(
  firebase: FirebaseClient,
  contract: CallableContract<Input, Output>,
  input: Input,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Output> {
  // The SDK waits for the token without a timeout, and omits it if the refresh fails.
  await waitForResponse(refreshIdToken(firebase), timeoutMs);
  const sendRequest = httpsCallable(firebase.functions, contract.name, {
    timeout: timeoutMs,
  });
  const response = await waitForResponse(sendRequest(input), timeoutMs);
  return contract.outputSchema.parse(response.data);
}
