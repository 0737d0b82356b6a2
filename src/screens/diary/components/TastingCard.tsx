import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {RatingStars} from '../../../components/RatingStars';
import {SyncMark} from '../../../components/SyncMark';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {Tasting} from '../../../models/tasting';

export function TastingCard({tasting}: {tasting: Tasting}): ReactNode {
  return (
    <Card className="gap-2">
      <View>
        <View className="flex-row gap-3">
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {tasting.cigarName}
          </AppText>
          <View className="pt-1.5">
            <RatingStars rating={tasting.rating} />
          </View>
        </View>
        <AppText variant="caption" numberOfLines={2}>
          {joinDetails(
            formatDate(tasting.takenAt, 'weekdayDate'),
            tasting.place,
          )}
        </AppText>
      </View>
      {tasting.line ? <AppText>{tasting.line}</AppText> : null}
      <SyncMark collection="tastings" id={tasting.id} />
    </Card>
  );
}
