import * as z from 'zod';
import {QUANTITY_RANGE} from '../constants/limits';
import {
  createIntegerSchema,
  idSchema,
  instantSchema,
  recordVersionSchema,
  shortTextSchema,
} from './fields';

export const ledgerEntrySchema = recordVersionSchema.extend({
  boxId: idSchema,
  direction: z.enum(['in', 'out']),
  count: createIntegerSchema(QUANTITY_RANGE),
  at: instantSchema,
  tastingId: idSchema.nullable(),
  note: shortTextSchema.nullable(),
});

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
