import * as z from 'zod';
import {idSchema, recordVersionSchema} from './fields';

/** `id` is `{memberId}_{registerCigarId}`. */
export const cigarMarkSchema = recordVersionSchema.extend({
  registerCigarId: idSchema,
  wantToTry: z.boolean(),
  tried: z.boolean(),
  favourite: z.boolean(),
});

export type CigarMark = z.infer<typeof cigarMarkSchema>;
