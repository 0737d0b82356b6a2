import {randomBytes} from 'node:crypto';

const PASS_TOKEN_BYTE_COUNT = 24;

export function generatePassToken(): string {
  return randomBytes(PASS_TOKEN_BYTE_COUNT).toString('base64url');
}
