import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {ListContent} from '../../components/layout/ListContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ContentFallback} from '../../components/states/ContentFallback';
import {EmptyState} from '../../components/states/EmptyState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {useOwnThreads} from '../../hooks/desk/useDeskThreads';
import type {DeskThread} from '../../models/deskThread';
import {NewThreadButton} from './components/NewThreadButton';
import {ThreadCard} from './components/ThreadCard';

export function DeskThreadListScreen(): ReactNode {
  const {t} = useTranslation('desk');
  const {documents: threads, unreadIds, ...state} = useOwnThreads();

  function renderThread({item}: {item: DeskThread}): ReactElement {
    const isUnread = unreadIds.includes(item.id);
    const label = isUnread ? t('newReply') : t(`status.${item.status}`);
    return (
      <ThreadCard
        thread={item}
        statusBadge={<Badge label={label} isEmphasized={isUnread} />}
      />
    );
  }

  return (
    <StackScreen
      title={t('title')}
      footer={<NewThreadButton label={t('newThread')} />}>
      {threads.length > 0 ? (
        <ListContent
          data={threads}
          keyExtractor={thread => thread.id}
          renderItem={renderThread}
          header={state.isOffline && <OfflineBanner />}
          onRefresh={state.refresh}
        />
      ) : (
        <ContentFallback
          state={state}
          subject={t('subject')}
          skeletonHeights={[136, 136, 136]}>
          <EmptyState
            icon="messages"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </ContentFallback>
      )}
    </StackScreen>
  );
}
