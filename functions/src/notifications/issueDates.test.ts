import {isIssuedToday} from './issueDates';

function buildTimestamp(isoInstant) {
  return {seconds: Date.parse(isoInstant) / 1000, nanoseconds: 0};
}

describe('isIssuedToday', () => {
  it.each([
    ['2027-07-02', '2027-07-02T09:00+01:00', 'Europe/London', true],
    ['2027-07-01', '2027-07-02T09:00+01:00', 'Europe/London', false],
    ['2027-07-03', '2027-07-02T23:59+01:00', 'Europe/London', false],
    ['2027-07-02', '2027-07-02T09:00+12:00', 'Pacific/Auckland', true],
    ['2027-07-02', '2027-07-01T21:00-04:00', 'America/Havana', false],
  ])('for %s at %s in %s is %s', (issuedOn, now, timeZone, expected) => {
    expect(isIssuedToday(issuedOn, Date.parse(now), timeZone)).toBe(expected);
  });

  it("reads a timestamp in the club's time zone", () => {
    const issuedOn = buildTimestamp('2027-07-02T00:00+01:00');
    const now = Date.parse('2027-07-02T09:00+01:00');

    expect(isIssuedToday(issuedOn, now, 'Europe/London')).toBe(true);
  });
});
