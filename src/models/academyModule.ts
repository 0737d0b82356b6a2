import * as z from 'zod';
import {
  consoleNumberSchema,
  optionalTextSchema,
  requiredTextSchema,
} from './consoleFields';
import type {DocumentSource} from './documentSource';
import {idSchema} from './fields';

/** A module or lesson without `order` follows the numbered ones. */
export const orderSchema = consoleNumberSchema.nullable().default(null);

export const academyModuleSchema = z.object({
  id: idSchema,
  title: requiredTextSchema,
  summary: optionalTextSchema,
  order: orderSchema,
});

export type AcademyModule = z.infer<typeof academyModuleSchema>;

export const academyModuleSource: DocumentSource<AcademyModule> = {
  collection: 'academyModules',
  schema: academyModuleSchema,
};
