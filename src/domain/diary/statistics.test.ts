import {runInTimeZone} from '../../../dev/jest/timeZone';
import {buildTasting} from '../../../dev/testing/builders';
import {toCalendarDate} from '../../models/fields';
import {calculateDiaryStatistics} from './statistics';

function calculateStatistics(tastingFields, today = new Date(2027, 0, 9)) {
  return calculateDiaryStatistics(tastingFields.map(buildTasting), today);
}

function listTopCigars(tastingFields) {
  return calculateStatistics(tastingFields).topCigars.map(
    ({cigarName, count}) => [cigarName, count],
  );
}

describe('calculateDiaryStatistics', () => {
  it('returns null for two tastings', () => {
    expect(calculateStatistics([{}, {}])).toBeNull();
  });

  it('totals and averages tastings of any age', () => {
    expect(
      calculateStatistics([{rating: 5}, {rating: 5}, {rating: 2, takenAt: 0}]),
    ).toMatchObject({totalCount: 3, averageRating: 4});
  });

  it('ranks flavours by use', () => {
    const {topFlavours} = calculateStatistics([
      {flavours: ['cedar', 'honey']},
      {flavours: ['honey']},
      {},
    ]);

    expect(topFlavours).toEqual([
      {tag: 'honey', count: 2},
      {tag: 'cedar', count: 1},
    ]);
  });
});

describe('top cigars', () => {
  it('are ordered by count, then by average rating', () => {
    expect(
      listTopCigars([
        {cigarName: 'Cohiba', rating: 3},
        {cigarName: 'Punch', rating: 5},
        {cigarName: 'Trinidad', rating: 1},
        {cigarName: 'Trinidad', rating: 1},
      ]),
    ).toEqual([
      ['Trinidad', 2],
      ['Punch', 1],
      ['Cohiba', 1],
    ]);
  });

  it('are limited to five', () => {
    expect(
      listTopCigars([...'ABCDEF'].map(cigarName => ({cigarName}))),
    ).toHaveLength(5);
  });

  it('count every spelling under the name of the linked tasting', () => {
    expect(
      listTopCigars([
        {cigarName: 'partagas d4'},
        {cigarName: 'SERIE D NO.4, PARTAGAS'},
        {cigarName: 'Partagás Serie D No. 4', registerCigarId: 'd4'},
      ]),
    ).toEqual([['Partagás Serie D No. 4', 3]]);
  });

  it('count a renamed register cigar once', () => {
    expect(
      listTopCigars([
        {cigarName: 'Cohiba Behike 52', registerCigarId: 'bhk'},
        {cigarName: 'Cohiba BHK 52', registerCigarId: 'bhk'},
        {cigarName: 'cohiba bhk52'},
      ]),
    ).toEqual([['Cohiba Behike 52', 3]]);
  });
});

describe('monthly counts', () => {
  it('cover twelve months, including empty ones', () => {
    const {months} = calculateStatistics([
      {takenAt: new Date(2026, 0, 31, 23, 59, 59, 999).getTime()},
      {takenAt: new Date(2026, 1, 1).getTime()},
      {takenAt: new Date(2027, 0, 1).getTime()},
      {takenAt: new Date(2027, 0, 9, 23).getTime()},
    ]);

    expect(months.map(month => month.count)).toEqual([
      1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2,
    ]);
  });

  it('skip no short month when today is the 31st', () => {
    const {months} = calculateStatistics([{}, {}, {}], new Date(2027, 2, 31));

    expect(
      months.map(({monthStart}) => new Date(monthStart).getMonth() + 1),
    ).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12, 1, 2, 3]);
  });

  it.each([
    // One instant in three time zones.
    ['America/Havana', '2027-01-01T02:00:00Z', '2026-12-01'],
    ['Europe/London', '2027-01-01T02:00:00Z', '2027-01-01'],
    ['Pacific/Auckland', '2027-01-01T02:00:00Z', '2027-01-01'],
    // Either side of midnight at a month's end.
    ['Pacific/Auckland', '2027-02-28T10:59:59Z', '2027-02-01'],
    ['Pacific/Auckland', '2027-02-28T11:00:00Z', '2027-03-01'],
    ['Asia/Kathmandu', '2026-11-30T18:14:59Z', '2026-11-01'],
    ['Asia/Kathmandu', '2026-11-30T18:15:00Z', '2026-12-01'],
    // The offset changes during the month.
    ['Europe/London', '2027-03-31T22:59:59Z', '2027-03-01'],
    ['Europe/London', '2027-03-31T23:00:00Z', '2027-04-01'],
    ['Europe/London', '2026-10-31T23:30:00Z', '2026-10-01'],
    // Havana repeats the first hour of 1 November 2026.
    ['America/Havana', '2026-11-01T03:59:59Z', '2026-10-01'],
    ['America/Havana', '2026-11-01T04:30:00Z', '2026-11-01'],
    ['America/Havana', '2026-11-01T05:30:00Z', '2026-11-01'],
  ])(
    'in %s put %s in the month from %s',
    (timeZone, instant, expectedMonthStart) => {
      const tasting = {takenAt: Date.parse(instant)};

      const countedMonthStarts = runInTimeZone(timeZone, () =>
        calculateStatistics([tasting, tasting, tasting], new Date(2027, 4, 15))
          .months.filter(month => month.count > 0)
          .map(month => toCalendarDate(month.monthStart)),
      );

      expect(countedMonthStarts).toEqual([expectedMonthStart]);
    },
  );
});
