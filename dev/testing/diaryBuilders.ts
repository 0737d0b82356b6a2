import {buildEmptyFormValues} from '../../src/domain/diary/tastingFormValues';
import type {RegisterCigar} from '../../src/models/registerCigar';
import type {Tasting} from '../../src/models/tasting';
import type {
  TastingDraft,
  TastingFormValues,
} from '../../src/models/tastingDraft';
import {buildTasting} from './builders';

const DRAFT_INSTANT = Date.UTC(2026, 5, 16, 12);

export function buildRegisterCigar(
  overrides: Partial<RegisterCigar> = {},
): RegisterCigar {
  return {
    id: 'partagas-serie-d-no-4',
    brand: 'Partagás',
    name: 'Serie D No. 4',
    vitola: 'Robustos',
    lengthMm: 124,
    ringGauge: 50,
    wrapper: 'Cuban',
    strength: 'full',
    factory: 'Partagás',
    notes: 'Allow about 55 minutes.',
    ...overrides,
  };
}

export function buildFullTasting(overrides: Partial<Tasting> = {}): Tasting {
  return buildTasting({
    kind: 'full',
    line: 'Honey and cedar all the way down.',
    vitola: 'Cañonazo',
    scores: {draw: 9, burn: 8, construction: 7, flavour: 10},
    thirds: ['Hay and sweet cream.', 'Honey arrives.', 'A little pepper.'],
    flavours: ['honey', 'cedar'],
    drink: 'Aged rum',
    durationMin: 85,
    ...overrides,
  });
}

export function buildTastingDraft(
  tastingId: string,
  changes: Partial<TastingFormValues>,
  baseValues: TastingFormValues = buildEmptyFormValues(DRAFT_INSTANT),
): TastingDraft {
  return {
    tastingId,
    savedAt: DRAFT_INSTANT,
    baseValues,
    values: {...baseValues, ...changes},
  };
}
