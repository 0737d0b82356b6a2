import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {calculateBalance} from '../../domain/humidor/ledger';
import type {LedgerEntry} from '../../models/ledgerEntry';
import {listBoxEntries, undoLedgerEntry} from '../../services/ledgerService';
import {showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useChoice} from '../app/useConfirmation';
import {useMemberSession} from '../session/useSession';

/** Undoes an entry after a confirmation, which also offers to open the entry's tasting. */
export function useUndoLedgerEntry(): Action<
  [entry: LedgerEntry, title: string]
> {
  const {t} = useTranslation('humidor', {keyPrefix: 'ledger'});
  const navigation = useNavigation();
  const {records} = useMemberSession();
  const requestChoice = useChoice();

  return useAction(async ({id, boxId, direction, count, tastingId}, title) => {
    const stock = Math.max(calculateBalance(listBoxEntries(records, boxId)), 0);
    if (direction === 'in' && count > stock) {
      showToast(t('undoRefused', {stock}), 'error');
      return;
    }
    const tasting = tastingId && records.getRecord('tastings', tastingId);
    const choice = await requestChoice({
      title: t('undoTitle'),
      message: t(`undoMessage.${tasting ? 'linked' : direction}`, {
        title,
        count,
      }),
      confirmLabel: t('undo'),
      alternativeLabel: tasting ? t('openTasting') : undefined,
    });
    if (choice === 'confirm') {
      await undoLedgerEntry(records, id);
      showToast(t('undone'));
    } else if (choice === 'alternative' && tasting) {
      navigation.navigate('TastingDetail', {tastingId: tasting.id});
    }
  });
}
