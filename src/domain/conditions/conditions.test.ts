import {range} from 'es-toolkit/math';
import {buildReading} from '../../../dev/testing/builders';
import {buildChartSeries} from './chartSeries';
import {selectHistory, sortReadingsNewestFirst} from './readingHistory';
import {getRangeStatus} from './safeRanges';

function buildHumiditySeries(values) {
  const readings = values.map((rh, index) => buildReading({rh, at: index}));
  return buildChartSeries(sortReadingsNewestFirst(readings), 'rh');
}

describe('getRangeStatus', () => {
  it.each([
    ['tempC', 15.9, 'low'],
    ['tempC', 16, 'inRange'],
    ['tempC', 21, 'inRange'],
    ['tempC', 21.1, 'high'],
    ['rh', 61.9, 'low'],
    ['rh', 62, 'inRange'],
    ['rh', 72, 'inRange'],
    ['rh', 72.1, 'high'],
  ])('classifies %s %d as %s', (metric, value, expected) => {
    expect(getRangeStatus(metric, value)).toBe(expected);
  });
});

describe('selectHistory', () => {
  const readings = [
    buildReading({at: new Date(2026, 11, 9, 0, 0).getTime()}),
    buildReading({at: new Date(2026, 11, 8, 23, 59).getTime()}),
    buildReading({at: new Date(2026, 3, 1).getTime()}),
    buildReading({at: new Date(2020, 0, 1).getTime()}),
  ];

  it.each([
    ['month', 1],
    ['quarter', 2],
    ['year', 3],
    ['all', 4],
  ])('selects for period %s the newest %d', (period, expectedCount) => {
    expect(selectHistory(readings, period, '2027-01-09').readings).toEqual(
      readings.slice(0, expectedCount),
    );
  });
});

describe('buildChartSeries', () => {
  const values = range(10_000).map(index => 64 + (index % 5));

  it('reduces 10,000 readings to at most 122 points', () => {
    expect(buildHumiditySeries(values).points.length).toBeLessThanOrEqual(122);
  });

  it('keeps adjacent extremes when it downsamples', () => {
    const {points} = buildHumiditySeries(values.toSpliced(5010, 2, 90, 30));

    expect(points).toEqual(
      expect.arrayContaining([
        {at: 5010, value: 90},
        {at: 5011, value: 30},
      ]),
    );
  });

  it('ends at the newest reading when it downsamples', () => {
    expect(buildHumiditySeries(values).points.at(-1).at).toBe(9999);
  });

  it('reports one outlier for each run outside the safe range', () => {
    const {outliers} = buildHumiditySeries([73, 75, 74, 66, 73, 60, 58]);

    expect(outliers.map(point => point.value)).toEqual([75, 73, 58]);
  });
});
