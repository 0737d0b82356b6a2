import * as z from 'zod';
import {contentInstantSchema, idSchema} from './fields';

export const deskCategorySchema = z.enum(['question', 'request']);
export const deskStatusSchema = z.enum(['open', 'answered', 'closed']);

const deskMessageSchema = z.object({
  /** Chosen by the sender's phone, so that the server can recognise a retry. */
  id: idSchema,
  from: z.enum(['member', 'staff']),
  text: z.string(),
  at: contentInstantSchema,
});

export const deskThreadSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  // The server copies the name and seat here, because staff cannot read member documents.
  memberName: z.string(),
  seatNumber: z.string().nullable().default(null),
  subject: z.string(),
  category: deskCategorySchema,
  status: deskStatusSchema,
  /** Oldest first. Messages are only appended. */
  messages: z.tuple([deskMessageSchema], deskMessageSchema),
});

export type DeskCategory = z.infer<typeof deskCategorySchema>;
export type DeskStatus = z.infer<typeof deskStatusSchema>;
export type DeskMessage = z.infer<typeof deskMessageSchema>;
export type DeskThread = z.infer<typeof deskThreadSchema>;
