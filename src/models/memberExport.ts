import * as z from 'zod';
import {idSchema} from './fields';
import {recordCollectionSchema} from './privateRecord';

export const exportCollectionSchema = z.enum([
  'members',
  ...recordCollectionSchema.options,
  'rsvps',
  'deskThreads',
  'notifications',
]);

/** Not validated further, so that an export never omits a stored field. */
export const exportedDocumentSchema = z.looseObject({id: idSchema});

/** A collection that holds documents about one member. */
export type ExportCollection = z.infer<typeof exportCollectionSchema>;
export type ExportedDocument = z.infer<typeof exportedDocumentSchema>;

export const EXPORT_COLLECTIONS: ExportCollection[] =
  exportCollectionSchema.options;

/** The export file. docs/account.md describes it. */
export interface MemberExport {
  format: 'anilla-export';
  version: 1;
  exportedAt: number;
  collections: Record<string, ExportedDocument[]>;
}
