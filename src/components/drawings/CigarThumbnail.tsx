import type {ReactNode} from 'react';
import {
  getCigarDimensions,
  scaleCigarLength,
} from '../../domain/register/cigarDimensions';
import type {RegisterCigar} from '../../models/registerCigar';
import {CigarIllustration} from './CigarIllustration';

const DEFAULT_MAX_WIDTH = 104;

/** Thumbnails with the same `maxWidth` share one scale. */
export function CigarThumbnail({
  cigar,
  maxWidth = DEFAULT_MAX_WIDTH,
}: {
  cigar: RegisterCigar;
  maxWidth?: number;
}): ReactNode {
  return (
    <CigarIllustration
      width={scaleCigarLength(cigar.lengthMm, maxWidth)}
      {...getCigarDimensions(cigar)}
    />
  );
}
