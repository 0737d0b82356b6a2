import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {useToday} from '../../hooks/app/useClock';
import {useDiscardGuard} from '../../hooks/app/useDiscardGuard';
import {useRecordAction} from '../../hooks/records/useRecordAction';
import {useRecord} from '../../hooks/records/useRecords';
import {useRegisterCigar} from '../../hooks/register/useRegisterCigars';
import type {ScreenProps} from '../../navigation/routes';
import {saveBox} from '../../services/boxService';
import {generateId} from '../../services/ids';
import {
  boxFormSchema,
  buildBoxContent,
  buildBoxInput,
  buildNewBoxInput,
  type BoxFormValues,
} from './boxForm';
import {BoxFields} from './components/BoxFields';

export function BoxFormScreen({route}: ScreenProps<'BoxForm'>): ReactNode {
  const {t} = useTranslation(['humidor', 'common']);
  const today = useToday();
  // One id per form, so that a repeated save cannot create a second box.
  const [boxId] = useState(() => route.params?.boxId ?? generateId());
  const isNewBox = route.params?.boxId === undefined;
  const editedBox = useRecord('boxes', route.params?.boxId);
  const registerCigar = useRegisterCigar(route.params?.registerCigarId);
  const form = useForm({
    resolver: zodResolver(boxFormSchema),
    defaultValues: editedBox
      ? buildBoxInput(editedBox)
      : buildNewBoxInput(today, registerCigar),
  });
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const saveAction = useRecordAction<BoxFormValues>({
    saveValues: (records, values) =>
      saveBox(records, buildBoxContent(boxId, values, today), Date.now()),
    successMessage: t('form.saved'),
    onSaved: closeForm,
  });

  return (
    <FormScreen
      title={t(isNewBox ? 'addBox' : 'editBox')}
      footer={
        <Button
          label={t('common:actions.save')}
          onPress={form.handleSubmit(values => saveAction.run(values))}
          isBusy={saveAction.isRunning}
        />
      }>
      <FormProvider {...form}>
        <BoxFields isNewBox={isNewBox} />
      </FormProvider>
    </FormScreen>
  );
}
