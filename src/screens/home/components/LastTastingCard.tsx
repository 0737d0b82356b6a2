import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {RatingStars} from '../../../components/RatingStars';
import {SyncMark} from '../../../components/SyncMark';
import {useToday} from '../../../hooks/app/useClock';
import {useTastings} from '../../../hooks/diary/useTastings';
import {formatRelativeDay, joinDetails} from '../../../i18n/formatting';
import type {Tasting} from '../../../models/tasting';
import {NoRecordsCard} from './NoRecordsCard';

function NoTastingCard(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  return (
    <NoRecordsCard
      tabName="Diary"
      overline={t('diary')}
      title={t('firstTasting.title')}
      message={t('firstTasting.message')}
      unavailableMessage={t('diaryUnavailable')}
      onPress={() => navigation.navigate('QuickEntry')}
    />
  );
}

function SavedTastingCard({tasting}: {tasting: Tasting}): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card
      onPress={() =>
        navigation.navigate('TastingDetail', {tastingId: tasting.id})
      }
      className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <AppText variant="overline" className="max-w-full">
          {joinDetails(
            t('lastTasting'),
            formatRelativeDay(tasting.takenAt, today),
          )}
        </AppText>
        <RatingStars rating={tasting.rating} />
      </View>
      <View>
        <AppText variant="heading" numberOfLines={2}>
          {tasting.cigarName}
        </AppText>
        {tasting.line || tasting.place ? (
          <AppText variant="caption" numberOfLines={2}>
            {tasting.line || tasting.place}
          </AppText>
        ) : null}
      </View>
      <SyncMark collection="tastings" id={tasting.id} />
    </Card>
  );
}

export function LastTastingCard(): ReactNode {
  const [tasting] = useTastings();
  return tasting ? <SavedTastingCard tasting={tasting} /> : <NoTastingCard />;
}
