import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CaptionButton} from '../../../components/CaptionButton';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/form/FormField';
import {
  EMPTY_SCORES,
  hasAnyScore,
  SCORE_NAMES,
} from '../../../domain/diary/scores';
import type {TastingFormValues} from '../../../models/tastingDraft';
import {ScoreSlider} from './ScoreSlider';

export function ScoresField(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'scores'});
  const {field, fieldState} = useController<TastingFormValues, 'scores'>({
    name: 'scores',
  });
  return (
    <FormField error={fieldState.error?.message} focusRef={field.ref}>
      <Card className="pb-1 pt-1">
        <View className="min-h-touch flex-row gap-3 items-center justify-between">
          <AppText variant="overline" className="shrink">
            {t('title')}
          </AppText>
          {hasAnyScore(field.value) && (
            <CaptionButton
              label={t('clear')}
              onPress={() => field.onChange(EMPTY_SCORES)}
            />
          )}
        </View>
        {SCORE_NAMES.map(scoreName => (
          <ScoreSlider
            key={scoreName}
            label={t(scoreName)}
            score={field.value[scoreName]}
            onChange={score =>
              field.onChange({...field.value, [scoreName]: score})
            }
          />
        ))}
      </Card>
    </FormField>
  );
}
