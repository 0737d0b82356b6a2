import * as z from 'zod';
import {
  consoleNumberSchema,
  optionalMultilineTextSchema,
  optionalTextSchema,
  requiredTextSchema,
} from './consoleFields';
import type {DocumentSource} from './documentSource';
import {idSchema} from './fields';

export const loungeSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  city: optionalTextSchema,
  lat: consoleNumberSchema.pipe(z.number().min(-90).max(90)),
  lng: consoleNumberSchema.pipe(z.number().min(-180).max(180)),
  hours: optionalMultilineTextSchema,
  notes: optionalMultilineTextSchema,
});

export type Lounge = z.infer<typeof loungeSchema>;

export const loungeSource: DocumentSource<Lounge> = {
  collection: 'lounges',
  schema: loungeSchema,
  isLive: true,
};
