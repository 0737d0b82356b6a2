import {useMemo, type ReactNode} from 'react';
import {Controller, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {CigarField} from '../../../components/form/CigarField';
import {FormField} from '../../../components/form/FormField';
import {TextField} from '../../../components/form/TextField';
import {TASTING_LINE_MAX_LENGTH} from '../../../constants/limits';
import {findRecentTastings} from '../../../domain/diary/recentValues';
import {useTastings} from '../../../hooks/diary/useTastings';
import type {QuickEntryValues} from '../quickEntryForm';
import {RatingInput} from './RatingInput';

const RECENT_PLACE_COUNT = 5;

function PlaceField(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {control, setValue} = useFormContext<QuickEntryValues>();
  const selectedPlace = useWatch({control, name: 'place'});
  const tastings = useTastings();
  const recentTastings = useMemo(
    () => findRecentTastings(tastings, 'place', RECENT_PLACE_COUNT),
    [tastings],
  );

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="place"
        label={t('place')}
        placeholder={t('placePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {recentTastings.length > 0 && (
        <ChipRow>
          {recentTastings.map(({id, place}) => (
            <Chip
              key={id}
              label={place}
              isSelected={place === selectedPlace}
              onPress={() =>
                setValue('place', place, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

/** The fields that every tasting has. The form comes from the enclosing FormProvider. */
export function QuickEntryFields(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {control, setValue} = useFormContext<QuickEntryValues>();
  return (
    <>
      <CigarField
        onSelect={selection => setValue('vitola', selection.vitola)}
      />
      <PlaceField />
      <Controller
        control={control}
        name="rating"
        render={({field, fieldState}) => (
          <FormField error={fieldState.error?.message} focusRef={field.ref}>
            <RatingInput rating={field.value} onChange={field.onChange} />
          </FormField>
        )}
      />
      <TextField
        control={control}
        name="line"
        label={t('line')}
        placeholder={t('linePlaceholder')}
        counterLimit={TASTING_LINE_MAX_LENGTH}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </>
  );
}
