import {useDrawerStatus} from '@react-navigation/drawer';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ListRow, RowGroup} from '../../components/ListRow';
import {SeatCard} from '../../components/SeatCard';
import {useMember} from '../../hooks/session/useSession';
import {
  AcademyProgressLabel,
  DeskReplyBadge,
  LoungeCountLabel,
  OpenThreadBadge,
  UnreadLetterBadge,
} from './components/menuAccessories';

export function ClubMenuScreen({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation('navigation', {keyPrefix: 'menu'});
  const {navigate} = useNavigation();
  const member = useMember();
  const isClosed = useDrawerStatus() === 'closed';
  return (
    <View aria-hidden={isClosed} className="flex-1">
      <StackScreen title={t('title')} onBack={onClose} backLabel={t('close')}>
        <ScrollContent>
          <SeatCard onPress={() => navigate('Seat')} />
          {member.role === 'staff' && (
            <RowGroup>
              <ListRow
                icon="scan"
                label={t('passScanner')}
                onPress={() => navigate('PassScanner')}
              />
              <ListRow
                icon="inbox"
                label={t('deskInbox')}
                accessory={<OpenThreadBadge />}
                onPress={() => navigate('DeskInbox')}
              />
            </RowGroup>
          )}
          <RowGroup>
            <ListRow
              icon="coffee"
              label={t('pairings')}
              onPress={() => navigate('Pairings')}
            />
            <ListRow
              icon="location"
              label={t('lounges')}
              accessory={<LoungeCountLabel />}
              onPress={() => navigate('LoungeMap')}
            />
            <ListRow
              icon="teacher"
              label={t('academy')}
              accessory={<AcademyProgressLabel />}
              onPress={() => navigate('Academy')}
            />
            <ListRow
              icon="letter"
              label={t('letters')}
              accessory={<UnreadLetterBadge />}
              onPress={() => navigate('LetterList')}
            />
            <ListRow
              icon="messages"
              label={t('desk')}
              accessory={<DeskReplyBadge />}
              onPress={() => navigate('DeskThreadList')}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              icon="profile"
              label={t('account')}
              onPress={() => navigate('Account')}
            />
          </RowGroup>
        </ScrollContent>
      </StackScreen>
    </View>
  );
}
