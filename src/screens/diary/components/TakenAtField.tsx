import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../../components/ButtonRow';
import {DateTimeInput} from '../../../components/form/DateTimeInput';
import {FormField} from '../../../components/form/FormField';
import type {TastingFormValues} from '../../../models/tastingDraft';

const PICKER_MODES = ['date', 'time'] as const;

export function TakenAtField(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {field, fieldState} = useController<TastingFormValues, 'takenAt'>({
    name: 'takenAt',
  });
  return (
    <FormField
      label={t('takenAt')}
      error={fieldState.error?.message}
      focusRef={field.ref}>
      <ButtonRow>
        {PICKER_MODES.map(mode => (
          <DateTimeInput
            key={mode}
            mode={mode}
            label={t(mode)}
            value={new Date(field.value)}
            onChange={date => field.onChange(date.getTime())}
          />
        ))}
      </ButtonRow>
    </FormField>
  );
}
