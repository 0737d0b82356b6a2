import type {RegisterCigar} from '../../models/registerCigar';
import {getCigarShape, type CigarShape} from '../vitolas';

export interface CigarDimensions {
  lengthMm: number;
  ringGauge: number;
  shape: CigarShape;
}

export function getCigarDimensions({
  lengthMm,
  ringGauge,
  vitola,
}: Pick<RegisterCigar, 'lengthMm' | 'ringGauge' | 'vitola'>): CigarDimensions {
  return {lengthMm, ringGauge, shape: getCigarShape(vitola)};
}

// The Gran Corona, the longest vitola in regular production.
const REFERENCE_LENGTH_MM = 235;

/** Returns the drawn length on a common scale at which the longest cigar is `maxWidth` long. */
export function scaleCigarLength(lengthMm: number, maxWidth: number): number {
  return maxWidth * Math.min(lengthMm / REFERENCE_LENGTH_MM, 1);
}
