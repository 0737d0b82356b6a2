import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {useToday} from '../../../hooks/app/useClock';
import {useTastingDrafts} from '../../../hooks/diary/useTastingDrafts';
import {useRecord} from '../../../hooks/records/useRecords';
import {
  formatDate,
  formatRelativeDay,
  joinDetails,
} from '../../../i18n/formatting';
import type {TastingDraft} from '../../../models/tastingDraft';

function TastingDraftCard({
  draft: {tastingId, savedAt, values},
}: {
  draft: TastingDraft;
}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'draft'});
  const navigation = useNavigation();
  const today = useToday();
  const isEditing = useRecord('tastings', tastingId) !== undefined;
  return (
    <Card
      onPress={() => navigation.navigate('TastingForm', {tastingId})}
      className="flex-row items-center gap-3 border border-dashed border-primary">
      <View className="flex-1 gap-0.5">
        <AppText variant="overline">
          {t(isEditing ? 'edit.label' : 'new.label')}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {values.cigarName.trim() || t('unnamed')}
        </AppText>
        <AppText variant="caption">
          {joinDetails(
            formatRelativeDay(savedAt, today),
            formatDate(savedAt, 'time'),
          )}
        </AppText>
      </View>
      <Icon name="edit" size={20} />
    </Card>
  );
}

/** The unfinished tastings on this phone, newest first. Each card reopens its form. */
export function TastingDraftCards({maxCount}: {maxCount?: number}): ReactNode {
  return useTastingDrafts()
    .slice(0, maxCount)
    .map(draft => <TastingDraftCard key={draft.tastingId} draft={draft} />);
}
