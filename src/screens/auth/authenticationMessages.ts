import {t} from 'i18next';
import {describeError} from '../../i18n/errorMessages';
import {hasErrorCode} from '../../models/appError';
import type {SignOutReason} from '../../store/memberSession';

export function describeSignOut(reason: SignOutReason | null): string | null {
  if (reason === null || reason === 'requested') {
    return null;
  }
  return reason === 'ageDeclined'
    ? t('auth:age.declined')
    : t(`errors:${reason}`);
}

/** Returns null for a cancelled system prompt, which needs no message. */
export function describeAuthenticationError(error: unknown): string | null {
  return hasErrorCode(error, 'biometricsCancelled')
    ? null
    : describeError(error);
}
