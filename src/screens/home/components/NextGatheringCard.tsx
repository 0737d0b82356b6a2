import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {SkeletonList} from '../../../components/states/SkeletonList';
import {
  hasOpenOffer,
  type GatheringSummary,
} from '../../../domain/gatherings/gatheringSummaries';
import {hasConfirmedSeat, isPassOpen} from '../../../domain/gatherings/pass';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import type {LoadState} from '../../../hooks/content/loadState';
import {formatRelativeDay, joinDetails} from '../../../i18n/formatting';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {GatheringHeroCard} from '../../gatherings/components/GatheringHeroCard';
import {OfferCards} from '../../gatherings/components/OfferCards';
import {RsvpBadge} from '../../gatherings/components/RsvpBadge';
import {formatStartAndVenue} from '../../gatherings/gatheringLabels';
import {PromptCard} from './PromptCard';

function UpcomingGatheringCard({
  summary,
}: {
  summary: GatheringSummary;
}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {navigate} = useNavigation();
  const now = useCurrentMinute();
  const {gathering, state} = summary;
  const params = {gatheringId: gathering.id};
  const day =
    now >= gathering.startsAt
      ? t('home.now')
      : formatRelativeDay(gathering.startsAt, now);
  return (
    <GatheringHeroCard
      gathering={gathering}
      overline={joinDetails(t('home.next'), day)}
      caption={formatStartAndVenue(gathering)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {state === 'waitlisted' ? (
          <RsvpBadge summary={summary} />
        ) : (
          <Badge
            icon={hasConfirmedSeat(state) ? 'checkCircle' : undefined}
            label={t(`memberState.${state}`)}
          />
        )}
        {state === 'none' && (
          <Button
            isCompact
            label={t('home.reply')}
            onPress={() => navigate('GatheringDetail', params)}
            className="min-w-24"
          />
        )}
        {hasConfirmedSeat(state) && isPassOpen(gathering, now) && (
          <Button
            isCompact
            icon="qrCode"
            label={t('pass.title')}
            onPress={() => navigate('Pass', params)}
          />
        )}
      </View>
    </GatheringHeroCard>
  );
}

export function NextGatheringCard({
  summaries,
  loadState,
}: {
  summaries: GatheringSummary[];
  loadState: LoadState;
}): ReactNode {
  const {t} = useTranslation('gatherings');
  const openTab = useOpenTab();
  const nextSummary = summaries.find(summary => !summary.closureReason);

  if (loadState.status === 'loading') {
    return <SkeletonList cardHeights={[164]} />;
  }
  if (!nextSummary) {
    const reason = loadState.status === 'ready' ? 'empty' : 'unavailable';
    return (
      <PromptCard
        overline={t('title')}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        onPress={() => openTab('Gatherings')}
      />
    );
  }
  return (
    <>
      <OfferCards summaries={summaries} />
      {!hasOpenOffer(nextSummary) && (
        <UpcomingGatheringCard summary={nextSummary} />
      )}
    </>
  );
}
