import type {ComponentProps, ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SkeletonList} from '../../../components/states/SkeletonList';
import {useRecordsLoadState} from '../../../hooks/records/useSync';
import {PromptCard} from './PromptCard';

interface NoRecordsCardProps extends ComponentProps<typeof PromptCard> {
  /** Replaces `title` and `message` if the first sync has failed. */
  unavailableMessage: string;
}

/** The loading, unavailable and empty states of a Home card that shows private records. */
export function NoRecordsCard({
  unavailableMessage,
  ...promptProps
}: NoRecordsCardProps): ReactNode {
  const {status} = useRecordsLoadState();
  if (status === 'loading') {
    return <SkeletonList cardHeights={[98]} />;
  }
  if (status !== 'ready') {
    return (
      <Card className="gap-1.5">
        <AppText variant="overline">{promptProps.overline}</AppText>
        <AppText color="textSecondary">{unavailableMessage}</AppText>
      </Card>
    );
  }
  return <PromptCard {...promptProps} />;
}
