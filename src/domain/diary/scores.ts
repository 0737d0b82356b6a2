import type {TastingFormValues} from '../../models/tastingDraft';

export const SCORE_NAMES = ['draw', 'burn', 'construction', 'flavour'] as const;

export type Scores = TastingFormValues['scores'];

export const EMPTY_SCORES: Scores = {
  draw: 0,
  burn: 0,
  construction: 0,
  flavour: 0,
};

export function hasAnyScore(scores: Scores): boolean {
  return SCORE_NAMES.some(scoreName => scores[scoreName] !== 0);
}
