import {useTranslation} from 'react-i18next';
import type {RecordContent} from '../../models/privateRecord';
import {saveTasting} from '../../services/tastingService';
import {showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useMemberSession} from '../session/useSession';

export function useSaveTasting(
  onSaved: () => void | Promise<void>,
): Action<[RecordContent<'tastings'>]> {
  const {t} = useTranslation('diary');
  const {records} = useMemberSession();
  const {haptics} = useGateways();

  return useAction(async tasting => {
    await saveTasting(records, tasting);
    haptics.triggerFeedback('success');
    showToast(t('saved'));
    await onSaved();
  });
}
