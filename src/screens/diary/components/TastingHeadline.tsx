import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RatingStars} from '../../../components/RatingStars';
import {SyncMark} from '../../../components/SyncMark';
import {useIsNarrowWindow} from '../../../hooks/app/useIsNarrowWindow';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {Tasting} from '../../../models/tasting';
import {FlavourBadges} from './FlavourBadges';

const DISPLAY_NAME_MAX_LENGTH = 48;

export function TastingHeadline({tasting}: {tasting: Tasting}): ReactNode {
  const {t} = useTranslation('diary');
  const isNarrow = useIsNarrowWindow();
  const dateTime = joinDetails(
    formatDate(tasting.takenAt, 'weekdayDateYear'),
    formatDate(tasting.takenAt, 'time'),
  );
  return (
    <View className="gap-2.5 pb-1">
      <View className="gap-1">
        <AppText variant="overline">
          {isNarrow && tasting.place
            ? `${dateTime}\n${tasting.place}`
            : joinDetails(dateTime, tasting.place)}
        </AppText>
        <AppText
          variant={
            tasting.cigarName.length > DISPLAY_NAME_MAX_LENGTH
              ? 'title'
              : 'display'
          }
          role="heading">
          {tasting.cigarName}
        </AppText>
      </View>
      <RatingStars rating={tasting.rating} size={19} />
      {tasting.line ? (
        <AppText variant="quotation">
          {t('quotation', {line: tasting.line})}
        </AppText>
      ) : null}
      <FlavourBadges tags={tasting.flavours} />
      <SyncMark collection="tastings" id={tasting.id} />
    </View>
  );
}
