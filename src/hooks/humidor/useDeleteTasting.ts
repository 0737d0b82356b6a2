import {useTranslation} from 'react-i18next';
import type {Tasting} from '../../models/tasting';
import {deleteTasting, findLinkedEntry} from '../../services/tastingService';
import {showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useChoice} from '../app/useConfirmation';
import {useMemberSession} from '../session/useSession';

/** Deletes a tasting after a confirmation, which also asks whether to restore the stock of a linked box. */
export function useDeleteTasting(onDeleted: () => void): Action<[Tasting]> {
  const {t} = useTranslation('humidor', {keyPrefix: 'deleteTasting'});
  const {records} = useMemberSession();
  const requestChoice = useChoice();

  return useAction(async ({id, cigarName}) => {
    const count = findLinkedEntry(records, id)?.count;
    const choice = await requestChoice(
      count === undefined
        ? {
            title: t('title'),
            message: t('message', {cigarName}),
            confirmLabel: t('confirm'),
          }
        : {
            title: t('title'),
            message: t('linkedMessage', {cigarName, count}),
            confirmLabel: t('restoreStock', {count}),
            alternativeLabel: t('keepStock', {count}),
          },
    );
    if (choice === 'cancel') {
      return;
    }
    await deleteTasting(records, id, {
      shouldRestoreStock: choice === 'confirm',
    });
    showToast(t('deleted'));
    onDeleted();
  });
}
