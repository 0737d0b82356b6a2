import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import type {FlavourCount} from '../../../domain/diary/statistics';
import {formatFlavour} from '../diaryFormatting';

// Scaled with the text size, so that the bar moves below a large label.
const LABEL_WIDTH = 124;
const COUNT_WIDTH = 26;

export function TopFlavoursCard({
  flavours,
}: {
  flavours: FlavourCount[];
}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'statistics'});
  const {fontScale} = useWindowDimensions();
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
        <View key={tag} accessible className="flex-row flex-wrap gap-x-2">
          <AppText
            variant="bodyMedium"
            style={{minWidth: LABEL_WIDTH * fontScale}}>
            {formatFlavour(tag)}
          </AppText>
          <View className="grow basis-28 flex-row items-center gap-2">
            <View className="flex-1">
              <ProgressBar fraction={count / maxCount} />
            </View>
            <AppText
              variant="caption"
              className="text-right"
              style={{minWidth: COUNT_WIDTH * fontScale}}>
              {t('count', {count})}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
