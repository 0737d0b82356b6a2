import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormField} from '../../components/form/FormField';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Notice} from '../../components/states/Notice';
import {LONG_TEXT_MAX_LENGTH} from '../../constants/limits';
import {showToast} from '../../hooks/app/toasts';
import {useDiscardGuard} from '../../hooks/app/useDiscardGuard';
import {useCreateThread} from '../../hooks/desk/useDeskActions';
import {deskCategorySchema, type DeskCategory} from '../../models/deskThread';
import type {ScreenProps} from '../../navigation/routes';
import {newThreadFormSchema} from './deskForms';

export function NewDeskThreadScreen({
  route,
}: ScreenProps<'NewDeskThread'>): ReactNode {
  const {t} = useTranslation('desk');
  const subject = route.params?.requestSubject ?? '';
  const category: DeskCategory = subject ? 'request' : 'question';
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(newThreadFormSchema),
    defaultValues: {subject, category, text: ''},
  });
  const closeForm = useDiscardGuard(formState.isDirty);
  const createAction = useCreateThread(() => {
    showToast(t('form.sent'));
    closeForm();
  });

  return (
    <FormScreen
      title={t('newThread')}
      footer={
        <>
          {createAction.errorMessage !== null && (
            <Notice message={createAction.errorMessage} />
          )}
          <Button
            label={t('form.send')}
            isBusy={createAction.isRunning}
            onPress={handleSubmit(values => createAction.run(values))}
          />
        </>
      }>
      <Controller
        control={control}
        name="category"
        render={({field}) => (
          <FormField label={t('form.category')}>
            <SegmentedControl
              label={t('form.category')}
              options={deskCategorySchema.options.map(value => ({
                value,
                label: t(`category.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </FormField>
        )}
      />
      <TextField
        control={control}
        name="subject"
        label={t('form.subject')}
        placeholder={t('form.subjectPlaceholder')}
        readOnly={createAction.isRunning}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('text')}
      />
      <TextField
        control={control}
        name="text"
        label={t('form.message')}
        placeholder={t('form.messagePlaceholder')}
        hint={t('form.messageHint')}
        counterLimit={LONG_TEXT_MAX_LENGTH}
        readOnly={createAction.isRunning}
        multiline
        style={{minHeight: 144}}
      />
    </FormScreen>
  );
}
