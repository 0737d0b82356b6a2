import {pickBy} from 'es-toolkit/object/pickBy';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {Box} from '../../models/box';
import type {RegisterCigar} from '../../models/registerCigar';
import type {Tasting} from '../../models/tasting';
import type {TastingDraft, TastingFormValues} from '../../models/tastingDraft';
import {getCigarFullName} from '../register/cigarNames';
import {buildEmptyFormValues, convertToFormValues} from './tastingFormValues';

export interface TastingFormRequest {
  /** A saved tasting or a draft. */
  tastingId?: string;
  registerCigarId?: string;
  boxId?: string;
  /** Starts a new tasting even if a draft matches. */
  shouldIgnoreDrafts?: boolean;
}

interface TastingFormSources {
  /** Newest first. */
  drafts: TastingDraft[];
  tastings: Tasting[];
  boxes: Box[];
  registerCigars: RegisterCigar[];
  newTastingId: string;
  now: number;
}

export interface InitialTastingForm {
  tastingId: string;
  isEditing: boolean;
  /** The values without the draft. A form that equals them needs no draft. */
  baseValues: TastingFormValues;
  draft: TastingDraft | undefined;
}

/** A request for a box or a cigar resumes only a draft of that box or cigar. */
function findDraft(
  request: TastingFormRequest,
  {drafts, tastings}: TastingFormSources,
): TastingDraft | undefined {
  if (request.tastingId) {
    return drafts.find(draft => draft.tastingId === request.tastingId);
  }
  if (request.shouldIgnoreDrafts) {
    return undefined;
  }
  return drafts.find(
    ({tastingId, values}) =>
      (!request.boxId || values.boxId === request.boxId) &&
      (!request.registerCigarId ||
        values.registerCigarId === request.registerCigarId) &&
      !tastings.some(tasting => tasting.id === tastingId),
  );
}

function buildPrefilledValues(
  request: TastingFormRequest,
  {boxes, registerCigars, now}: TastingFormSources,
): TastingFormValues {
  const box = boxes.find(({id}) => id === request.boxId);
  const cigarId = box ? box.registerCigarId : request.registerCigarId;
  const cigar = registerCigars.find(({id}) => id === cigarId);
  return {
    ...buildEmptyFormValues(now),
    ...(cigar && {
      cigarName: getCigarFullName(cigar),
      registerCigarId: cigar.id,
      vitola: cigar.vitola,
    }),
    ...(box && {
      cigarName: box.cigarName,
      registerCigarId: box.registerCigarId,
      boxId: box.id,
    }),
  };
}

/** Applies only the draft's changes, so that it does not revert a later edit or box link of its tasting. */
function rebaseDraft(
  draft: TastingDraft,
  baseValues: TastingFormValues,
): TastingDraft {
  const changes = pickBy(
    draft.values,
    (value, field) => !isEqual(value, draft.baseValues[field]),
  );
  return {...draft, baseValues, values: {...baseValues, ...changes}};
}

/** Returns null if `request.tastingId` is neither a tasting nor a draft. */
export function resolveInitialTastingForm(
  request: TastingFormRequest,
  sources: TastingFormSources,
): InitialTastingForm | null {
  const draft = findDraft(request, sources);
  const tasting = sources.tastings.find(({id}) => id === request.tastingId);
  if (tasting) {
    const baseValues = convertToFormValues(tasting);
    return {
      tastingId: tasting.id,
      isEditing: true,
      baseValues,
      draft: draft && rebaseDraft(draft, baseValues),
    };
  }
  if (request.tastingId && !draft) {
    return null;
  }
  return {
    tastingId: draft?.tastingId ?? sources.newTastingId,
    isEditing: false,
    baseValues: buildPrefilledValues(request, sources),
    draft,
  };
}
