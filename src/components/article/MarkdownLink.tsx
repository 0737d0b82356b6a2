import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native';
import {isAllowedLink} from '../../domain/articles/links';
import {useOpenUrl} from '../../hooks/app/useOpenUrl';

/** A link whose scheme is not allowed is shown as plain text. */
export function MarkdownLink({
  url,
  children,
}: {
  url: string;
  children: ReactNode;
}): ReactNode {
  const {t} = useTranslation('letters');
  const openUrl = useOpenUrl(t('linkFailed'));
  if (!isAllowedLink(url)) {
    return children;
  }
  return (
    <Text role="link" onPress={() => openUrl(url)} className="underline">
      {children}
    </Text>
  );
}
