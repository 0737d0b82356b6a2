import {hasErrorCode} from '../../models/appError';
import {logWarning} from '../logger';

// A lost connection, a suspension and a sign-out each interrupt a request in progress.
const EXPECTED_ERROR_CODES = [
  'connectionNeeded',
  'permissionDenied',
  'sessionExpired',
];

/** Notification work runs unattended, so its failures are logged and not shown. */
export function logUnexpectedError(error: unknown): void {
  if (!EXPECTED_ERROR_CODES.some(code => hasErrorCode(error, code))) {
    logWarning('A notification task failed', error);
  }
}
