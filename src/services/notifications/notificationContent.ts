import {t} from 'i18next';
import type {BoxReminder, Reminder} from '../../domain/notifications/reminders';
import {formatDate, joinDetails} from '../../i18n/formatting';
import type {Gathering} from '../../models/gathering';
import {
  EVENT_CATEGORIES,
  type LocalNotification,
  type NotificationEvent,
  type ScheduledNotification,
} from '../../models/notification';

const MAX_LISTED_BOX_COUNT = 3;

export interface ContentOptions {
  /** Omits cigar names and desk subjects, which the app's lock protects. */
  isRedacted: boolean;
}

function describeGathering({
  title,
  startsAt,
  venue,
}: Pick<Gathering, 'title' | 'startsAt' | 'venue'>): string {
  return joinDetails(title, formatDate(startsAt, 'weekdayDateTime'), venue);
}

function describeOffer(title: string, offerExpiresAt: number): string {
  const time = formatDate(offerExpiresAt, 'weekdayTime');
  return joinDetails(title, t('bodies.acceptBy', {ns: 'notifications', time}));
}

function applyRedaction(text: string, {isRedacted}: ContentOptions): string {
  return isRedacted ? t('bodies.redacted', {ns: 'notifications'}) : text;
}

/** The id names the subject and not the event, so that a cancellation replaces the invitation. */
function describeEvent(
  event: NotificationEvent,
  options: ContentOptions,
): Pick<LocalNotification, 'id' | 'body' | 'target'> {
  switch (event.type) {
    case 'letterIssued':
      return {
        id: `letter_${event.letterId}`,
        body: event.title,
        target: {name: 'Letter', params: {letterId: event.letterId}},
      };
    case 'deskReplied':
      return {
        id: `desk_${event.threadId}`,
        body: applyRedaction(event.subject, options),
        target: {name: 'DeskThread', params: {threadId: event.threadId}},
      };
    case 'seatOffered':
      return {
        id: `offer_${event.gatheringId}`,
        body: describeOffer(event.title, event.offerExpiresAt),
        target: {
          name: 'GatheringDetail',
          params: {gatheringId: event.gatheringId},
        },
      };
    default:
      return {
        id: `gathering_${event.gatheringId}`,
        body: describeGathering(event),
        target: {
          name: 'GatheringDetail',
          params: {gatheringId: event.gatheringId},
        },
      };
  }
}

export function buildEventNotification(
  event: NotificationEvent,
  options: ContentOptions,
): LocalNotification {
  return {
    category: EVENT_CATEGORIES[event.type],
    title: t(`titles.${event.type}`, {ns: 'notifications'}),
    ...describeEvent(event, options),
  };
}

function buildBoxNotification(
  {triggerAt, boxes}: BoxReminder,
  options: ContentOptions,
): ScheduledNotification {
  const names = boxes
    .slice(0, MAX_LISTED_BOX_COUNT)
    .map(box => box.cigarName)
    .join(', ');
  const count = boxes.length - MAX_LISTED_BOX_COUNT;
  const body =
    count > 0
      ? t('bodies.moreBoxes', {ns: 'notifications', names, count})
      : names;
  const onlyBox = boxes.length === 1 ? boxes[0] : undefined;
  return {
    id: `boxesReady_${triggerAt}`,
    category: 'ready',
    triggerAt,
    title: t('titles.boxesReady', {ns: 'notifications', count: boxes.length}),
    body: applyRedaction(body, options),
    target: onlyBox
      ? {name: 'BoxDetail', params: {boxId: onlyBox.id}}
      : {name: 'AgeingCalendar'},
  };
}

export function buildReminderNotification(
  reminder: Reminder,
  options: ContentOptions,
): ScheduledNotification {
  if (reminder.type === 'boxesReady') {
    return buildBoxNotification(reminder, options);
  }
  const {type, triggerAt, gathering} = reminder;
  const params = {gatheringId: gathering.id};
  const commonFields = {
    id: `${type}_${gathering.id}`,
    triggerAt,
    title: t(`titles.${type}`, {ns: 'notifications'}),
  };
  if (reminder.type === 'passOpening') {
    return {
      ...commonFields,
      category: 'gatherings',
      body: describeGathering(gathering),
      target: {name: 'Pass', params},
    };
  }
  return {
    ...commonFields,
    category: 'waitlist',
    body: describeOffer(gathering.title, reminder.offerExpiresAt),
    target: {name: 'GatheringDetail', params},
  };
}
