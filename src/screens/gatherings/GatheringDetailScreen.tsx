import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {RowGroup} from '../../components/ListRow';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {hasConfirmedSeat} from '../../domain/gatherings/pass';
import {useGatheringSummary} from '../../hooks/gatherings/useGatheringSummaries';
import type {ScreenProps} from '../../navigation/routes';
import {AgendaCard} from './components/AgendaCard';
import {GatheringFallback} from './components/GatheringFallback';
import {
  GatheringBanner,
  GatheringHeaderBar,
} from './components/GatheringHeader';
import {ReplySection} from './components/ReplySection';

const SKELETON_HEIGHTS = [110, 110, 250];

export function GatheringDetailScreen({
  navigation,
  route,
}: ScreenProps<'GatheringDetail'>): ReactNode {
  const {t} = useTranslation('gatherings');
  const {gatheringId} = route.params;
  const {summary, loadState} = useGatheringSummary(gatheringId);

  if (!summary) {
    return (
      <StackScreen>
        <GatheringFallback
          loadState={loadState}
          skeletonHeights={SKELETON_HEIGHTS}
        />
      </StackScreen>
    );
  }
  const {gathering, state, closureReason} = summary;
  const passButton = !closureReason && hasConfirmedSeat(state) && (
    <Button
      icon="qrCode"
      label={t('pass.title')}
      onPress={() => navigation.navigate('Pass', {gatheringId})}
    />
  );
  return (
    <StackScreen
      header={<GatheringHeaderBar gatheringId={gatheringId} />}
      footer={passButton}>
      <ScrollContent key={gatheringId}>
        <GatheringBanner summary={summary} />
        {loadState.isOffline && <OfflineBanner />}
        <ReplySection summary={summary} />
        <RowGroup>
          <DetailRow
            icon="location"
            label={t('detail.venue')}
            value={gathering.venue || t('detail.notAnnounced')}
          />
          <DetailRow
            icon="crown"
            label={t('detail.dressCode')}
            value={gathering.dressCode || t('detail.notAnnounced')}
          />
        </RowGroup>
        <AgendaCard gathering={gathering} canAddToCalendar={!closureReason} />
      </ScrollContent>
    </StackScreen>
  );
}
