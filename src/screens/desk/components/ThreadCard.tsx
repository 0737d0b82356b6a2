import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {getLastMessage} from '../../../domain/desk/deskThreads';
import {useToday} from '../../../hooks/app/useClock';
import {formatRelativeDay} from '../../../i18n/formatting';
import type {DeskThread} from '../../../models/deskThread';

interface ThreadCardProps {
  thread: DeskThread;
  /** The member's name and seat, for staff. */
  memberLabel?: string;
  statusBadge: ReactNode;
  isDateShown?: boolean;
}

export function ThreadCard({
  thread,
  memberLabel,
  statusBadge,
  isDateShown = true,
}: ThreadCardProps): ReactNode {
  const {t} = useTranslation('desk');
  const {navigate} = useNavigation();
  const today = useToday();
  const lastMessage = getLastMessage(thread);
  const text = lastMessage.text.replace(/\s+/g, ' ');
  return (
    <Card
      onPress={() => navigate('DeskThread', {threadId: thread.id})}
      className="gap-1">
      {memberLabel ? <AppText variant="label">{memberLabel}</AppText> : null}
      <AppText variant="heading" numberOfLines={2}>
        {thread.subject}
      </AppText>
      <AppText variant="caption" numberOfLines={2}>
        {lastMessage.from === 'staff' ? t('staffPreview', {text}) : text}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-2 pt-2">
        <Badge label={t(`category.${thread.category}`)} />
        {statusBadge}
        {isDateShown && (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.5}
            className="grow text-right">
            {formatRelativeDay(lastMessage.at, today)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
