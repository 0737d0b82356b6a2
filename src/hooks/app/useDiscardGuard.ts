import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from './useConfirmation';

/**
 * Asks before the member leaves a form while `hasUnsavedChanges` is true.
 * Returns the function that closes the form after a save, without asking.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (!isSavedRef.current) {
      const isConfirmed = await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      });
      if (!isConfirmed) {
        return;
      }
    }
    navigation.dispatch(data.action);
  });

  return function closeForm() {
    // If the member left during the save, goBack() would close another screen.
    if (navigation.isFocused()) {
      isSavedRef.current = true;
      navigation.goBack();
    }
  };
}
