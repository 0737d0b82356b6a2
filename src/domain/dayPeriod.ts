export type DayPeriod = 'morning' | 'afternoon' | 'evening';

/** `hour` is in 0..23. The hours before 05:00 belong to the previous evening. */
export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}
