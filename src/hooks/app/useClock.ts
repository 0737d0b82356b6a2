import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {toCalendarDate, type CalendarDate} from '../../models/fields';

const MINUTE_MS = 60_000;

function subscribeToMinutes(onMinute: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleNextMinute(): void {
    timer = setTimeout(
      () => {
        scheduleNextMinute();
        onMinute();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleNextMinute();
  // Timers do not run in the background.
  const unsubscribeFromFocus = focusManager.subscribe(onMinute);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** Returns the start of the current minute, in milliseconds, and re-renders each minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(
    subscribeToMinutes,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Returns the local date, and re-renders at midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToMinutes, () =>
    toCalendarDate(Date.now()),
  );
}
