import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {t} from 'i18next';
import {getWaitStartTime} from '../../domain/desk/deskThreads';
import type {DeskThread} from '../../models/deskThread';

const HOURS_PER_DAY = 24;

export function formatThreadSeat({seatNumber}: DeskThread): string {
  return seatNumber ? t('desk:inbox.seat', {seatNumber}) : t('seat.unassigned');
}

export function formatWaitDuration(thread: DeskThread, now: number): string {
  const startTime = getWaitStartTime(thread);
  const hours = differenceInHours(now, startTime);
  if (hours >= HOURS_PER_DAY) {
    return t('desk:inbox.waitingDays', {
      count: Math.floor(hours / HOURS_PER_DAY),
    });
  }
  if (hours >= 1) {
    return t('desk:inbox.waitingHours', {count: hours});
  }
  // `startTime` is the server's time, which can be ahead of `now`.
  return t('desk:inbox.waitingMinutes', {
    count: Math.max(differenceInMinutes(now, startTime), 1),
  });
}
