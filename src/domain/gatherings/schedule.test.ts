import {buildGathering} from '../../../dev/testing/gatheringBuilders';
import {filterGatheringDates} from './schedule';

const DATES = ['2027-01-30', '2027-01-31', '2027-02-01', '2027-02-02'];

describe('filterGatheringDates', () => {
  it.each([
    ['2027-02-01T01:00', ['2027-01-31']],
    ['2027-02-02T00:00', ['2027-01-31', '2027-02-01']],
    ['2027-02-02T12:00', ['2027-01-31', '2027-02-01', '2027-02-02']],
  ])('from 2027-01-31T19:30 to %s returns %j', (endTime, expectedDates) => {
    const gathering = buildGathering({
      startsAt: Date.parse('2027-01-31T19:30'),
      endsAt: Date.parse(endTime),
    });

    expect(filterGatheringDates(gathering, DATES)).toEqual(expectedDates);
  });
});
