import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import type {GatheringSummary} from '../../../domain/gatherings/gatheringSummaries';
import {formatFullCapacity, formatWaitlistPosition} from '../gatheringLabels';

/** The member's reply or, before they reply, the seats that are left. */
export function RsvpBadge({summary}: {summary: GatheringSummary}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {state, closureReason, availableSeatCount, waitlistPosition} = summary;

  if (closureReason === 'gatheringCancelled') {
    return <Badge icon="closeCircle" label={t('status.gatheringCancelled')} />;
  }
  if (closureReason === 'gatheringEnded') {
    return state === 'checked_in' ? (
      <Badge icon="checkCircle" label={t('status.attended')} />
    ) : (
      <Badge label={t('status.gatheringEnded')} />
    );
  }
  switch (state) {
    case 'going':
    case 'checked_in':
      return (
        <Badge isEmphasized icon="checkCircle" label={t(`status.${state}`)} />
      );
    case 'offered':
      return <Badge isEmphasized icon="clock" label={t('status.offered')} />;
    case 'waitlisted':
      return (
        <Badge icon="clock" label={formatWaitlistPosition(waitlistPosition)} />
      );
    case 'not_going':
      return <Badge label={t('status.not_going')} />;
    case 'none':
      return availableSeatCount === 0 ? (
        <Badge label={formatFullCapacity(summary)} />
      ) : (
        <Badge label={t('seats.left', {count: availableSeatCount})} />
      );
  }
}
