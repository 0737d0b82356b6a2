import type * as z from 'zod';
import {
  HUMIDITY_PERCENT_RANGE,
  TEMPERATURE_CELSIUS_RANGE,
} from '../constants/limits';
import {
  createDecimalSchema,
  instantSchema,
  recordVersionSchema,
} from './fields';

export const readingSchema = recordVersionSchema.extend({
  tempC: createDecimalSchema(TEMPERATURE_CELSIUS_RANGE),
  rh: createDecimalSchema(HUMIDITY_PERCENT_RANGE),
  at: instantSchema,
});

export type Reading = z.infer<typeof readingSchema>;
