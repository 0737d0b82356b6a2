import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ListRow, RowGroup} from '../../components/ListRow';
import {SeatCard} from '../../components/SeatCard';
import {SectionHeading} from '../../components/SectionHeading';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import {useSignOut} from '../../hooks/session/useSignOut';
import {NotificationSettings} from '../notifications/NotificationSettings';
import {ExportRow} from './components/ExportRow';
import {LockToggle} from './components/LockToggle';
import {MemberDetails} from './components/MemberDetails';
import {SyncStatusRow} from './components/SyncStatusRow';

export function AccountScreen(): ReactNode {
  const {t} = useTranslation('account');
  const {navigate} = useNavigation();
  const {isOffline, refresh} = useRecordsLoadState();
  const signOutAction = useSignOut();
  return (
    <StackScreen title={t('title')}>
      <ScrollContent onRefresh={refresh}>
        {isOffline && <OfflineBanner />}
        <SeatCard onPress={() => navigate('Seat')} />
        <SectionHeading title={t('sections.details')} />
        <MemberDetails />
        <SectionHeading title={t('sections.notifications')} />
        <NotificationSettings />
        <SectionHeading title={t('sections.security')} />
        <RowGroup>
          <LockToggle />
          <ListRow
            icon="key"
            label={t('password.title')}
            onPress={() => navigate('PasswordChange')}
          />
        </RowGroup>
        <SectionHeading title={t('sections.records')} />
        <RowGroup>
          <SyncStatusRow />
          <ExportRow />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="shield"
            label={t('about.title')}
            description={t('about.summary')}
            onPress={() => navigate('About')}
          />
          <ListRow
            icon="trash"
            label={t('deletion.title')}
            onPress={() => navigate('AccountDeletion')}
          />
        </RowGroup>
        <Button
          variant="outlined"
          icon="signOut"
          label={t('signOut')}
          onPress={signOutAction.run}
          className="mt-2"
        />
      </ScrollContent>
    </StackScreen>
  );
}
