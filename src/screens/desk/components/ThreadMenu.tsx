import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {useCloseThread} from '../../../hooks/desk/useDeskActions';
import type {DeskThread} from '../../../models/deskThread';

export function ThreadMenu({thread}: {thread: DeskThread}): ReactNode {
  const {t} = useTranslation(['desk', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closeAction = useCloseThread(thread.id);
  return (
    <>
      {thread.status !== 'closed' && (
        <IconButton
          icon="more"
          label={t('common:actions.more')}
          isDisabled={closeAction.isRunning}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isOpen}
        title={thread.subject}
        actions={[
          {
            label: t('thread.close'),
            icon: 'checkCircle',
            onPress: closeAction.run,
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
