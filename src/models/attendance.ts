import * as z from 'zod';
import type {DocumentSource} from './documentSource';
import {idSchema, instantSchema} from './fields';
import {rsvpStateSchema} from './rsvp';

/** A member who holds a seat at a gathering or waits for one. */
export const attendeeSchema = z.object({
  memberId: idSchema,
  state: rsvpStateSchema.exclude(['none', 'not_going']),
  sequenceNumber: z.int(),
  offerExpiresAt: instantSchema.nullable(),
  checkedInAt: instantSchema.nullable(),
});

/** `attendeeLists/{gatheringId}`, in `sequenceNumber` order. Only the server reads it. */
export const attendeeListSchema = z.object({
  attendees: z.array(attendeeSchema).default([]),
});

/** The part of an attendee list that every member may read. `id` is the gathering's id. */
export const attendanceCountsSchema = z.object({
  id: idSchema,
  goingCount: z.int(),
  offeredCount: z.int(),
  checkedInCount: z.int(),
  waitlistSequenceNumbers: z.array(z.int()),
});

export type Attendee = z.infer<typeof attendeeSchema>;
export type AttendeeState = Attendee['state'];
export type AttendanceCounts = z.infer<typeof attendanceCountsSchema>;

export const attendanceCountsSource: DocumentSource<AttendanceCounts> = {
  collection: 'attendanceCounts',
  schema: attendanceCountsSchema,
  isLive: true,
};
