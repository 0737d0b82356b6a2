import * as z from 'zod';
import {contentInstantSchema, idSchema, instantSchema} from './fields';
import type {NotifyPrefs} from './member';

/** Each category has a toggle in Account and a notification channel on Android. */
export type NotificationCategory = keyof NotifyPrefs;

export const gatheringEventTypeSchema = z.enum([
  'gatheringCreated',
  'gatheringMoved',
  'gatheringCancelled',
  'gatheringReinstated',
]);

/** An event holds data, not text, so that the phone formats it in its own time zone. */
const notificationEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: gatheringEventTypeSchema,
    gatheringId: idSchema,
    title: z.string(),
    startsAt: instantSchema,
    venue: z.string(),
  }),
  z.object({
    type: z.literal('seatOffered'),
    gatheringId: idSchema,
    title: z.string(),
    offerExpiresAt: instantSchema,
  }),
  z.object({
    type: z.literal('letterIssued'),
    letterId: idSchema,
    title: z.string(),
  }),
  z.object({
    type: z.literal('deskReplied'),
    threadId: idSchema,
    subject: z.string(),
  }),
]);

/** A document of the `notifications` collection, which also has the server's `createdAt`. */
export const pushMessageSchema = z.object({
  id: z.string(),
  memberId: idSchema,
  event: notificationEventSchema,
  expiresAt: contentInstantSchema,
});

/** The route that a press on a notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.enum(['GatheringDetail', 'Pass']),
    params: z.object({gatheringId: idSchema}),
  }),
  z.object({name: z.literal('Letter'), params: z.object({letterId: idSchema})}),
  z.object({
    name: z.literal('DeskThread'),
    params: z.object({threadId: idSchema}),
  }),
  z.object({name: z.literal('BoxDetail'), params: z.object({boxId: idSchema})}),
  z.object({
    name: z.literal('AgeingCalendar'),
    params: z.undefined().optional(),
  }),
]);

export type GatheringEventType = z.infer<typeof gatheringEventTypeSchema>;
export type NotificationEvent = z.infer<typeof notificationEventSchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAt: number;
}

export const EVENT_CATEGORIES: Record<
  NotificationEvent['type'],
  NotificationCategory
> = {
  gatheringCreated: 'gatherings',
  gatheringMoved: 'gatherings',
  gatheringCancelled: 'gatherings',
  gatheringReinstated: 'gatherings',
  seatOffered: 'waitlist',
  letterIssued: 'letters',
  deskReplied: 'desk',
};
