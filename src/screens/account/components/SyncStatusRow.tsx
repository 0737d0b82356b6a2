import {t as translate} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {IconButton} from '../../../components/IconButton';
import type {IconName} from '../../../components/icons';
import {ListRow} from '../../../components/ListRow';
import {useToday} from '../../../hooks/app/useClock';
import {useRecordsLoadState} from '../../../hooks/records/useSync';
import {useMemberSession} from '../../../hooks/session/useSession';
import {formatDate, formatRelativeDay} from '../../../i18n/formatting';
import type {SyncStatus} from '../../../store/syncStore';

function describeSyncStatus(
  {isSyncing, lastResult}: SyncStatus,
  unsyncedCount: number,
  isOffline: boolean,
): {icon: IconName; label: string} {
  if (isOffline) {
    return {
      icon: 'offline',
      label: translate('account:sync.offline', {count: unsyncedCount}),
    };
  }
  if (isSyncing || lastResult === null) {
    return {icon: 'clock', label: translate('account:sync.running')};
  }
  if (unsyncedCount > 0) {
    return {
      icon: 'warning',
      label: translate('account:sync.unsynced', {count: unsyncedCount}),
    };
  }
  return lastResult === 'error'
    ? {icon: 'warning', label: translate('account:sync.failed')}
    : {icon: 'checkCircle', label: translate('account:sync.complete')};
}

export function SyncStatusRow(): ReactNode {
  const {t} = useTranslation('account', {keyPrefix: 'sync'});
  const {recordStore, syncStore} = useMemberSession();
  const syncStatus = useStore(syncStore);
  const unsyncedCount = useStore(
    recordStore,
    state => state.unsyncedStates.size,
  );
  const {isOffline} = useRecordsLoadState();
  const today = useToday();
  const {lastSyncedAt, isSyncing, requestSync} = syncStatus;
  return (
    <ListRow
      {...describeSyncStatus(syncStatus, unsyncedCount, isOffline)}
      description={
        lastSyncedAt === null
          ? t('never')
          : t('last', {
              day: formatRelativeDay(lastSyncedAt, today),
              time: formatDate(lastSyncedAt, 'time'),
            })
      }
      accessory={
        <IconButton
          icon="sync"
          label={t('now')}
          onPress={requestSync}
          isDisabled={isSyncing}
        />
      }
    />
  );
}
