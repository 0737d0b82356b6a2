import * as z from 'zod';
import type {DocumentSource} from './documentSource';
import {contentInstantSchema, idSchema} from './fields';

export const rsvpStateSchema = z.enum([
  'none',
  'going',
  'not_going',
  'waitlisted',
  'offered',
  'checked_in',
]);

export const replySchema = rsvpStateSchema.extract(['going', 'not_going']);

/** Maps an agenda item id to `{installationId}:{eventId}`. */
export const calendarEventIdsSchema = z.record(z.string(), z.string());

export const rsvpSchema = z.object({
  id: z.string(),
  gatheringId: idSchema,
  memberId: idSchema,
  state: rsvpStateSchema,
  /** The order of the "going" reply, which is the order of the waitlist. */
  sequenceNumber: z.int().nullable().default(null),
  offerExpiresAt: contentInstantSchema.nullable().default(null),
  checkedInAt: contentInstantSchema.nullable().default(null),
  /** Valid only while `state` is `going` or `checked_in`. */
  passToken: z.string().nullable().default(null),
  // The owner writes this field, so an invalid value must not invalidate the server's fields.
  calendarEventIds: calendarEventIdsSchema.catch({}),
});

export type RsvpState = z.infer<typeof rsvpStateSchema>;
export type Reply = z.infer<typeof replySchema>;
export type CalendarEventIds = z.infer<typeof calendarEventIdsSchema>;
export type Rsvp = z.infer<typeof rsvpSchema>;

export function buildRsvpId(gatheringId: string, memberId: string): string {
  return `${gatheringId}_${memberId}`;
}

export function createRsvpSource(memberId: string): DocumentSource<Rsvp> {
  return {
    collection: 'rsvps',
    schema: rsvpSchema,
    filter: {field: 'memberId', value: memberId},
    isLive: true,
  };
}
