import {useTranslation} from 'react-i18next';
import {useAction, type Action} from '../app/useAction';
import {useConfirmation} from '../app/useConfirmation';
import {useMemberSession, useSessionState} from './useSession';

/** Signs out after a confirmation that says how many records have not synced. */
export function useSignOut(): Action {
  const {t} = useTranslation('navigation', {keyPrefix: 'signOut'});
  const {records} = useMemberSession();
  const {signOut} = useSessionState();
  const requestConfirmation = useConfirmation();

  return useAction(async () => {
    const unsyncedCount = records.listUnsyncedRecords().length;
    const message =
      unsyncedCount > 0 ? t('pending', {count: unsyncedCount}) : t('message');
    if (
      await requestConfirmation({
        title: t('title'),
        message,
        confirmLabel: t('confirm'),
      })
    ) {
      await signOut('requested');
    }
  });
}
