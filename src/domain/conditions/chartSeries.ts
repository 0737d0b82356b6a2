import {uniq} from 'es-toolkit/array/uniq';
import {range} from 'es-toolkit/math/range';
import {sumBy} from 'es-toolkit/math/sumBy';
import type {Reading} from '../../models/reading';
import {countLeadingMatches} from '../binarySearch';
import {
  getRangeStatus,
  SAFE_RANGES,
  type Metric,
  type RangeStatus,
} from './safeRanges';

const BUCKET_COUNT = 60;

export interface ChartPoint {
  at: number;
  value: number;
}

export interface ChartSeries {
  /** Oldest first. */
  points: ChartPoint[];
  /** The most extreme point of each run of points outside the safe range. */
  outliers: ChartPoint[];
  minValue: number;
  maxValue: number;
  outOfRangeCount: number;
}

/** Splits `readings` into at most BUCKET_COUNT periods of equal length, or into single readings if they are few. */
function splitIntoBuckets(readings: Reading[]): Reading[][] {
  const newest = readings[0];
  const oldest = readings[readings.length - 1];
  if (!newest || !oldest || readings.length <= 2 * BUCKET_COUNT) {
    return readings.map(reading => [reading]);
  }
  const bucketMs = (newest.at - oldest.at + 1) / BUCKET_COUNT;
  const boundaries = range(BUCKET_COUNT + 1).map(index =>
    countLeadingMatches(
      readings,
      reading => reading.at > newest.at - index * bucketMs,
    ),
  );
  return range(BUCKET_COUNT).map(index =>
    readings.slice(boundaries[index], boundaries[index + 1]),
  );
}

function summarizeBucket(
  readings: Reading[],
  metric: Metric,
): {extremes: Reading[]; outOfRangeCount: number} {
  const [firstReading] = readings;
  if (!firstReading) {
    return {extremes: [], outOfRangeCount: 0};
  }
  const safeRange = SAFE_RANGES[metric];
  let min = firstReading;
  let max = firstReading;
  let outOfRangeCount = 0;
  readings.forEach(reading => {
    const value = reading[metric];
    if (value < min[metric]) {
      min = reading;
    } else if (value > max[metric]) {
      max = reading;
    }
    if (value < safeRange.min || value > safeRange.max) {
      outOfRangeCount += 1;
    }
  });
  return {extremes: [min, max], outOfRangeCount};
}

function findOutliers(points: ChartPoint[], metric: Metric): ChartPoint[] {
  const runs: {status: RangeStatus; extreme: ChartPoint}[] = [];
  for (const point of points) {
    const status = getRangeStatus(metric, point.value);
    const run = runs.at(-1);
    if (run?.status !== status) {
      runs.push({status, extreme: point});
    } else if (
      (status === 'high' && point.value > run.extreme.value) ||
      (status === 'low' && point.value < run.extreme.value)
    ) {
      run.extreme = point;
    }
  }
  return runs.filter(run => run.status !== 'inRange').map(run => run.extreme);
}

/**
 * Keeps the oldest and newest readings, and the minimum and maximum of each time bucket.
 * `readings` must be sorted newest first, and not be empty.
 */
export function buildChartSeries(
  readings: Reading[],
  metric: Metric,
): ChartSeries {
  const buckets = splitIntoBuckets(readings).map(bucket =>
    summarizeBucket(bucket, metric),
  );
  const endpoints = [...readings.slice(0, 1), ...readings.slice(-1)];
  const points = uniq([
    ...buckets.flatMap(bucket => bucket.extremes),
    ...endpoints,
  ])
    .map(reading => ({at: reading.at, value: reading[metric]}))
    .sort((first, second) => first.at - second.at);
  const values = points.map(point => point.value);
  return {
    points,
    outliers: findOutliers(points, metric),
    minValue: Math.min(...values),
    maxValue: Math.max(...values),
    outOfRangeCount: sumBy(buckets, bucket => bucket.outOfRangeCount),
  };
}
