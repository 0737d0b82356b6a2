import {useDrawerStatus} from '@react-navigation/drawer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ListRow, RowGroup} from '../../components/ListRow';
import {SeatCard} from '../../components/SeatCard';
import {useSignOut} from '../../hooks/session/useSignOut';

export function ClubMenuScreen({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation('navigation', {keyPrefix: 'menu'});
  const isClosed = useDrawerStatus() === 'closed';
  const signOutAction = useSignOut();
  return (
    <View aria-hidden={isClosed} className="flex-1">
      <StackScreen title={t('title')} onBack={onClose} backLabel={t('close')}>
        <ScrollContent>
          <SeatCard />
          <RowGroup>
            <ListRow
              icon="signOut"
              label={t('signOut')}
              onPress={signOutAction.run}
            />
          </RowGroup>
        </ScrollContent>
      </StackScreen>
    </View>
  );
}
