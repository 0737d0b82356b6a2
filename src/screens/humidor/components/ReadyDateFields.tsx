import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/form/FieldRow';
import {FormField} from '../../../components/form/FormField';
import {TextField} from '../../../components/form/TextField';
import type {CalendarDate} from '../../../models/fields';
import {boxFormSchema, resolveReadyOn, type BoxFormInput} from '../boxForm';
import {CalendarDateField} from './CalendarDateField';

/** Ageing months and the ready date. The one edited last determines the date. */
export function ReadyDateFields(): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'form'});
  const {control, setValue} = useFormContext<BoxFormInput>();
  const [purchasedOn, monthsText, readyOn] = useWatch({
    control,
    name: ['purchasedOn', 'ageingMonths', 'readyOn'],
  });
  const ageingMonths =
    boxFormSchema.shape.ageingMonths.safeParse(monthsText).data ?? null;

  function selectReadyDate(date: CalendarDate): void {
    setValue('readyOn', date, {shouldDirty: true});
    setValue('ageingMonths', '', {shouldValidate: true});
  }

  return (
    <FormField hint={t('readyHint')}>
      <FieldRow>
        <TextField
          control={control}
          name="ageingMonths"
          label={t('ageingMonths')}
          placeholder={readyOn === null ? '0' : undefined}
          inputMode="numeric"
        />
        <CalendarDateField
          label={t('readyOn')}
          value={resolveReadyOn({purchasedOn, ageingMonths, readyOn})}
          onChange={selectReadyDate}
        />
      </FieldRow>
    </FormField>
  );
}
