import * as z from 'zod';
import {deskCategorySchema} from '../deskThread';
import {idSchema, longTextSchema, shortTextSchema} from '../fields';

const threadReferenceSchema = z.object({threadId: idSchema});
const messageTextSchema = z.string().trim().min(1).pipe(longTextSchema);

const newThreadSchema = threadReferenceSchema.extend({
  subject: z.string().trim().min(1).pipe(shortTextSchema),
  category: deskCategorySchema,
  text: messageTextSchema,
});

const newMessageSchema = threadReferenceSchema.extend({
  messageId: idSchema,
  text: messageTextSchema,
});

export type NewDeskThread = z.infer<typeof newThreadSchema>;
export type NewDeskMessage = z.infer<typeof newMessageSchema>;

/** Idempotent for each `threadId`. */
export const createDeskThreadContract = {
  name: 'createDeskThread',
  inputSchema: newThreadSchema,
  outputSchema: z.object({}),
};

/** Idempotent for each `messageId`. */
export const sendDeskMessageContract = {
  name: 'sendDeskMessage',
  inputSchema: newMessageSchema,
  outputSchema: z.object({}),
};

export const closeDeskThreadContract = {
  name: 'closeDeskThread',
  inputSchema: threadReferenceSchema,
  outputSchema: z.object({}),
};
