// Commander prints the option's name and value before each of these error messages.
import {InvalidArgumentError} from 'commander';
import * as z from 'zod';
import {SHORT_TEXT_MAX_LENGTH} from '../../src/constants/limits';
import {normalizeUsername} from '../../src/domain/username';
import {calendarDateSchema, shortTextSchema} from '../../src/models/fields';

const USERNAME_PATTERN = /^[a-z0-9]+([._-][a-z0-9]+)*$/;
const SEAT_PATTERN = /^[A-Z0-9]([A-Z0-9-]{0,6}[A-Z0-9])?$/;

function requireValid(
  value: string,
  schema: z.ZodType<string>,
  expectation: string,
): string {
  if (!schema.safeParse(value).success) {
    throw new InvalidArgumentError(`Expected ${expectation}.`);
  }
  return value;
}

export function parseProjectId(text: string): string {
  return requireValid(
    text.trim(),
    z.string().regex(/^[a-z][a-z0-9-]+$/),
    'the project id, such as my-club, not its display name',
  );
}

export function parseLoginDomain(text: string): string {
  return requireValid(
    text.trim().toLowerCase().replace(/^@/, ''),
    z.string().regex(z.regexes.domain),
    'a domain name, such as members.example.org',
  );
}

/** Normalizes `text` as the sign-in screen does. */
export function parseUsername(text: string): string {
  return requireValid(
    normalizeUsername(text),
    z.string().max(64).regex(USERNAME_PATTERN),
    'at most 64 letters and digits, separated by ".", "-" or "_", such as ana.ruiz',
  );
}

export function parseDisplayName(text: string): string {
  return requireValid(
    text.trim().replace(/\s+/g, ' '),
    shortTextSchema.min(1),
    `1 to ${SHORT_TEXT_MAX_LENGTH} characters`,
  );
}

export function parseEmail(text: string): string {
  return requireValid(text.trim(), z.email(), 'an e-mail address');
}

/** Maps `No. 014`, `#14` and `14` to `14`, so that one seat has one spelling. */
export function parseSeatNumber(text: string): string {
  const seatNumber = text
    .trim()
    .toUpperCase()
    .replace(/^(NO\.?|#)?\s*0*(?=\d)/, '');
  return requireValid(
    seatNumber,
    z.string().regex(SEAT_PATTERN).regex(/\d/),
    'a seat of at most 8 characters with a digit, such as 14 or B2',
  );
}

export function parseCalendarDate(text: string): string {
  return requireValid(text.trim(), calendarDateSchema, 'a date as YYYY-MM-DD');
}
