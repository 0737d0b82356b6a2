import * as z from 'zod';
import {contentDateSchema, idSchema} from './fields';

const notifyPrefsSchema = z.object({
  gatherings: z.boolean().default(true),
  waitlist: z.boolean().default(true),
  ready: z.boolean().default(true),
  letters: z.boolean().default(true),
  desk: z.boolean().default(true),
});

const memberStatusSchema = z.enum(['active', 'suspended', 'deleted']);

export const memberSchema = z.object({
  id: idSchema,
  authId: idSchema,
  displayName: z.string(),
  email: z.string().default(''),
  role: z.enum(['member', 'staff']).default('member'),
  // Staff may enter the seat as a number in the console.
  seatNumber: z.coerce.string().nullable().default(null),
  memberSince: contentDateSchema,
  status: memberStatusSchema,
  biometricLock: z.boolean().default(false),
  notifyPrefs: notifyPrefsSchema.prefault({}),
  pushToken: z.string().nullable().default(null),
});

export type Member = z.infer<typeof memberSchema>;
export type NotifyPrefs = z.infer<typeof notifyPrefsSchema>;
