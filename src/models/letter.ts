import * as z from 'zod';
import {markdownBodySchema, requiredTextSchema} from './consoleFields';
import type {DocumentSource} from './documentSource';
import {contentDateSchema, idSchema} from './fields';

export const letterSchema = z.object({
  id: idSchema,
  title: requiredTextSchema,
  issuedOn: contentDateSchema,
  body: markdownBodySchema,
});

export type Letter = z.infer<typeof letterSchema>;

export const letterSource: DocumentSource<Letter> = {
  collection: 'letters',
  schema: letterSchema,
  isLive: true,
};
