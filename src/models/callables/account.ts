import * as z from 'zod';
import {idSchema} from '../fields';
import {exportCollectionSchema, exportedDocumentSchema} from '../memberExport';

export const DELETION_CONFIRMATION = 'DELETE';
// The limits of Auth's getUsers().
export const MAX_ACCOUNT_LOOKUP_COUNT = 100;
const MAX_USER_ID_LENGTH = 128;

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

export const listDeletedAccountsContract = {
  name: 'listDeletedAccounts',
  inputSchema: z.object({
    memberIds: z
      .array(idSchema.max(MAX_USER_ID_LENGTH))
      .min(1)
      .max(MAX_ACCOUNT_LOOKUP_COUNT),
  }),
  outputSchema: z.object({deletedIds: z.array(idSchema)}),
};
