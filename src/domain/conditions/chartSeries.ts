import {uniq} from 'es-toolkit/array';
import {range, sumBy} from 'es-toolkit/math';
import type {Reading} from '../../models/reading';
import {countLeadingMatches} from '../binarySearch';
import {getRangeStatus, SAFE_RANGES, type Metric} from './safeRanges';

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
  const outliers: ChartPoint[] = [];
  let previousStatus = 'inRange';
  for (const point of points) {
    const status = getRangeStatus(metric, point.value);
    if (status !== 'inRange') {
      const extreme = (status === previousStatus && outliers.pop()) || point;
      const isMoreExtreme =
        status === 'high'
          ? point.value > extreme.value
          : point.value < extreme.value;
      outliers.push(isMoreExtreme ? point : extreme);
    }
    previousStatus = status;
  }
  return outliers;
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
