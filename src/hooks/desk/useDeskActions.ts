import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../i18n/errorMessages';
import type {NewDeskThread} from '../../models/callables/desk';
import {
  closeDeskThread,
  createDeskThread,
  sendDeskMessage,
} from '../../services/deskService';
import {showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useMemberSession} from '../session/useSession';
import {useIdempotentRequest} from './useIdempotentRequest';

interface SendAction<Content> extends Action<[Content]> {
  /** Why the last attempt failed, in the member's words. */
  errorMessage: string | null;
}

function useSendAction<Content>(
  sendRequest: (content: Content, requestId: string) => Promise<void>,
  onSent: (content: Content) => void,
): SendAction<Content> {
  const {haptics} = useGateways();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const sendContent = useIdempotentRequest(sendRequest);
  const action = useAction(
    async (content: Content) => {
      setErrorMessage(null);
      await sendContent(content);
      haptics.triggerFeedback('success');
      onSent(content);
    },
    error => {
      haptics.triggerFeedback('error');
      setErrorMessage(describeError(error));
    },
  );
  return {...action, errorMessage};
}

export function useCreateThread(
  onSent: () => void,
): SendAction<Omit<NewDeskThread, 'threadId'>> {
  const session = useMemberSession();
  return useSendAction(
    (content, threadId) => createDeskThread(session, {...content, threadId}),
    onSent,
  );
}

export function useSendMessage(
  threadId: string,
  onSent: (text: string) => void,
): SendAction<string> {
  const session = useMemberSession();
  return useSendAction(
    (text, messageId) => sendDeskMessage(session, {threadId, messageId, text}),
    onSent,
  );
}

export function useCloseThread(threadId: string): Action {
  const {t} = useTranslation('desk');
  const session = useMemberSession();
  return useAction(async () => {
    await closeDeskThread(session, threadId);
    showToast(t('thread.closed'));
  });
}
