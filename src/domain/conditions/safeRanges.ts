import type {NumberRange} from '../../constants/limits';
import type {Reading} from '../../models/reading';

export type Metric = 'rh' | 'tempC';
export type RangeStatus = 'low' | 'inRange' | 'high';

export const METRICS: Metric[] = ['rh', 'tempC'];

/** Both bounds are in range. */
export const SAFE_RANGES: Record<Metric, NumberRange> = {
  rh: {min: 62, max: 72},
  tempC: {min: 16, max: 21},
};

export function getRangeStatus(metric: Metric, value: number): RangeStatus {
  if (value < SAFE_RANGES[metric].min) {
    return 'low';
  }
  return value > SAFE_RANGES[metric].max ? 'high' : 'inRange';
}

export function listMetricsOutOfRange(reading: Reading): Metric[] {
  return METRICS.filter(
    metric => getRangeStatus(metric, reading[metric]) !== 'inRange',
  );
}
