import {hasLockTimeoutElapsed} from './lockTimeout';

describe('hasLockTimeoutElapsed', () => {
  it.each([
    ['299 s', 299, 299, false],
    ['300 s', 300, 300, true],
    ['301 s, most of them in device sleep', 301, 5, true],
    ['a minute with 1 s of clock correction', 59, 60, false],
    ['20 minutes with the clock set back 19', 60, 1200, true],
    ['device sleep with the clock set back to the start', 0, 20, true],
    ['the clock was set back a day', -86_400, 10, true],
  ])('after %s', (_description, wallSeconds, monotonicSeconds, expected) => {
    const start = {wallMs: 1_800_000_000_000, monotonicMs: 5000};
    const end = {
      wallMs: start.wallMs + wallSeconds * 1000,
      monotonicMs: start.monotonicMs + monotonicSeconds * 1000,
    };

    expect(hasLockTimeoutElapsed(start, end)).toBe(expected);
  });
});
