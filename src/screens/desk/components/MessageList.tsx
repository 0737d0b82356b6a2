import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {CARD_GAP} from '../../../constants/theme';
import {getSenderRole, isThreadFull} from '../../../domain/desk/deskThreads';
import {getFirstName} from '../../../domain/memberName';
import {useContentInsets} from '../../../hooks/app/useContentInsets';
import {useMember} from '../../../hooks/session/useSession';
import type {DeskThread} from '../../../models/deskThread';
import {formatThreadSeat} from '../deskFormatting';
import {MessageBubble} from './MessageBubble';

interface MessageListProps {
  thread: DeskThread;
  isOffline: boolean;
}

export function MessageList({thread, isOffline}: MessageListProps): ReactNode {
  const {t} = useTranslation('desk');
  const contentInsets = useContentInsets();
  const scrollRef = useRef<ScrollView>(null);
  const ownRole = getSenderRole(thread, useMember().id);
  const senderNames = {
    member: getFirstName(thread.memberName),
    staff: t('thread.staffName'),
  };

  function scrollToLastMessage(): void {
    scrollRef.current?.scrollToEnd({animated: false});
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentInsets, {gap: CARD_GAP, flexGrow: 1}]}
      onContentSizeChange={scrollToLastMessage}
      // The keyboard and a growing composer shrink the list.
      onLayout={scrollToLastMessage}>
      <View className="gap-1.5 pb-2">
        <AppText variant="title" role="heading">
          {thread.subject}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          {ownRole === 'staff' && <Badge label={formatThreadSeat(thread)} />}
          <Badge label={t(`category.${thread.category}`)} />
          <Badge
            label={t(`status.${thread.status}`)}
            isEmphasized={thread.status !== 'closed'}
          />
        </View>
      </View>
      {thread.messages.map(message => (
        <MessageBubble
          key={message.id}
          message={message}
          senderName={senderNames[message.from]}
          isOutgoing={message.from === ownRole}
        />
      ))}
      {thread.status === 'closed' && !isThreadFull(thread) && (
        <AppText variant="caption" className="pt-2 text-center">
          {t('thread.closedHint')}
        </AppText>
      )}
      {/* The list opens at its end, where the banner is in view. */}
      {isOffline && (
        <View className="grow justify-end">
          <OfflineBanner />
        </View>
      )}
    </ScrollView>
  );
}
