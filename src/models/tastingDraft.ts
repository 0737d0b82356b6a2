import * as z from 'zod';
import {idSchema, instantSchema} from './fields';

/** The form's values as typed. Limits are not applied, so that invalid input is also kept. */
const tastingFormValuesSchema = z.object({
  cigarName: z.string(),
  registerCigarId: z.string().nullable(),
  vitola: z.string(),
  place: z.string(),
  takenAt: z.number(),
  /** 0 until chosen, like each score. */
  rating: z.number(),
  line: z.string(),
  scores: z.object({
    draw: z.number(),
    burn: z.number(),
    construction: z.number(),
    flavour: z.number(),
  }),
  thirds: z.tuple([z.string(), z.string(), z.string()]),
  flavours: z.array(z.string()),
  drink: z.string(),
  durationMin: z.string(),
  boxId: z.string().nullable(),
});

export const tastingDraftSchema = z.object({
  /** The id of the tasting being edited, or the id that the new tasting will have. */
  tastingId: idSchema,
  savedAt: instantSchema,
  values: tastingFormValuesSchema,
  /** What the form held before the member's changes. */
  baseValues: tastingFormValuesSchema,
});

export type TastingDraft = z.infer<typeof tastingDraftSchema>;
export type TastingFormValues = TastingDraft['values'];
