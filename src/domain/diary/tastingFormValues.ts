import type {RecordContent} from '../../models/privateRecord';
import type {Tasting} from '../../models/tasting';
import type {TastingFormValues} from '../../models/tastingDraft';
import {EMPTY_SCORES} from './scores';

export function buildEmptyFormValues(takenAt: number): TastingFormValues {
  return {
    cigarName: '',
    registerCigarId: null,
    vitola: '',
    place: '',
    takenAt,
    rating: 0,
    line: '',
    scores: EMPTY_SCORES,
    thirds: ['', '', ''],
    flavours: [],
    drink: '',
    durationMin: '',
    boxId: null,
  };
}

export function convertToFormValues({
  id,
  kind,
  updatedAt,
  ...fields
}: Tasting): TastingFormValues {
  return {
    ...fields,
    vitola: fields.vitola ?? '',
    scores: fields.scores ?? EMPTY_SCORES,
    thirds: fields.thirds ?? ['', '', ''],
    drink: fields.drink ?? '',
    durationMin: String(fields.durationMin ?? ''),
  };
}

/** The tasting is `full` if it records anything about the smoke that a quick entry cannot. */
export function buildTastingContent(
  fields: Omit<RecordContent<'tastings'>, 'kind'>,
): RecordContent<'tastings'> {
  const {scores, thirds, drink, durationMin, flavours} = fields;
  const hasDetails =
    flavours.length > 0 ||
    [scores, thirds, drink, durationMin].some(value => value !== null);
  return {...fields, kind: hasDetails ? 'full' : 'quick'};
}
