import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Notice} from '../../../components/states/Notice';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import {useReply} from '../../../hooks/gatherings/useReply';
import {formatDate} from '../../../i18n/formatting';
import type {Reply, RsvpState} from '../../../models/rsvp';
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

function getHintKey(
  {gathering, state, availableSeatCount}: GatheringSummary,
  now: number,
): Reply | 'offersClosed' | 'waitlisted' | 'full' | 'none' {
  if (state === 'going') {
    return state;
  }
  if (availableSeatCount === 0 && now >= gathering.startsAt) {
    return 'offersClosed';
  }
  if (state === 'waitlisted') {
    return state;
  }
  if (availableSeatCount === 0) {
    return 'full';
  }
  return state === 'not_going' ? state : 'none';
}

function ReplyControl({summary}: {summary: GatheringSummary}): ReactNode {
  const {t} = useTranslation('gatherings');
  const now = useCurrentMinute();
  const {pendingReply, sendReply} = useReply(summary);
  const {state, waitlistPosition} = summary;
  const isWaitlisted = state === 'waitlisted';
  return (
    <View className="gap-2">
      <SegmentedControl
        label={t('reply.label')}
        options={[
          {
            value: 'going',
            label: isWaitlisted ? t('reply.waiting') : t('status.going'),
          },
          {value: 'not_going', label: t('status.not_going')},
        ]}
        value={pendingReply ?? REPLIES_BY_STATE[state]}
        onChange={sendReply}
        isDisabled={pendingReply !== null}
      />
      <View aria-live="polite" className="items-center">
        {isWaitlisted && (
          <AppText variant="heading" className="pt-1 text-center">
            {formatWaitlistPosition(waitlistPosition)}
          </AppText>
        )}
        <AppText variant="caption" className="text-center">
          {pendingReply
            ? t('reply.sending')
            : t(`reply.hint.${getHintKey(summary, now)}`)}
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
  const {state, closureReason, offerExpiresAt} = summary;

  if (closureReason) {
    return (
      <Notice
        icon={closureReason === 'gatheringCancelled' ? 'warning' : 'clock'}
        message={t(`reply.${closureReason}`)}
      />
    );
  }
  if (state === 'checked_in') {
    return <Notice icon="checkCircle" message={t('reply.checkedIn')} />;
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
