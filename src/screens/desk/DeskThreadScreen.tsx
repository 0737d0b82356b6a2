import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/layout/StackScreen';
import {ContentFallback} from '../../components/states/ContentFallback';
import {EmptyState} from '../../components/states/EmptyState';
import {getLastMessage} from '../../domain/desk/deskThreads';
import {useMarkAsRead} from '../../hooks/content/useReadIds';
import {useDeskThread} from '../../hooks/desk/useDeskThreads';
import {useMember} from '../../hooks/session/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {MessageComposer} from './components/MessageComposer';
import {MessageList} from './components/MessageList';
import {ThreadMenu} from './components/ThreadMenu';

export function DeskThreadScreen({
  route,
  navigation,
}: ScreenProps<'DeskThread'>): ReactNode {
  const {t} = useTranslation('desk');
  const {document: thread, ...state} = useDeskThread(route.params.threadId);
  const isOwnThread = useMember().id === thread?.memberId;
  useMarkAsRead(
    'setting/readDeskMessageIds',
    isOwnThread ? getLastMessage(thread).id : undefined,
  );

  if (!thread) {
    return (
      <StackScreen title={t('title')}>
        <ContentFallback
          state={state}
          subject={t('thread.subject')}
          skeletonHeights={[104, 104]}>
          <EmptyState
            icon="messages"
            title={t('missing.title')}
            message={t('missing.message')}>
            <Button label={t('missing.action')} onPress={navigation.goBack} />
          </EmptyState>
        </ContentFallback>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={isOwnThread ? t('title') : thread.memberName}
      action={<ThreadMenu thread={thread} />}
      footer={<MessageComposer thread={thread} isOwnThread={isOwnThread} />}>
      <MessageList thread={thread} isOffline={state.isOffline} />
    </StackScreen>
  );
}
