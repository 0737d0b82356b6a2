import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/app/useAnnouncement';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import type {IconName} from '../icons';

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** An action below the message. */
  children?: ReactNode;
}

/** A message that stays on the screen, such as a refusal or a warning. */
export function Notice({
  message,
  icon = 'warning',
  children,
}: NoticeProps): ReactNode {
  useAnnouncement(message);
  return (
    <View className="gap-3 rounded-field bg-surface-muted px-4 py-3">
      <View accessible role="alert" className="flex-row items-center gap-3">
        <Icon name={icon} size={20} isFilled />
        <AppText variant="label" className="flex-1">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
