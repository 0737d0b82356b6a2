import * as z from 'zod';
import {
  consoleNumberSchema,
  optionalTextSchema,
  requiredTextSchema,
} from './consoleFields';
import type {DocumentSource} from './documentSource';
import {idSchema} from './fields';

export const strengthSchema = z.enum(['light', 'medium', 'full']);

export const registerCigarSchema = z.object({
  id: idSchema,
  brand: requiredTextSchema,
  name: requiredTextSchema,
  vitola: optionalTextSchema,
  lengthMm: consoleNumberSchema.pipe(z.number().positive()),
  ringGauge: consoleNumberSchema.pipe(z.number().positive()),
  wrapper: optionalTextSchema,
  strength: z.string().trim().toLowerCase().pipe(strengthSchema),
  factory: optionalTextSchema,
  notes: optionalTextSchema,
});

export type Strength = z.infer<typeof strengthSchema>;
export type RegisterCigar = z.infer<typeof registerCigarSchema>;

export const registerCigarSource: DocumentSource<RegisterCigar> = {
  collection: 'registerCigars',
  schema: registerCigarSchema,
};
