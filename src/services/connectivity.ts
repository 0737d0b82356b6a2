import {onlineManager} from '@tanstack/react-query';
import {AppError, hasErrorCode} from '../models/appError';
import {logWarning} from './logger';

// A lost connection, a suspension and a sign-out each interrupt a request in progress.
const INTERRUPTION_CODES = [
  'connectionNeeded',
  'permissionDenied',
  'sessionExpired',
];

/** Fails a request at once, instead of at its timeout, if the phone reports no connection. */
export function assertOnline(operationName: string): void {
  if (!onlineManager.isOnline()) {
    throw new AppError(
      'connectionNeeded',
      `${operationName} was called while offline`,
    );
  }
}

/** Logs the failure of unattended work, unless its cause is an ordinary interruption. */
export function logBackgroundFailure(
  operationName: string,
  error: unknown,
): void {
  if (!INTERRUPTION_CODES.some(code => hasErrorCode(error, code))) {
    logWarning(`${operationName} failed`, error);
  }
}
