import type {RecordRepository} from '../../services/sync/RecordRepository';
import {showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useMemberSession} from '../session/useSession';

interface RecordActionOptions<Values> {
  saveValues: (records: RecordRepository, values: Values) => Promise<void>;
  successMessage: string;
  onSaved: () => void;
  onError?: (error: unknown) => void;
}

/** Saves a form's values on the phone, then confirms with a haptic and a toast. */
export function useRecordAction<Values>({
  saveValues,
  successMessage,
  onSaved,
  onError,
}: RecordActionOptions<Values>): Action<[Values]> {
  const {records} = useMemberSession();
  const {haptics} = useGateways();

  return useAction(async values => {
    await saveValues(records, values);
    haptics.triggerFeedback('success');
    showToast(successMessage);
    onSaved();
  }, onError);
}
