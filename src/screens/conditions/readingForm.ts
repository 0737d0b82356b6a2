import {t} from 'i18next';
import * as z from 'zod';
import {
  HUMIDITY_PERCENT_RANGE,
  TEMPERATURE_CELSIUS_RANGE,
} from '../../constants/limits';
import {createRequiredDecimalField} from '../../forms/decimalFields';
import {instantSchema} from '../../models/fields';

export const readingFormSchema = z.object({
  tempC: createRequiredDecimalField(TEMPERATURE_CELSIUS_RANGE),
  rh: createRequiredDecimalField(HUMIDITY_PERCENT_RANGE),
  at: instantSchema.refine(at => at <= Date.now(), {
    error: () => t('conditions:form.futureTime'),
  }),
});

export type ReadingFormInput = z.input<typeof readingFormSchema>;
export type ReadingFormValues = z.output<typeof readingFormSchema>;
