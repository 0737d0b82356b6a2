import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CigarField} from '../../components/form/CigarField';
import {FormScreen} from '../../components/form/FormScreen';
import {buildQuickTasting} from '../../domain/diary/quickTasting';
import {useDiscardGuard} from '../../hooks/app/useDiscardGuard';
import {useSaveTasting} from '../../hooks/diary/useSaveTasting';
import {useTastings} from '../../hooks/diary/useTastings';
import {generateId} from '../../services/ids';
import {RatingFields} from './components/RatingFields';
import {RecentValueField} from './components/RecentValueField';
import {quickEntryFormSchema} from './quickEntryForm';

export function QuickEntryScreen(): ReactNode {
  const {t} = useTranslation(['diary', 'common']);
  // One id per form, so that a repeated save cannot create a second tasting.
  const [tastingId] = useState(() => generateId());
  const lastPlace =
    useTastings().find(tasting => tasting.place !== '')?.place ?? '';
  const form = useForm({
    resolver: zodResolver(quickEntryFormSchema),
    defaultValues: {
      cigarName: '',
      registerCigarId: null,
      vitola: '',
      place: lastPlace,
      rating: 0,
      line: '',
    },
  });
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const saveAction = useSaveTasting(closeForm);
  const submitForm = form.handleSubmit(values =>
    saveAction.run(
      buildQuickTasting({...values, id: tastingId, takenAt: Date.now()}),
    ),
  );

  return (
    <FormScreen
      title={t('quickEntry')}
      footer={
        <Button
          label={t('common:actions.save')}
          onPress={submitForm}
          isBusy={saveAction.isRunning}
        />
      }>
      <FormProvider {...form}>
        <CigarField
          onSelect={({vitola}) => form.setValue('vitola', vitola ?? '')}
        />
        <RecentValueField name="place" />
        <RatingFields />
      </FormProvider>
    </FormScreen>
  );
}
