import {removeAccents} from './search';

/** Maps ` José Núñez ` and `JOSE.NUNEZ` to `jose.nunez`. */
export function normalizeUsername(username: string): string {
  return removeAccents(username)
    .trim()
    .toLowerCase()
    .replace(/[\s.]+/g, '.');
}

/** Password managers may fill in the whole address, so `username` can already end in `@domain`. */
export function buildLoginEmail(username: string, domain: string): string {
  const normalizedUsername = normalizeUsername(username);
  const suffix = `@${domain}`;
  return normalizedUsername.endsWith(suffix)
    ? normalizedUsername
    : normalizedUsername + suffix;
}
