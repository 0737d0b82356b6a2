import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {RatingStars} from '../../../components/RatingStars';
import {SkeletonList} from '../../../components/states/SkeletonList';
import {SyncMark} from '../../../components/SyncMark';
import {useToday} from '../../../hooks/app/useClock';
import {useTastings} from '../../../hooks/diary/useTastings';
import {useRecordsLoadState} from '../../../hooks/records/useSync';
import {formatRelativeDay, joinDetails} from '../../../i18n/formatting';
import type {Tasting} from '../../../models/tasting';
import {TastingDraftCards} from '../../diary/components/TastingDraftCards';

function NoTastingCard(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {status} = useRecordsLoadState();

  if (status === 'loading') {
    return <SkeletonList cardHeights={[98]} />;
  }
  if (status !== 'ready') {
    return (
      <Card className="gap-1.5">
        <AppText variant="overline">{t('diary')}</AppText>
        <AppText color="textSecondary">{t('diaryUnavailable')}</AppText>
      </Card>
    );
  }
  return (
    <Card onPress={() => navigation.navigate('QuickEntry')}>
      <View className="flex-row items-center justify-between pb-1.5">
        <AppText variant="overline">{t('diary')}</AppText>
        <Icon name="chevronRight" size={16} />
      </View>
      <AppText variant="heading">{t('firstTasting.title')}</AppText>
      <AppText variant="caption">{t('firstTasting.message')}</AppText>
    </Card>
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
      <View className="flex-row items-center gap-3">
        <AppText variant="overline" className="flex-1">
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

/** The latest tasting, below the latest draft if there is one. */
export function LastTastingCard(): ReactNode {
  const [tasting] = useTastings();
  return (
    <>
      <TastingDraftCards maxCount={1} />
      {tasting ? <SavedTastingCard tasting={tasting} /> : <NoTastingCard />}
    </>
  );
}
