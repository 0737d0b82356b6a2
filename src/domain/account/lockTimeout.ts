export const LOCK_TIMEOUT_MINUTES = 5;
const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

/** The wall clock can be changed, and the monotonic clock pauses while the device sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** True if either clock reached the timeout, or if the wall clock was set backwards. */
export function hasLockTimeoutElapsed(
  start: ClockReading,
  end: ClockReading,
): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const isWallClockBehind =
    wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return (
    isWallClockBehind ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
  );
}
