import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import {formatDuration} from '../gatheringLabels';
import {GatheringHeroCard} from './GatheringHeroCard';
import {OfferButtons} from './OfferButtons';

/** One card for each of `summaries` that has an open offer. */
export function OfferCards({
  summaries,
}: {
  summaries: GatheringSummary[];
}): ReactNode {
  const {t} = useTranslation('gatherings');
  const now = useCurrentMinute();
  return summaries.map(summary => {
    const {gathering, offerExpiresAt} = summary;
    if (offerExpiresAt === null) {
      return null;
    }
    return (
      <GatheringHeroCard
        key={gathering.id}
        gathering={gathering}
        overline={t('memberState.offered')}
        caption={joinDetails(
          formatDate(gathering.startsAt, 'weekdayDateTime'),
          t('offer.deadline', {duration: formatDuration(offerExpiresAt - now)}),
        )}>
        <OfferButtons summary={summary} />
      </GatheringHeroCard>
    );
  });
}
