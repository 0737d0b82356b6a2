import * as z from 'zod';
import {
  DURATION_MINUTES_RANGE,
  FLAVOUR_MAX_COUNT,
  RATING_RANGE,
  SCORE_RANGE,
  TASTING_LINE_MAX_LENGTH,
} from '../constants/limits';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  recordVersionSchema,
  shortTextSchema,
} from './fields';

const scoreSchema = createIntegerSchema(SCORE_RANGE);
const flavourTagSchema = z.string().regex(/^[a-zA-Z]{1,32}$/);

export const tastingSchema = recordVersionSchema.extend({
  kind: z.enum(['quick', 'full']),
  registerCigarId: idSchema.nullable(),
  cigarName: shortTextSchema.min(1),
  place: shortTextSchema,
  rating: createIntegerSchema(RATING_RANGE),
  line: createTextSchema(TASTING_LINE_MAX_LENGTH),
  vitola: shortTextSchema.nullable(),
  takenAt: instantSchema,
  scores: z
    .object({
      draw: scoreSchema,
      burn: scoreSchema,
      construction: scoreSchema,
      flavour: scoreSchema,
    })
    .nullable(),
  thirds: z.tuple([longTextSchema, longTextSchema, longTextSchema]).nullable(),
  flavours: z.array(flavourTagSchema).max(FLAVOUR_MAX_COUNT),
  drink: shortTextSchema.nullable(),
  durationMin: createIntegerSchema(DURATION_MINUTES_RANGE).nullable(),
  boxId: idSchema.nullable(),
});

export type Tasting = z.infer<typeof tastingSchema>;
