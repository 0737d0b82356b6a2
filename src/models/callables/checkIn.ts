import * as z from 'zod';
import {attendeeSchema} from '../attendance';
import {idSchema, instantSchema} from '../fields';
import {memberSchema} from '../member';

/** 24 random bytes in base64url. */
export const passTokenSchema = z.string().regex(/^[\w-]{32}$/);

/** The only fields of a member that staff receive. */
export const memberIdentitySchema = memberSchema.pick({
  displayName: true,
  seatNumber: true,
});

const attendeeReferenceSchema = z.object({
  gatheringId: idSchema,
  memberId: idSchema,
});

const checkInResultSchema = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.enum(['checkedIn', 'alreadyCheckedIn']),
    member: memberIdentitySchema,
    checkedInAt: instantSchema,
  }),
  z.object({
    outcome: z.enum(['notGoing', 'suspended']),
    member: memberIdentitySchema,
  }),
  z.object({
    outcome: z.literal('otherGathering'),
    member: memberIdentitySchema,
    passGatheringId: idSchema,
  }),
  z.object({outcome: z.literal('unknownPass')}),
]);

const namedAttendeeSchema = attendeeSchema.extend(memberIdentitySchema.shape);

export type MemberIdentity = z.infer<typeof memberIdentitySchema>;
export type AttendeeReference = z.infer<typeof attendeeReferenceSchema>;
export type CheckInResult = z.infer<typeof checkInResultSchema>;
export type NamedAttendee = z.infer<typeof namedAttendeeSchema>;

export const checkInMemberContract = {
  name: 'checkInMember',
  inputSchema: z.union([
    z.object({gatheringId: idSchema, passToken: passTokenSchema}),
    attendeeReferenceSchema,
  ]),
  outputSchema: checkInResultSchema,
};

export const undoCheckInContract = {
  name: 'undoCheckIn',
  inputSchema: attendeeReferenceSchema,
  outputSchema: z.null(),
};

export const removeAttendeeContract = {
  name: 'removeAttendee',
  inputSchema: attendeeReferenceSchema,
  outputSchema: z.null(),
};

export const listAttendeesContract = {
  name: 'listAttendees',
  inputSchema: z.object({gatheringId: idSchema}),
  outputSchema: z.array(namedAttendeeSchema),
};
