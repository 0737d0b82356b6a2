import {t} from 'i18next';
import * as z from 'zod';
import type {NumberRange} from '../constants/limits';

function isIntegerInRange(text: string, {min, max}: NumberRange): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

export function createRequiredIntegerField(
  range: NumberRange,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine(text => isIntegerInRange(text, range), {
      error: () => t('validation.integerRange', {...range}),
    })
    .transform(Number);
}

/** An empty field gives null. */
export function createOptionalIntegerField(
  range: NumberRange,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform(text => text || null)
    .pipe(createRequiredIntegerField(range).nullable());
}
