import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isAllowedLink} from '../../domain/articles/links';
import {useOpenUrl} from '../../hooks/app/useOpenUrl';
import {ListRow, RowGroup} from '../ListRow';

interface MarkdownImageProps {
  url: string;
  description: string;
}

/** Loading an image would tell its host who is reading, so it is offered as a link. */
export function MarkdownImage({
  url,
  description,
}: MarkdownImageProps): ReactNode {
  const {t} = useTranslation('letters');
  const openUrl = useOpenUrl(t('linkFailed'));
  const canOpen = isAllowedLink(url);
  return (
    <RowGroup>
      <ListRow
        icon="camera"
        label={description || t('image.untitled')}
        description={canOpen ? t('image.hint') : undefined}
        onPress={canOpen ? () => openUrl(url) : undefined}
      />
    </RowGroup>
  );
}
