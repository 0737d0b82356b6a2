import {t} from 'i18next';
import * as z from 'zod';
import type {NumberRange} from '../constants/limits';
import {
  formatDecimalInput,
  isAmbiguousDecimal,
  parseDecimal,
} from '../domain/decimals';

function describeParseFailure(text: string): string {
  if (text === '') {
    return t('validation.decimalRequired');
  }
  if (!isAmbiguousDecimal(text)) {
    return t('validation.decimalMalformed');
  }
  const groupedValue = Number(text.replace(/\D/g, ''));
  return t('validation.decimalAmbiguous', {
    text,
    groupedValue,
    decimalValue: formatDecimalInput(groupedValue / 1000),
  });
}

export function createRequiredDecimalField(
  range: NumberRange,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const value = parseDecimal(text);
      if (value === null) {
        context.addIssue(describeParseFailure(text));
        return z.NEVER;
      }
      if (value < range.min || value > range.max) {
        context.addIssue(t('validation.decimalRange', {...range}));
      }
      return value;
    });
}

/** An empty field gives null. */
export function createOptionalDecimalField(
  range: NumberRange,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(createRequiredDecimalField(range).nullable());
}
