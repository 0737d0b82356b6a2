import * as z from 'zod';
import {PRICE_RANGE, QUANTITY_RANGE} from '../constants/limits';
import {
  calendarDateSchema,
  createDecimalSchema,
  createIntegerSchema,
  idSchema,
  recordVersionSchema,
  shortTextSchema,
} from './fields';

export const boxSchema = recordVersionSchema.extend({
  line: shortTextSchema,
  cigarName: shortTextSchema.min(1),
  registerCigarId: idSchema.nullable(),
  boxCode: shortTextSchema,
  decoded: z.object({
    factory: shortTextSchema.nullable(),
    month: createIntegerSchema({min: 1, max: 12}).nullable(),
    year: z.int().nullable(),
  }),
  quantity: createIntegerSchema(QUANTITY_RANGE),
  purchasedOn: calendarDateSchema,
  price: createDecimalSchema(PRICE_RANGE).nullable(),
  readyOn: calendarDateSchema,
  location: shortTextSchema,
});

export type Box = z.infer<typeof boxSchema>;
