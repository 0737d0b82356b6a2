import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Article} from '../../components/article/Article';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ContentFallback} from '../../components/states/ContentFallback';
import {EmptyState} from '../../components/states/EmptyState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {useDocument} from '../../hooks/content/useDocument';
import {useMarkAsRead} from '../../hooks/content/useReadIds';
import {formatDate} from '../../i18n/formatting';
import {letterSource} from '../../models/letter';
import type {ScreenProps} from '../../navigation/routes';

export function LetterScreen({
  route,
  navigation,
}: ScreenProps<'Letter'>): ReactNode {
  const {t} = useTranslation('letters');
  const {document: letter, ...state} = useDocument(
    letterSource,
    route.params.letterId,
  );
  useMarkAsRead('setting/readLetterIds', letter?.id);

  return (
    <StackScreen>
      {letter ? (
        <ScrollContent>
          {state.isOffline && <OfflineBanner />}
          <Article
            details={[t('masthead'), formatDate(letter.issuedOn, 'longDate')]}
            title={letter.title}
            body={letter.body}
          />
        </ScrollContent>
      ) : (
        <ContentFallback
          state={state}
          subject={t('letterSubject')}
          skeletonHeights={[120, 360]}>
          <EmptyState
            icon="letter"
            title={t('missing.title')}
            message={t('missing.message')}>
            <Button
              label={t('missing.action')}
              onPress={() => navigation.popTo('LetterList')}
            />
          </EmptyState>
        </ContentFallback>
      )}
    </StackScreen>
  );
}
