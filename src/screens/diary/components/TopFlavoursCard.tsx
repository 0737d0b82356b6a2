import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import type {FlavourCount} from '../../../domain/diary/statistics';
import {formatFlavour} from '../diaryFormatting';

export function TopFlavoursCard({
  flavours,
}: {
  flavours: FlavourCount[];
}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'statistics'});
  const maxCount = Math.max(...flavours.map(flavour => flavour.count));
  return (
    <Card className="gap-2.5">
      <AppText variant="overline" role="heading">
        {t('topFlavours')}
      </AppText>
      {flavours.length === 0 && (
        <AppText color="textSecondary">{t('noFlavours')}</AppText>
      )}
      {flavours.map(({tag, count}) => (
        <View key={tag} accessible className="flex-row items-center gap-2">
          <AppText variant="bodyMedium" className="w-2/5 min-w-[124px]">
            {formatFlavour(tag)}
          </AppText>
          <View className="flex-1">
            <ProgressBar fraction={count / maxCount} />
          </View>
          <AppText variant="caption" className="min-w-6 text-right">
            {t('count', {count})}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
