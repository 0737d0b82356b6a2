import * as z from 'zod';
import {orderSchema} from './academyModule';
import {markdownBodySchema, requiredTextSchema} from './consoleFields';
import type {DocumentSource} from './documentSource';
import {idSchema} from './fields';

export const lessonSchema = z.object({
  id: idSchema,
  moduleId: requiredTextSchema,
  title: requiredTextSchema,
  order: orderSchema,
  body: markdownBodySchema,
});

export type Lesson = z.infer<typeof lessonSchema>;

export const lessonSource: DocumentSource<Lesson> = {
  collection: 'lessons',
  schema: lessonSchema,
};
