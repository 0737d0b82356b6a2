import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {IconButton} from '../../components/IconButton';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {Notice} from '../../components/states/Notice';
import {SkeletonList} from '../../components/states/SkeletonList';
import type {InitialTastingForm} from '../../domain/diary/initialTastingForm';
import {buildTastingContent} from '../../domain/diary/tastingFormValues';
import {useAction} from '../../hooks/app/useAction';
import {useConfirmation} from '../../hooks/app/useConfirmation';
import {useDraftAutosave} from '../../hooks/diary/useDraftAutosave';
import {useInitialTastingForm} from '../../hooks/diary/useInitialTastingForm';
import {useSaveTasting} from '../../hooks/diary/useSaveTasting';
import {formatDate} from '../../i18n/formatting';
import type {ScreenProps} from '../../navigation/routes';
import {MissingTastingScreen} from './components/MissingTastingScreen';
import {TastingFields} from './components/TastingFields';
import {tastingFormSchema} from './tastingForm';

interface TastingEditorProps {
  initialForm: InitialTastingForm;
  onStartAnother: () => void;
}

function TastingEditor({
  initialForm,
  onStartAnother,
}: TastingEditorProps): ReactNode {
  const {t} = useTranslation(['diary', 'common']);
  const {tastingId, isEditing, baseValues, draft} = initialForm;
  const requestConfirmation = useConfirmation();
  const form = useForm({
    resolver: zodResolver(tastingFormSchema),
    defaultValues: draft?.values ?? baseValues,
  });
  const {status, removeDraftAndClose} = useDraftAutosave(
    form.subscribe,
    initialForm,
  );
  const saveAction = useSaveTasting(removeDraftAndClose);
  const submitForm = form.handleSubmit(values =>
    saveAction.run(buildTastingContent({...values, id: tastingId})),
  );
  const discardAction = useAction(async () => {
    const draftKind = isEditing ? 'edit' : 'new';
    const isConfirmed = await requestConfirmation({
      title: t(`draft.${draftKind}.discardTitle`),
      message: t(`draft.${draftKind}.discardMessage`),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
    });
    if (isConfirmed) {
      await removeDraftAndClose();
    }
  });

  return (
    <FormScreen
      title={t(isEditing ? 'editTasting' : 'fullTasting')}
      action={
        status !== 'unchanged' && (
          <IconButton
            icon={isEditing ? 'undo' : 'trash'}
            label={t('draft.discard')}
            onPress={discardAction.run}
          />
        )
      }
      footer={
        <>
          {status === 'writeFailed' && (
            <Notice message={t('draft.writeFailed')} />
          )}
          <Button
            label={t('common:actions.save')}
            onPress={submitForm}
            isBusy={saveAction.isRunning}
          />
        </>
      }>
      {draft && (
        <Notice
          icon="clock"
          message={t('draft.restored', {
            date: formatDate(draft.savedAt, 'weekdayDateTime'),
          })}>
          {!isEditing && (
            <Button
              isCompact
              variant="outlined"
              label={t('draft.startAnother')}
              onPress={onStartAnother}
            />
          )}
        </Notice>
      )}
      <FormProvider {...form}>
        <TastingFields />
      </FormProvider>
    </FormScreen>
  );
}

export function TastingFormScreen({
  route,
  navigation,
}: ScreenProps<'TastingForm'>): ReactNode {
  const request = route.params ?? {};
  const initialForm = useInitialTastingForm(request);

  function startAnotherTasting(): void {
    navigation.replace('TastingForm', {
      boxId: request.boxId,
      registerCigarId: request.registerCigarId,
      shouldIgnoreDrafts: true,
    });
  }

  if (initialForm === undefined) {
    return (
      <StackScreen>
        <ScrollContent>
          <SkeletonList />
        </ScrollContent>
      </StackScreen>
    );
  }
  if (initialForm === null) {
    return <MissingTastingScreen />;
  }
  return (
    <TastingEditor
      key={initialForm.tastingId}
      initialForm={initialForm}
      onStartAnother={startAnotherTasting}
    />
  );
}
