import {millisecondsInHour} from 'date-fns/constants';
import {parseISO} from 'date-fns/parseISO';
import {groupBy} from 'es-toolkit/array/groupBy';
import {keyBy} from 'es-toolkit/array/keyBy';
import type {Box} from '../../models/box';
import {toCalendarDate} from '../../models/fields';
import type {Gathering} from '../../models/gathering';
import type {LedgerEntry} from '../../models/ledgerEntry';
import type {NotifyPrefs} from '../../models/member';
import type {Rsvp} from '../../models/rsvp';
import {getPassOpeningTime} from '../gatherings/pass';
import {isGatheringOpen} from '../gatherings/schedule';
import {calculateStockByBox} from '../humidor/stock';

// Android accepts 50 scheduled notifications from an app, and iOS 64.
const MAX_REMINDER_COUNT = 50;
const READY_REMINDER_TIME = '10:00';
const OFFER_REMINDER_LEAD_TIME_MS = 2 * millisecondsInHour;

export interface BoxReminder {
  type: 'boxesReady';
  triggerAt: number;
  boxes: Box[];
}

export type Reminder =
  | BoxReminder
  | {type: 'passOpening'; triggerAt: number; gathering: Gathering}
  | {
      type: 'offerDeadline';
      triggerAt: number;
      gathering: Gathering;
      offerExpiresAt: number;
    };

export interface ReminderSources {
  notifyPrefs: NotifyPrefs;
  boxes: Box[];
  ledgerEntries: LedgerEntry[];
  gatherings: Gathering[];
  rsvps: Rsvp[];
}

/** Boxes that share a ready date share a reminder. A box that was bought ready has none. */
function listBoxReminders(
  {notifyPrefs, boxes, ledgerEntries}: ReminderSources,
  now: number,
): Reminder[] {
  if (!notifyPrefs.ready) {
    return [];
  }
  const today = toCalendarDate(now);
  const stockByBox = calculateStockByBox(ledgerEntries);
  const ageingBoxes = boxes.filter(
    box =>
      box.readyOn >= today &&
      box.readyOn > box.purchasedOn &&
      (stockByBox.get(box.id) ?? 0) > 0,
  );
  return Object.entries(groupBy(ageingBoxes, box => box.readyOn)).map(
    ([readyOn, readyBoxes]) => ({
      type: 'boxesReady',
      triggerAt: parseISO(`${readyOn}T${READY_REMINDER_TIME}`).getTime(),
      boxes: readyBoxes,
    }),
  );
}

function listGatheringReminders(
  {notifyPrefs, gatherings, rsvps}: ReminderSources,
  now: number,
): Reminder[] {
  const gatheringsById = keyBy(gatherings, gathering => gathering.id);
  return rsvps.flatMap(({gatheringId, state, offerExpiresAt}): Reminder[] => {
    const gathering = gatheringsById[gatheringId];
    if (!gathering || !isGatheringOpen(gathering, now)) {
      return [];
    }
    if (notifyPrefs.gatherings && state === 'going') {
      const triggerAt = getPassOpeningTime(gathering);
      return [{type: 'passOpening', triggerAt, gathering}];
    }
    if (notifyPrefs.waitlist && state === 'offered' && offerExpiresAt) {
      const triggerAt = offerExpiresAt - OFFER_REMINDER_LEAD_TIME_MS;
      return [{type: 'offerDeadline', triggerAt, gathering, offerExpiresAt}];
    }
    return [];
  });
}

/** Returns the soonest MAX_REMINDER_COUNT reminders after `now`, soonest first. */
export function listReminders(
  sources: ReminderSources,
  now: number,
): Reminder[] {
  return [
    ...listBoxReminders(sources, now),
    ...listGatheringReminders(sources, now),
  ]
    .filter(reminder => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
