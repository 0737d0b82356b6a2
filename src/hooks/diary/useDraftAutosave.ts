import {useNavigation} from '@react-navigation/native';
import {cloneDeep} from 'es-toolkit/object/cloneDeep';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useEffect, useRef, useState} from 'react';
import type {UseFormSubscribe} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {InitialTastingForm} from '../../domain/diary/initialTastingForm';
import type {TastingFormValues} from '../../models/tastingDraft';
import {showErrorToast, showToast} from '../app/toasts';
import {useDiscardGuard} from '../app/useDiscardGuard';
import {useWriteTastingDraft} from './useTastingDrafts';

interface DraftAutosave {
  status: 'unchanged' | 'stored' | 'writeFailed';
  /** Call it after a save or a confirmed discard. */
  removeDraftAndClose: () => Promise<void>;
}

/** Stores each change of the form as its draft. Leaving keeps the draft, and asks only if the write failed. */
export function useDraftAutosave(
  subscribeToForm: UseFormSubscribe<TastingFormValues>,
  {tastingId, baseValues, draft}: InitialTastingForm,
): DraftAutosave {
  const {t} = useTranslation('diary');
  const navigation = useNavigation();
  const writeDraft = useWriteTastingDraft(tastingId);
  const [status, setStatus] = useState<DraftAutosave['status']>(
    draft ? 'stored' : 'unchanged',
  );
  const closeForm = useDiscardGuard(status === 'writeFailed');
  const isClosingRef = useRef(false);

  useEffect(() => {
    function storeValues({values}: {values: TastingFormValues}): void {
      if (isClosingRef.current) {
        return;
      }
      const isUnchanged = isEqual(values, baseValues);
      // react-hook-form mutates `values` in place.
      writeDraft(
        isUnchanged ? null : {values: cloneDeep(values), baseValues},
      ).then(
        () => setStatus(isUnchanged ? 'unchanged' : 'stored'),
        () => setStatus('writeFailed'),
      );
    }
    return subscribeToForm({formState: {values: true}, callback: storeValues});
  }, [subscribeToForm, baseValues, writeDraft]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (status === 'stored' && !isClosingRef.current) {
          showToast(t('draft.kept'));
        }
      }),
    [navigation, status, t],
  );

  async function removeDraftAndClose(): Promise<void> {
    isClosingRef.current = true;
    await writeDraft(null).catch(showErrorToast);
    closeForm();
  }

  return {status, removeDraftAndClose};
}
