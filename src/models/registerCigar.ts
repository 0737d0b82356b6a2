import * as z from 'zod';
import type {DocumentSource} from './documentSource';
import {idSchema} from './fields';

export const strengthSchema = z.enum(['light', 'medium', 'full']);

export const registerCigarSchema = z.object({
  id: idSchema,
  brand: z.string().trim().min(1),
  name: z.string().trim().min(1),
  vitola: z.string().trim().default(''),
  lengthMm: z.number().positive(),
  ringGauge: z.number().positive(),
  wrapper: z.string().default(''),
  strength: z.string().trim().toLowerCase().pipe(strengthSchema),
  factory: z.string().default(''),
  notes: z.string().default(''),
});

export type Strength = z.infer<typeof strengthSchema>;
export type RegisterCigar = z.infer<typeof registerCigarSchema>;

export const registerCigarSource: DocumentSource<RegisterCigar> = {
  collection: 'registerCigars',
  schema: registerCigarSchema,
};
