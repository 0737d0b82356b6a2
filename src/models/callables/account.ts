import * as z from 'zod';
import {idSchema} from '../fields';
import {exportCollectionSchema, exportedDocumentSchema} from '../memberExport';

export const DELETION_CONFIRMATION = 'DELETE';

export const exportMemberDataContract = {
  name: 'exportMemberData',
  inputSchema: z.object({
    collection: exportCollectionSchema,
    cursor: idSchema.nullable(),
  }),
  outputSchema: z.object({
    documents: z.array(exportedDocumentSchema),
    /** Null on the last page. */
    nextCursor: idSchema.nullable(),
  }),
};

export const deleteAccountContract = {
  name: 'deleteAccount',
  inputSchema: z.object({confirmation: z.literal(DELETION_CONFIRMATION)}),
  outputSchema: z.object({}),
};
