import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {GatheringSummary} from '../../domain/gatherings/gatheringSummaries';
import type {Reply} from '../../models/rsvp';
import {acceptOffer, replyToGathering} from '../../services/rsvpService';
import {showToast} from '../app/toasts';
import {useAction} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useConfirmation} from '../app/useConfirmation';
import {useMemberSession} from '../session/useSession';

interface ReplyControls {
  /** The reply that the server has not answered yet. */
  pendingReply: Reply | null;
  /** With an open offer, `going` accepts it and `not_going` declines it. */
  sendReply: (reply: Reply) => void;
}

export function useReply({gathering, state}: GatheringSummary): ReplyControls {
  const {t} = useTranslation('gatherings');
  const session = useMemberSession();
  const {haptics} = useGateways();
  const requestConfirmation = useConfirmation();
  const [pendingReply, setPendingReply] = useState<Reply | null>(null);

  async function confirmWithdrawal(): Promise<boolean> {
    if (state !== 'going' && state !== 'offered' && state !== 'waitlisted') {
      return true;
    }
    return requestConfirmation({
      title: t(`withdrawal.${state}.title`),
      message: t(`withdrawal.${state}.message`, {title: gathering.title}),
      confirmLabel: t(`withdrawal.${state}.confirm`),
      cancelLabel: t(`withdrawal.${state}.cancel`),
    });
  }

  const replyAction = useAction(async (reply: Reply) => {
    if (reply === 'not_going' && !(await confirmWithdrawal())) {
      return;
    }
    setPendingReply(reply);
    const request =
      state === 'offered' && reply === 'going'
        ? acceptOffer(session, gathering.id)
        : replyToGathering(session, gathering.id, reply);
    const nextState = await request.finally(() => setPendingReply(null));
    haptics.triggerFeedback('success');
    showToast(t(`memberState.${nextState}`));
  });

  return {pendingReply, sendReply: replyAction.run};
}
