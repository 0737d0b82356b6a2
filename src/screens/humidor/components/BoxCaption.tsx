import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';

interface BoxCaptionProps {
  text: string;
  location: string;
}

/** `location` moves below `text` when they do not fit on one line. */
export function BoxCaption({text, location}: BoxCaptionProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2.5 pt-0.5">
      <AppText variant="caption" className="max-w-full">
        {text}
      </AppText>
      {location !== '' && (
        <View className="max-w-full flex-row items-center gap-1">
          <Icon name="location" size={13} color="textSecondary" />
          <AppText variant="caption" numberOfLines={1} className="shrink">
            {location}
          </AppText>
        </View>
      )}
    </View>
  );
}
