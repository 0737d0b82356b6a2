import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ThemedTextInput} from '../../../components/form/ThemedTextInput';
import {Notice} from '../../../components/states/Notice';
import {isThreadFull} from '../../../domain/desk/deskThreads';
import {normalizeTypedText} from '../../../forms/textFields';
import {useDiscardGuard} from '../../../hooks/app/useDiscardGuard';
import {useSendMessage} from '../../../hooks/desk/useDeskActions';
import type {DeskThread} from '../../../models/deskThread';
import {messageFieldSchema} from '../deskForms';
import {NewThreadButton} from './NewThreadButton';
import {SendButton} from './SendButton';

/** Keeps what was typed while `sentText` was being sent. */
function removeSentText(draft: string, sentText: string): string {
  const normalizedDraft = draft.normalize('NFC').trimStart();
  return normalizedDraft.startsWith(sentText)
    ? normalizedDraft.slice(sentText.length).trimStart()
    : draft;
}

interface MessageComposerProps {
  thread: DeskThread;
  isOwnThread: boolean;
}

export function MessageComposer({
  thread,
  isOwnThread,
}: MessageComposerProps): ReactNode {
  const {t} = useTranslation(['desk', 'errors']);
  const [draft, setDraft] = useState('');
  const text = normalizeTypedText(draft);
  const hasText = text !== '';
  const sendAction = useSendMessage(thread.id, sentText =>
    setDraft(currentDraft => removeSentText(currentDraft, sentText)),
  );
  useDiscardGuard(hasText);

  // A draft stays visible if the other side's message fills the thread.
  if (isThreadFull(thread) && !hasText) {
    return (
      <>
        <Notice icon="info" message={t('errors:deskThreadFull')} />
        {isOwnThread && <NewThreadButton label={t('newThread')} />}
      </>
    );
  }

  function getLimitMessage(): string | undefined {
    if (isThreadFull(thread)) {
      return t('errors:deskThreadFull');
    }
    return hasText
      ? messageFieldSchema.safeParse(text).error?.issues[0]?.message
      : undefined;
  }

  const limitMessage = getLimitMessage();
  const notice = limitMessage ?? sendAction.errorMessage;
  return (
    <>
      {notice ? <Notice message={notice} /> : null}
      <View className="flex-row items-end gap-2.5">
        <View className="min-h-control flex-1 justify-center rounded-[26px] border border-border bg-surface px-4">
          <ThemedTextInput
            multiline
            aria-label={t('thread.reply')}
            placeholder={t('thread.reply')}
            value={draft}
            onChangeText={setDraft}
            className="max-h-36 px-0 py-3"
          />
        </View>
        <SendButton
          isBusy={sendAction.isRunning}
          isDisabled={!hasText || limitMessage !== undefined}
          onPress={() => sendAction.run(text)}
        />
      </View>
    </>
  );
}
