import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {formatFlavour} from '../diaryFormatting';

export function FlavourBadges({
  tags,
  maxCount = tags.length,
}: {
  tags: string[];
  maxCount?: number;
}): ReactNode {
  const {t} = useTranslation('diary');
  if (tags.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tags.slice(0, maxCount).map(tag => (
        <Badge key={tag} label={formatFlavour(tag)} />
      ))}
      {tags.length > maxCount && (
        <Badge label={t('flavours.more', {count: tags.length - maxCount})} />
      )}
    </View>
  );
}
