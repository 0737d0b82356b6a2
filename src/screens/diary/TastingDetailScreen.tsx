import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {IconButton} from '../../components/IconButton';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ListRow, RowGroup} from '../../components/ListRow';
import {showErrorToast} from '../../hooks/app/toasts';
import {useWriteTastingDraft} from '../../hooks/diary/useTastingDrafts';
import {useDeleteTasting} from '../../hooks/humidor/useDeleteTasting';
import {useRecord} from '../../hooks/records/useRecords';
import type {ScreenProps} from '../../navigation/routes';
import {LinkedBoxRow} from '../humidor/components/LinkedBoxRow';
import {RegisterLinkRow} from '../register/components/RegisterLinkRow';
import {MissingTastingScreen} from './components/MissingTastingScreen';
import {ScoresCard, TastingFactsCard} from './components/TastingFactCards';
import {TastingHeadline} from './components/TastingHeadline';
import {ThirdsCard} from './components/ThirdsCard';

export function TastingDetailScreen({
  route,
  navigation,
}: ScreenProps<'TastingDetail'>): ReactNode {
  const {t} = useTranslation(['diary', 'common']);
  const {tastingId} = route.params;
  const tasting = useRecord('tastings', tastingId);
  const writeDraft = useWriteTastingDraft(tastingId);
  const deleteAction = useDeleteTasting(() => {
    writeDraft(null).catch(showErrorToast);
    navigation.goBack();
  });

  function openForm(): void {
    navigation.navigate('TastingForm', {tastingId});
  }

  if (!tasting) {
    // After the member's own deletion the screen is already closing.
    return deleteAction.isRunning ? null : <MissingTastingScreen />;
  }
  return (
    <StackScreen
      action={
        <IconButton
          icon="trash"
          label={t('detail.delete')}
          onPress={() => deleteAction.run(tasting)}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('common:actions.edit')}
            onPress={openForm}
          />
          <Button
            icon="share"
            label={t('shareCard.title')}
            onPress={() => navigation.navigate('ShareCard', {tastingId})}
          />
        </ButtonRow>
      }>
      <ScrollContent>
        <TastingHeadline tasting={tasting} />
        <ThirdsCard tasting={tasting} />
        {tasting.scores && <ScoresCard scores={tasting.scores} />}
        <TastingFactsCard tasting={tasting} />
        {tasting.kind === 'quick' && (
          <RowGroup>
            <ListRow
              icon="edit"
              label={t('detail.extend')}
              description={t('detail.extendDescription')}
              onPress={openForm}
            />
          </RowGroup>
        )}
        <LinkedBoxRow boxId={tasting.boxId} />
        <RegisterLinkRow cigarId={tasting.registerCigarId} />
      </ScrollContent>
    </StackScreen>
  );
}
