import {onlineManager} from '@tanstack/react-query';
import {AppError} from '../models/appError';

/** Fails a request at once, instead of at its timeout, if the phone reports no connection. */
export function assertOnline(operationName: string): void {
  if (!onlineManager.isOnline()) {
    throw new AppError(
      'connectionNeeded',
      `${operationName} was called while offline`,
    );
  }
}
