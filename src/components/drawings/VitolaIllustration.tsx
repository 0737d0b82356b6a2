import type {ReactNode} from 'react';
import {getCigarShape, type Vitola} from '../../domain/vitolas';
import {CigarIllustration} from './CigarIllustration';

interface VitolaIllustrationProps {
  vitola: Vitola;
  pointsPerMm: number;
}

export function VitolaIllustration({
  vitola,
  pointsPerMm,
}: VitolaIllustrationProps): ReactNode {
  return (
    <CigarIllustration
      width={vitola.lengthMm * pointsPerMm}
      lengthMm={vitola.lengthMm}
      ringGauge={vitola.ringGauge}
      shape={getCigarShape(vitola.vitola)}
    />
  );
}
