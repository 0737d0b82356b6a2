import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DateTimeInput} from '../../components/form/DateTimeInput';
import {FieldRow} from '../../components/form/FieldRow';
import {FormField} from '../../components/form/FormField';
import {FormScreen} from '../../components/form/FormScreen';
import {useDiscardGuard} from '../../hooks/app/useDiscardGuard';
import {useRecordAction} from '../../hooks/records/useRecordAction';
import {generateId} from '../../services/ids';
import {saveReading} from '../../services/readingService';
import {MetricField} from './components/MetricField';
import {readingFormSchema, type ReadingFormValues} from './readingForm';

const PICKER_MODES = ['date', 'time'] as const;

export function ReadingFormScreen(): ReactNode {
  const {t} = useTranslation(['conditions', 'common']);
  // One id per form, so that a repeated save cannot create a second reading.
  const [id] = useState(() => generateId());
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(readingFormSchema),
    defaultValues: {tempC: '', rh: '', at: Date.now()},
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const saveAction = useRecordAction<ReadingFormValues>({
    saveValues: (records, values) => saveReading(records, {...values, id}),
    successMessage: t('form.saved'),
    onSaved: closeForm,
  });

  return (
    <FormScreen
      title={t('addReading')}
      footer={
        <Button
          label={t('common:actions.save')}
          onPress={handleSubmit(values => saveAction.run(values))}
          isBusy={saveAction.isRunning}
        />
      }>
      <MetricField
        control={control}
        name="tempC"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('rh')}
      />
      <MetricField control={control} name="rh" enterKeyHint="done" />
      <Controller
        control={control}
        name="at"
        render={({field, fieldState}) => (
          <FormField error={fieldState.error?.message} focusRef={field.ref}>
            <FieldRow>
              {PICKER_MODES.map(mode => (
                <FormField key={mode} label={t(`form.${mode}`)}>
                  <DateTimeInput
                    mode={mode}
                    label={t(`form.${mode}`)}
                    value={new Date(field.value)}
                    onChange={date => field.onChange(date.getTime())}
                  />
                </FormField>
              ))}
            </FieldRow>
          </FormField>
        )}
      />
    </FormScreen>
  );
}
