import {uniq} from 'es-toolkit/array';
import type {Reading} from '../../models/reading';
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

/** Keeps the oldest and newest readings, and the minimum and maximum of each time bucket. */
function downsampleReadings(readings: Reading[], metric: Metric): Reading[] {
  const newest = readings[0];
  const oldest = readings[readings.length - 1];
  if (!newest || !oldest || readings.length <= 2 * BUCKET_COUNT) {
    return readings;
  }
  const bucketMs = (newest.at - oldest.at + 1) / BUCKET_COUNT;
  const extremes = [oldest, newest];
  let bucketStartAt = newest.at - bucketMs;
  let min = newest;
  let max = newest;
  readings.forEach(reading => {
    if (reading.at <= bucketStartAt) {
      extremes.push(min, max);
      bucketStartAt = reading.at - bucketMs;
      min = reading;
      max = reading;
    } else if (reading[metric] < min[metric]) {
      min = reading;
    } else if (reading[metric] > max[metric]) {
      max = reading;
    }
  });
  return uniq([...extremes, min, max]);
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

/** `readings` must be sorted newest first, and not be empty. */
export function buildChartSeries(
  readings: Reading[],
  metric: Metric,
): ChartSeries {
  const points = downsampleReadings(readings, metric)
    .map(reading => ({at: reading.at, value: reading[metric]}))
    .sort((first, second) => first.at - second.at);
  const values = points.map(point => point.value);
  const {min: safeMin, max: safeMax} = SAFE_RANGES[metric];
  return {
    points,
    outliers: findOutliers(points, metric),
    minValue: Math.min(...values),
    maxValue: Math.max(...values),
    outOfRangeCount: readings.filter(
      reading => reading[metric] < safeMin || reading[metric] > safeMax,
    ).length,
  };
}
