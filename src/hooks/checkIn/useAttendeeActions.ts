import {useTranslation} from 'react-i18next';
import type {NamedAttendee} from '../../models/callables/checkIn';
import {
  checkInAttendee,
  removeAttendee,
  undoCheckIn,
} from '../../services/checkInService';
import {showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useConfirmation} from '../app/useConfirmation';
import {useMemberSession} from '../session/useSession';

interface AttendeeActions {
  checkInAction: Action;
  undoAction: Action;
  removeAction: Action;
}

/** Each action stays busy until `refreshAttendees` has loaded its result. */
export function useAttendeeActions(
  gatheringId: string,
  {memberId, displayName: name, state}: NamedAttendee,
  refreshAttendees: () => Promise<unknown>,
): AttendeeActions {
  const {t} = useTranslation('checkIn');
  const session = useMemberSession();
  const {haptics} = useGateways();
  const requestConfirmation = useConfirmation();
  const reference = {gatheringId, memberId};

  async function reportResult(
    message: string,
    type: 'success' | 'error' = 'success',
  ): Promise<void> {
    haptics.triggerFeedback(type);
    showToast(message, type);
    await refreshAttendees();
  }

  const checkInAction = useAction(async () => {
    const {outcome} = await checkInAttendee(session, reference);
    if (outcome === 'checkedIn') {
      await reportResult(t('attendees.checkedIn', {name}));
    } else {
      await reportResult(t(`outcome.${outcome}`), 'error');
    }
  });

  const undoAction = useAction(async () => {
    await undoCheckIn(session, reference);
    await reportResult(t('attendees.undone'));
  });

  const removeAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('removal.title', {name}),
      message: t(state === 'waitlisted' ? 'removal.waitlist' : 'removal.seat'),
      confirmLabel: t('removal.confirm'),
    });
    if (isConfirmed) {
      await removeAttendee(session, reference);
      await reportResult(t('removal.done', {name}));
    }
  });

  return {checkInAction, undoAction, removeAction};
}
