import {t} from 'i18next';
import {englishResources} from '../../translations/resources';
import {AppError} from '../models/appError';
import {logWarning} from '../services/logger';

function hasErrorMessage(
  code: string,
): code is keyof typeof englishResources.errors {
  return code in englishResources.errors;
}

/** Returns the member's message for `error`, and logs an error that has no specific message. */
export function describeError(error: unknown): string {
  if (error instanceof AppError && hasErrorMessage(error.code)) {
    return t(error.code, {ns: 'errors', replace: error.values});
  }
  logWarning('Unexpected error', error);
  return t('unexpected', {ns: 'errors'});
}
