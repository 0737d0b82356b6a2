import {t} from 'i18next';
import * as z from 'zod';
import {
  DURATION_MINUTES_RANGE,
  LONG_TEXT_MAX_LENGTH,
} from '../../constants/limits';
import {hasAnyScore} from '../../domain/diary/scores';
import {createOptionalIntegerField} from '../../forms/integerFields';
import {createOptionalTextField} from '../../forms/textFields';
import {tastingSchema} from '../../models/tasting';
import {tastingDraftSchema} from '../../models/tastingDraft';
import {nullableShortTextField, quickEntryFormSchema} from './quickEntryForm';

// The time picker keeps the seconds of its previous value, so the current minute must be valid.
const FUTURE_TOLERANCE_MS = 60_000;

const thirdField = createOptionalTextField(LONG_TEXT_MAX_LENGTH);

export const tastingFormSchema = quickEntryFormSchema.extend({
  takenAt: z
    .number()
    .refine(takenAt => takenAt < Date.now() + FUTURE_TOLERANCE_MS, {
      error: () => t('diary:form.futureDate'),
    }),
  scores: tastingDraftSchema.shape.values.shape.scores
    .transform(scores => (hasAnyScore(scores) ? scores : null))
    .refine(scores => tastingSchema.shape.scores.safeParse(scores).success, {
      error: () => t('diary:scores.invalid'),
    }),
  thirds: z
    .tuple([thirdField, thirdField, thirdField])
    .transform(thirds => (thirds.some(notes => notes !== '') ? thirds : null)),
  flavours: tastingSchema.shape.flavours,
  drink: nullableShortTextField,
  durationMin: createOptionalIntegerField(DURATION_MINUTES_RANGE),
  boxId: tastingSchema.shape.boxId,
});
