import {t} from 'i18next';
import * as z from 'zod';
import {countCodePoints, isWithinLength} from '../models/fields';

/** NFC makes a letter with a combining accent one code point, as it appears. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFC').trim();
}

export function createOptionalTextField(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeTypedText)
    .refine(text => isWithinLength(text, maxLength), {
      error: issue =>
        t('validation.tooLong', {
          maxLength,
          count: countCodePoints(String(issue.input)) - maxLength,
        }),
    });
}

export function createRequiredTextField(
  maxLength: number,
  getRequiredMessage: () => string,
): z.ZodString {
  return createOptionalTextField(maxLength).min(1, {error: getRequiredMessage});
}
