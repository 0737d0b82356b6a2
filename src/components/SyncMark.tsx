import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useRecordSyncState} from '../hooks/records/useRecords';
import type {RecordCollection} from '../models/privateRecord';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Marks a record that has not reached the server. */
export function SyncMark({
  collection,
  id,
}: {
  collection: RecordCollection;
  id: string;
}): ReactNode {
  const {t} = useTranslation();
  const syncState = useRecordSyncState(collection, id);
  if (syncState === 'synced') {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        name={syncState === 'pending' ? 'sync' : 'warning'}
        size={13}
        color="textSecondary"
      />
      <AppText variant="badge" color="textSecondary" className="shrink">
        {t(`sync.${syncState}`)}
      </AppText>
    </View>
  );
}
