import {useTranslation} from 'react-i18next';
import type {Box} from '../../models/box';
import {deleteBox} from '../../services/boxService';
import {showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useConfirmation} from '../app/useConfirmation';
import {useMemberSession} from '../session/useSession';

export function useDeleteBox(onDeleted: () => void): Action<[Box]> {
  const {t} = useTranslation('humidor', {keyPrefix: 'deleteBox'});
  const {records} = useMemberSession();
  const requestConfirmation = useConfirmation();

  return useAction(async ({id, cigarName}) => {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t('message', {cigarName}),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) {
      await deleteBox(records, id);
      showToast(t('deleted'));
      onDeleted();
    }
  });
}
