import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

/** `cached` is club content, and `records` the member's own records. */
export type OfflineContent = 'cached' | 'records';

export function OfflineBanner({
  content = 'cached',
}: {
  content?: OfflineContent;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-field bg-surface px-4 py-3">
      <Icon name="offline" size={18} />
      <View className="flex-1 flex-row flex-wrap gap-x-3">
        <AppText variant="label">{t('offline.title')}</AppText>
        <AppText variant="caption" className="max-w-full">
          {t(`offline.${content}`)}
        </AppText>
      </View>
    </View>
  );
}
