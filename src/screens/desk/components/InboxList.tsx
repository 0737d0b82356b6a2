import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {ListContent} from '../../../components/layout/ListContent';
import {ContentFallback} from '../../../components/states/ContentFallback';
import {EmptyState} from '../../../components/states/EmptyState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import {useInboxThreads} from '../../../hooks/desk/useDeskThreads';
import {joinDetails} from '../../../i18n/formatting';
import type {DeskStatus, DeskThread} from '../../../models/deskThread';
import {formatThreadSeat, formatWaitDuration} from '../deskFormatting';
import {ThreadCard} from './ThreadCard';

export function InboxList({status}: {status: DeskStatus}): ReactNode {
  const {t} = useTranslation('desk', {keyPrefix: 'inbox'});
  const {documents: threads, ...state} = useInboxThreads(status);
  const now = useCurrentMinute();

  function renderThread({item}: {item: DeskThread}): ReactElement {
    return (
      <ThreadCard
        thread={item}
        isDateShown={status !== 'open'}
        memberLabel={joinDetails(item.memberName, formatThreadSeat(item))}
        statusBadge={
          status === 'open' && (
            <Badge label={formatWaitDuration(item, now)} isEmphasized />
          )
        }
      />
    );
  }

  if (threads.length === 0) {
    return (
      <ContentFallback
        state={state}
        subject={t('subject')}
        skeletonHeights={[156, 156, 156]}>
        <EmptyState
          icon="inbox"
          title={t(`empty.${status}.title`)}
          message={t(`empty.${status}.message`)}
        />
      </ContentFallback>
    );
  }
  return (
    <ListContent
      data={threads}
      keyExtractor={thread => thread.id}
      renderItem={renderThread}
      header={state.isOffline && <OfflineBanner />}
      onRefresh={state.refresh}
    />
  );
}
