import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useToday} from '../../../hooks/app/useClock';
import {
  formatDate,
  formatRelativeDay,
  joinDetails,
} from '../../../i18n/formatting';
import type {DeskMessage} from '../../../models/deskThread';

interface MessageBubbleProps {
  message: DeskMessage;
  senderName: string;
  isOutgoing: boolean;
}

export function MessageBubble({
  message,
  senderName,
  isOutgoing,
}: MessageBubbleProps): ReactNode {
  const today = useToday();
  const sentAt = `${formatRelativeDay(message.at, today)}, ${formatDate(message.at, 'time')}`;
  const bubbleClasses = isOutgoing
    ? 'rounded-bl-card rounded-br-md bg-primary'
    : 'rounded-bl-md rounded-br-card bg-surface';
  return (
    <View
      accessible
      className={`gap-1 ${isOutgoing ? 'items-end pl-12' : 'items-start pr-12'}`}>
      <View className={`max-w-full rounded-t-card px-4 py-3 ${bubbleClasses}`}>
        <AppText selectable color={isOutgoing ? 'onPrimary' : 'textPrimary'}>
          {message.text}
        </AppText>
      </View>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.5}
        className="max-w-full px-1.5">
        {isOutgoing ? sentAt : joinDetails(senderName, sentAt)}
      </AppText>
    </View>
  );
}
