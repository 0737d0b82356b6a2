import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ListContent} from '../../components/layout/ListContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ContentFallback} from '../../components/states/ContentFallback';
import {EmptyState} from '../../components/states/EmptyState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {showToast} from '../../hooks/app/toasts';
import {useAction} from '../../hooks/app/useAction';
import {useLetters} from '../../hooks/letters/useLetters';
import {NewThreadButton} from '../desk/components/NewThreadButton';
import {LetterCard} from './components/LetterCard';

export function LetterListScreen(): ReactNode {
  const {t} = useTranslation('letters');
  const {letters, unreadIds, markAllAsRead, ...state} = useLetters();
  const markAllAction = useAction(async () => {
    await markAllAsRead();
    showToast(t('allRead'));
  });

  return (
    <StackScreen
      title={t('title')}
      action={
        unreadIds.length > 0 && (
          <IconButton
            icon="checkCircle"
            label={t('markAllRead')}
            onPress={markAllAction.run}
          />
        )
      }>
      {letters.length > 0 ? (
        <ListContent
          data={letters}
          keyExtractor={letter => letter.id}
          renderItem={({item, index}) => (
            <LetterCard
              letter={item}
              isLatest={index === 0}
              isUnread={unreadIds.includes(item.id)}
            />
          )}
          header={state.isOffline && <OfflineBanner />}
          onRefresh={state.refresh}
        />
      ) : (
        <ContentFallback
          state={state}
          subject={t('subject')}
          skeletonHeights={[200, 136, 136, 136]}>
          <EmptyState
            icon="letter"
            title={t('empty.title')}
            message={t('empty.message')}>
            <NewThreadButton label={t('empty.action')} />
          </EmptyState>
        </ContentFallback>
      )}
    </StackScreen>
  );
}
