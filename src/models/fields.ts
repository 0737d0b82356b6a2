import {lightFormat} from 'date-fns/lightFormat';
import * as z from 'zod';
import {
  LONG_TEXT_MAX_LENGTH,
  SHORT_TEXT_MAX_LENGTH,
  type NumberRange,
} from '../constants/limits';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      text => isWithinLength(text, maxLength),
      `expected at most ${maxLength} code points`,
    );
}

export function createIntegerSchema({min, max}: NumberRange): z.ZodNumber {
  return z.int().min(min).max(max);
}

export function createDecimalSchema({min, max}: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** A Firestore document id. A slash would address another collection, and `.`, `..` and `__x__` are reserved. */
export const idSchema = z.string().regex(/^(?!\.\.?$|__.*__$)[^/]{1,256}$/);
export const shortTextSchema = createTextSchema(SHORT_TEXT_MAX_LENGTH);
export const longTextSchema = createTextSchema(LONG_TEXT_MAX_LENGTH);

/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int();

/** A `YYYY-MM-DD` date with no time zone. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = string;

/** Returns the date of `instant` in the local time zone. */
export function toCalendarDate(instant: number | Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export const timestampSchema = z.object({
  seconds: z.number(),
  nanoseconds: z.number(),
});

const timestampMillisSchema = timestampSchema.transform(
  ({seconds, nanoseconds}) => seconds * 1000 + Math.floor(nanoseconds / 1e6),
);

/** An instant in club content: a Firestore timestamp, or milliseconds once cached. */
export const contentInstantSchema = z.union([
  instantSchema,
  timestampMillisSchema,
]);

/** A date in club content, which staff may enter as a string or as a timestamp. */
export const contentDateSchema = z.union([
  z.string().trim().pipe(calendarDateSchema),
  timestampMillisSchema.transform(instant => toCalendarDate(instant)),
]);

/** The fields that every private record and tombstone has. */
export const recordVersionSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
});
