import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {EmptyState} from '../../components/states/EmptyState';
import {useMember} from '../../hooks/session/useSession';
import {deskStatusSchema, type DeskStatus} from '../../models/deskThread';
import type {ScreenProps} from '../../navigation/routes';
import {InboxList} from './components/InboxList';

export function DeskInboxScreen({
  navigation,
}: ScreenProps<'DeskInbox'>): ReactNode {
  const {t} = useTranslation('desk');
  const member = useMember();
  const [status, setStatus] = useState<DeskStatus>('open');

  if (member.role !== 'staff') {
    return (
      <StackScreen title={t('inbox.title')}>
        <ScrollContent>
          <EmptyState
            icon="lock"
            title={t('inbox.staffOnly.title')}
            message={t('inbox.staffOnly.message')}>
            <Button
              label={t('inbox.staffOnly.action')}
              onPress={() => navigation.replace('DeskThreadList')}
            />
          </EmptyState>
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('inbox.title')}>
      <View className="px-5 pb-1 pt-2">
        <SegmentedControl
          label={t('inbox.filter')}
          options={deskStatusSchema.options.map(value => ({
            value,
            label: t(`status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <InboxList key={status} status={status} />
    </StackScreen>
  );
}
