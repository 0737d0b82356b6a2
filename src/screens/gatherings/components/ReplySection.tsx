import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Notice} from '../../../components/states/Notice';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {useReply} from '../../../hooks/gatherings/useReply';
import {formatDate} from '../../../i18n/formatting';
import {replySchema, type Reply, type RsvpState} from '../../../models/rsvp';
import {formatWaitlistPosition} from '../gatheringLabels';
import {OfferButtons} from './OfferButtons';

const REPLIES_BY_STATE: Record<RsvpState, Reply | null> = {
  none: null,
  going: 'going',
  not_going: 'not_going',
  waitlisted: 'going',
  offered: null,
  checked_in: 'going',
};

function getHintKey({
  state,
  availableSeatCount,
}: GatheringSummary): Exclude<RsvpState, 'offered'> | 'full' {
  if (state === 'offered') {
    return 'none';
  }
  const wouldBeWaitlisted =
    REPLIES_BY_STATE[state] !== 'going' && availableSeatCount === 0;
  return wouldBeWaitlisted ? 'full' : state;
}

function ReplyControl({summary}: {summary: GatheringSummary}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {pendingReply, sendReply} = useReply(summary);
  const {state, waitlistPosition} = summary;
  return (
    <View className="gap-2">
      <SegmentedControl
        label={t('reply.label')}
        options={replySchema.options.map(value => ({
          value,
          label: t(`status.${value}`),
        }))}
        value={pendingReply ?? REPLIES_BY_STATE[state]}
        onChange={sendReply}
        isDisabled={pendingReply !== null || state === 'checked_in'}
      />
      <View aria-live="polite" className="items-center">
        {state === 'waitlisted' && (
          <AppText variant="heading" className="pt-1 text-center">
            {formatWaitlistPosition(waitlistPosition)}
          </AppText>
        )}
        <AppText variant="caption" className="text-center">
          {pendingReply
            ? t('reply.sending')
            : t(`reply.hint.${getHintKey(summary)}`)}
        </AppText>
      </View>
    </View>
  );
}

export function ReplySection({
  summary,
}: {
  summary: GatheringSummary;
}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {closureReason, offerExpiresAt} = summary;

  if (closureReason) {
    return (
      <Notice
        icon={closureReason === 'gatheringCancelled' ? 'warning' : 'clock'}
        message={t(`reply.${closureReason}`)}
      />
    );
  }
  if (offerExpiresAt === null) {
    return <ReplyControl summary={summary} />;
  }
  return (
    <Card className="gap-1">
      <AppText variant="heading">{t('memberState.offered')}</AppText>
      <AppText variant="caption" className="pb-2">
        {t('offer.explanation', {
          deadline: formatDate(offerExpiresAt, 'weekdayDateTime'),
        })}
      </AppText>
      <OfferButtons summary={summary} />
    </Card>
  );
}
