import type {ReactNode} from 'react';
import {Controller, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/form/FormField';
import {TextField} from '../../../components/form/TextField';
import {TASTING_LINE_MAX_LENGTH} from '../../../constants/limits';
import type {QuickEntryValues} from '../quickEntryForm';
import {RatingInput} from './RatingInput';

/** Edits `rating` and `line` of the enclosing FormProvider. */
export function RatingFields(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {control} = useFormContext<QuickEntryValues>();
  return (
    <>
      <Controller
        control={control}
        name="rating"
        render={({field, fieldState}) => (
          <FormField error={fieldState.error?.message} focusRef={field.ref}>
            <RatingInput rating={field.value} onChange={field.onChange} />
          </FormField>
        )}
      />
      <TextField
        control={control}
        name="line"
        label={t('line')}
        placeholder={t('linePlaceholder')}
        counterLimit={TASTING_LINE_MAX_LENGTH}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </>
  );
}
