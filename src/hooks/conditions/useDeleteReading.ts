import {useTranslation} from 'react-i18next';
import {formatDate} from '../../i18n/formatting';
import type {Reading} from '../../models/reading';
import {deleteReading} from '../../services/readingService';
import {showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useConfirmation} from '../app/useConfirmation';
import {useMemberSession} from '../session/useSession';

export function useDeleteReading(): Action<[Reading]> {
  const {t} = useTranslation('conditions', {keyPrefix: 'delete'});
  const requestConfirmation = useConfirmation();
  const {records} = useMemberSession();

  return useAction(async ({id, tempC, rh, at}) => {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t('message', {tempC, rh, date: formatDate(at, 'longDate')}),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) {
      await deleteReading(records, id);
      showToast(t('deleted'));
    }
  });
}
