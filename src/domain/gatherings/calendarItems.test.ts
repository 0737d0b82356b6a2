import {runInTimeZone} from '../../../dev/jest/timeZone';
import {
  buildAgenda,
  buildGathering,
} from '../../../dev/testing/gatheringBuilders';
import {buildCalendarItems} from './calendarItems';

function buildEvent(startTime: string, durationMinutes: number) {
  const startsAt = Date.parse(startTime);
  const agenda = buildAgenda(startsAt, {Dinner: durationMinutes});
  return buildCalendarItems(buildGathering({startsAt, agenda}), '')[0].event;
}

describe('buildCalendarItems', () => {
  it.each([
    ['midnight at a month end', 'Pacific/Auckland', '2027-01-31T10:30Z'],
    ['a skipped midnight', 'America/Havana', '2027-03-14T04:30Z'],
    ['a skipped hour', 'Europe/London', '2027-03-28T00:30Z'],
    ['the start of a repeated hour', 'Europe/London', '2027-10-31T00:30Z'],
    ['the end of a repeated hour', 'Europe/London', '2027-10-31T01:30Z'],
  ])(
    'keeps the instants of an hour across %s in %s',
    (_description, timeZone, startTime) => {
      const event = runInTimeZone(timeZone, () => buildEvent(startTime, 60));

      expect(event).toMatchObject({
        startsAt: Date.parse(startTime),
        endsAt: Date.parse(startTime) + 3_600_000,
      });
    },
  );

  it('drops milliseconds', () => {
    expect(buildEvent('2027-01-10T19:30:00.750Z', 60).startsAt).toBe(
      Date.parse('2027-01-10T19:30:00Z'),
    );
  });

  it('does not end an event before its start', () => {
    expect(buildEvent('2027-01-10T19:30Z', -60).endsAt).toBe(
      Date.parse('2027-01-10T19:30Z'),
    );
  });
});
