import type {RecordContent} from '../../models/privateRecord';
import type {Tasting} from '../../models/tasting';

type QuickTastingFields = Pick<
  Tasting,
  | 'id'
  | 'cigarName'
  | 'registerCigarId'
  | 'vitola'
  | 'place'
  | 'rating'
  | 'line'
  | 'takenAt'
>;

export function buildQuickTasting(
  fields: QuickTastingFields,
): RecordContent<'tastings'> {
  return {
    ...fields,
    kind: 'quick',
    scores: null,
    thirds: null,
    flavours: [],
    drink: null,
    durationMin: null,
    boxId: null,
  };
}
