import * as z from 'zod';
import type {SecureStorageGateway} from '../gateways/SecureStorageGateway';
import type {AppConfig} from '../models/appConfig';
import {AppError} from '../models/appError';
import {waitForResponse} from './request';

// The Auth SDK reports a deleted user and a changed password with the same error, and discards
// the refresh token in both cases. Auth's REST endpoint distinguishes them, given a copy of it.

const refusalSchema = z.object({error: z.object({message: z.string()})});

function buildTokenKey(memberId: string): string {
  return `refreshToken-${memberId}`;
}

export function readRefreshToken(
  secureStorage: SecureStorageGateway,
  memberId: string,
): Promise<string | null> {
  return secureStorage.getItem(buildTokenKey(memberId));
}

export function writeRefreshToken(
  secureStorage: SecureStorageGateway,
  memberId: string,
  refreshToken: string,
): Promise<void> {
  return secureStorage.setItem(buildTokenKey(memberId), refreshToken);
}

export function removeRefreshToken(
  secureStorage: SecureStorageGateway,
  memberId: string,
): Promise<void> {
  return secureStorage.removeItem(buildTokenKey(memberId));
}

/** Rejects with `connectionNeeded` unless Auth accepts or refuses `refreshToken`. */
export async function fetchTokenStatus(
  {tokenEndpoint, firebaseOptions}: AppConfig,
  refreshToken: string,
): Promise<'valid' | 'revoked' | 'userDeleted'> {
  const request = fetch(
    `${tokenEndpoint.url}?key=${encodeURIComponent(firebaseOptions.apiKey)}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
    },
  );
  const response = await waitForResponse(request).catch(error => {
    throw new AppError('connectionNeeded', `Token request failed: ${error}`);
  });
  if (response.ok) {
    return 'valid';
  }
  if (response.status !== 400) {
    throw new AppError(
      'connectionNeeded',
      `Token response status must be 200 or 400, got ${response.status}`,
    );
  }
  const {error} = refusalSchema.parse(await response.json());
  return error.message === tokenEndpoint.deletedUserError
    ? 'userDeleted'
    : 'revoked';
}
