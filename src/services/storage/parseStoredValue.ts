import type * as z from 'zod';
import {logWarning} from '../logger';

/** Returns null for a missing value, and logs and returns null for a corrupt one. */
export function parseStoredValue<T>(
  key: string,
  json: string | null,
  schema: z.ZodType<T>,
): T | null {
  if (json === null) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    logWarning(`Ignored corrupt stored value "${key}"`, error);
    return null;
  }
}
