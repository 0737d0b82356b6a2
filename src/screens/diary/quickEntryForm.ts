import {t} from 'i18next';
import * as z from 'zod';
import {
  RATING_RANGE,
  SHORT_TEXT_MAX_LENGTH,
  TASTING_LINE_MAX_LENGTH,
} from '../../constants/limits';
import {
  createOptionalTextField,
  createRequiredTextField,
} from '../../forms/textFields';

export const nullableShortTextField = createOptionalTextField(
  SHORT_TEXT_MAX_LENGTH,
).transform(text => text || null);

export const quickEntryFormSchema = z.object({
  cigarName: createRequiredTextField(SHORT_TEXT_MAX_LENGTH, () =>
    t('diary:form.cigarRequired'),
  ),
  registerCigarId: z.string().nullable(),
  vitola: nullableShortTextField,
  place: createOptionalTextField(SHORT_TEXT_MAX_LENGTH),
  rating: z
    .int({error: () => t('diary:form.ratingRequired')})
    .min(RATING_RANGE.min)
    .max(RATING_RANGE.max),
  line: createOptionalTextField(TASTING_LINE_MAX_LENGTH),
});

export type QuickEntryValues = z.input<typeof quickEntryFormSchema>;
