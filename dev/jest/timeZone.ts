import {runInThisContext} from 'node:vm';

// Jest gives tests a copy of process.env, and only the real one changes the time zone.
const realEnvironment = runInThisContext('process.env');

/** Runs the synchronous `operation` with `timeZone` as the local time zone. */
export function runInTimeZone<T>(timeZone: string, operation: () => T): T {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  realEnvironment.TZ = timeZone;
  try {
    return operation();
  } finally {
    realEnvironment.TZ = originalTimeZone;
  }
}
