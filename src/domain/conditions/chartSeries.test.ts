import {range} from 'es-toolkit/math';
import {buildReading} from '../../../dev/testing/builders';
import {buildChartSeries} from './chartSeries';
import {sortReadingsNewestFirst} from './readingHistory';

function buildHumiditySeries(values) {
  const readings = values.map((rh, index) => buildReading({rh, at: index}));
  return buildChartSeries(sortReadingsNewestFirst(readings), 'rh');
}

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
