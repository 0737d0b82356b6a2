import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SkeletonList} from '../../../components/states/SkeletonList';
import {useRecordsLoadState} from '../../../hooks/records/useSync';
import type {TabRoutes} from '../../../navigation/routes';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {PromptCard, type PromptCardProps} from './PromptCard';

interface NoRecordsCardProps extends PromptCardProps {
  /** Replaces `message` if the first sync has failed. */
  unavailableMessage: string;
  /** The tab that explains a failed sync and retries it. */
  tabName: keyof TabRoutes;
}

/** The loading, unavailable and empty states of a Home card that shows private records. */
export function NoRecordsCard({
  unavailableMessage,
  tabName,
  ...promptProps
}: NoRecordsCardProps): ReactNode {
  const {t} = useTranslation('home');
  const openTab = useOpenTab();
  const {status} = useRecordsLoadState();
  if (status === 'loading') {
    return <SkeletonList cardHeights={[98]} />;
  }
  if (status !== 'ready') {
    return (
      <PromptCard
        overline={promptProps.overline}
        title={t('notLoaded')}
        message={unavailableMessage}
        onPress={() => openTab(tabName)}
      />
    );
  }
  return <PromptCard {...promptProps} />;
}
