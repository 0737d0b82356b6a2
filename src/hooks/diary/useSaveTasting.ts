import {useTranslation} from 'react-i18next';
import type {RecordContent} from '../../models/privateRecord';
import {saveTasting} from '../../services/tastingService';
import type {Action} from '../app/useAction';
import {useRecordAction} from '../records/useRecordAction';

export function useSaveTasting(
  onSaved: () => void,
): Action<[RecordContent<'tastings'>]> {
  const {t} = useTranslation('diary');
  return useRecordAction({
    saveValues: saveTasting,
    successMessage: t('saved'),
    onSaved,
  });
}
