import {formatDuration} from './gatheringLabels';

describe('formatDuration', () => {
  it.each([
    [59_999, 'under a minute'],
    [119_999, '1\u00a0min'],
    [3_600_000, '1\u00a0h'],
    [4_500_000, '1\u00a0h\u00a015\u00a0min'],
  ])('formats %i ms as "%s"', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });
});
