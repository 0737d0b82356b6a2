import {onlineManager} from '@tanstack/react-query';
import {FirebaseError} from 'firebase/app';
import * as z from 'zod';
import {AppError} from '../models/appError';

export const REQUEST_TIMEOUT_MS = 20_000;

const APP_ERROR_CODES: Record<string, string> = {
  'auth/invalid-credential': 'incorrectCredentials',
  'auth/invalid-email': 'incorrectCredentials',
  'auth/user-not-found': 'incorrectCredentials',
  'auth/wrong-password': 'incorrectCredentials',
  'auth/user-disabled': 'accountSuspended',
  'auth/user-token-expired': 'sessionExpired',
  'auth/user-mismatch': 'sessionExpired',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'connectionNeeded',
  'functions/deadline-exceeded': 'connectionNeeded',
  'functions/unavailable': 'connectionNeeded',
  unavailable: 'connectionNeeded',
  'invalid-argument': 'invalidInput',
  'permission-denied': 'permissionDenied',
};

const callableRefusalSchema = z.object({details: z.object({code: z.string()})});

function findAppErrorCode(error: FirebaseError): string | undefined {
  // The SDK reports a callable that received no HTTP response as status 0.
  if (error.code === 'functions/internal' && error.message.endsWith('[0]')) {
    return 'connectionNeeded';
  }
  return (
    callableRefusalSchema.safeParse(error).data?.details.code ??
    APP_ERROR_CODES[error.code]
  );
}

function convertFirebaseError(error: FirebaseError): Error {
  const code = findAppErrorCode(error);
  return code ? new AppError(code, error.message) : error;
}

/**
 * Awaits a Firebase `request` until `timeoutMs` passes or the phone goes offline, and
 * rethrows expected failures as AppError.
 */
export async function waitForResponse<T>(
  request: Promise<T>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  const interruption = new Promise<never>((_resolve, reject) => {
    function failRequest(message: string): void {
      reject(new AppError('connectionNeeded', message));
    }
    timer = setTimeout(
      () => failRequest(`No response within ${timeoutMs} ms`),
      timeoutMs,
    );
    unsubscribe = onlineManager.subscribe(isOnline => {
      if (!isOnline) {
        failRequest('The connection was lost before the response');
      }
    });
  });
  try {
    return await Promise.race([request, interruption]);
  } catch (error) {
    throw error instanceof FirebaseError ? convertFirebaseError(error) : error;
  } finally {
    clearTimeout(timer);
    unsubscribe?.();
  }
}
