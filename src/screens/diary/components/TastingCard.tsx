import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {RatingStars} from '../../../components/RatingStars';
import {SyncMark} from '../../../components/SyncMark';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {Tasting} from '../../../models/tasting';
import {FlavourBadges} from './FlavourBadges';

const MAX_FLAVOUR_COUNT = 4;
// Scaled with the text size, so that the stars move below a large title.
const MIN_TITLE_WIDTH = 180;

interface TastingCardProps {
  tasting: Tasting;
  /** In a list of one cigar's tastings, the date replaces the name. */
  isTitledByDate?: boolean;
}

export function TastingCard({
  tasting,
  isTitledByDate = false,
}: TastingCardProps): ReactNode {
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const title = isTitledByDate
    ? formatDate(tasting.takenAt, 'dayMonthYear')
    : tasting.cigarName;
  const subtitle = isTitledByDate
    ? tasting.place
    : joinDetails(formatDate(tasting.takenAt, 'weekdayDate'), tasting.place);
  return (
    <Card
      onPress={() =>
        navigation.navigate('TastingDetail', {tastingId: tasting.id})
      }
      className="gap-2">
      <View>
        <View className="flex-row flex-wrap gap-x-3">
          <AppText
            variant="heading"
            numberOfLines={3}
            className="shrink grow"
            style={{flexBasis: MIN_TITLE_WIDTH * fontScale}}>
            {title}
          </AppText>
          <View className="py-1.5">
            <RatingStars rating={tasting.rating} />
          </View>
        </View>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {tasting.line ? <AppText>{tasting.line}</AppText> : null}
      <FlavourBadges tags={tasting.flavours} maxCount={MAX_FLAVOUR_COUNT} />
      <SyncMark collection="tastings" id={tasting.id} />
    </Card>
  );
}
