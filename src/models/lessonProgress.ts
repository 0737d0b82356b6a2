import type * as z from 'zod';
import {idSchema, instantSchema, recordVersionSchema} from './fields';

/** `id` is `{memberId}_{lessonId}`. */
export const lessonProgressSchema = recordVersionSchema.extend({
  lessonId: idSchema,
  completedAt: instantSchema,
});

export type LessonProgress = z.infer<typeof lessonProgressSchema>;
