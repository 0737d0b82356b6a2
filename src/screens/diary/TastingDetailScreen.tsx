import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {IconButton} from '../../components/IconButton';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {ListRow, RowGroup} from '../../components/ListRow';
import {RatingStars} from '../../components/RatingStars';
import {SyncMark} from '../../components/SyncMark';
import {getCigarFullName} from '../../domain/register/cigarNames';
import {showErrorToast} from '../../hooks/app/toasts';
import {useWriteTastingDraft} from '../../hooks/diary/useTastingDrafts';
import {useDeleteTasting} from '../../hooks/humidor/useDeleteTasting';
import {useRecord} from '../../hooks/records/useRecords';
import {useRegisterCigar} from '../../hooks/register/useRegisterCigars';
import {formatDate, joinDetails} from '../../i18n/formatting';
import type {Tasting} from '../../models/tasting';
import type {ScreenProps} from '../../navigation/routes';
import {LinkedBoxRow} from '../humidor/components/LinkedBoxRow';
import {FlavourBadges} from './components/FlavourBadges';
import {MissingTastingScreen} from './components/MissingTastingScreen';
import {ScoresCard, TastingFactsCard} from './components/TastingFactCards';
import {ThirdsCard} from './components/ThirdsCard';

const DISPLAY_NAME_MAX_LENGTH = 48;

function TastingHeadline({tasting}: {tasting: Tasting}): ReactNode {
  const {t} = useTranslation('diary');
  return (
    <View className="gap-2.5 pb-1">
      <View className="gap-1">
        <AppText variant="overline">
          {joinDetails(
            formatDate(tasting.takenAt, 'weekdayDateYear'),
            tasting.place,
          )}
        </AppText>
        <AppText
          variant={
            tasting.cigarName.length > DISPLAY_NAME_MAX_LENGTH
              ? 'title'
              : 'display'
          }
          role="heading">
          {tasting.cigarName}
        </AppText>
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <RatingStars rating={tasting.rating} size={19} />
        <AppText variant="caption">
          {t('detail.time', {time: formatDate(tasting.takenAt, 'time')})}
        </AppText>
      </View>
      {tasting.line ? (
        <AppText variant="quotation">
          {t('quotation', {line: tasting.line})}
        </AppText>
      ) : null}
      <FlavourBadges tags={tasting.flavours} />
      <SyncMark collection="tastings" id={tasting.id} />
    </View>
  );
}

function TastingDetail({tasting}: {tasting: Tasting}): ReactNode {
  const {t} = useTranslation(['diary', 'common']);
  const navigation = useNavigation();
  const cigar = useRegisterCigar(tasting.registerCigarId);
  const writeDraft = useWriteTastingDraft(tasting.id);
  const deleteAction = useDeleteTasting(() => {
    writeDraft(null).catch(showErrorToast);
    navigation.goBack();
  });

  function openForm(): void {
    navigation.navigate('TastingForm', {tastingId: tasting.id});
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
            onPress={() =>
              navigation.navigate('ShareCard', {tastingId: tasting.id})
            }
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
        {cigar && (
          <RowGroup>
            <ListRow
              icon="bookmark"
              label={t('detail.openRegister')}
              description={getCigarFullName(cigar)}
              onPress={() =>
                navigation.navigate('RegisterCigar', {cigarId: cigar.id})
              }
            />
          </RowGroup>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function TastingDetailScreen({
  route,
}: ScreenProps<'TastingDetail'>): ReactNode {
  const tasting = useRecord('tastings', route.params.tastingId);
  return tasting ? (
    <TastingDetail tasting={tasting} />
  ) : (
    <MissingTastingScreen />
  );
}
