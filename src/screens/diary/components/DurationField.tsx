import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {TextField} from '../../../components/form/TextField';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import {formatDate} from '../../../i18n/formatting';
import type {TastingFormValues} from '../../../models/tastingDraft';

// Outside this range, the time since `takenAt` is unlikely to be the length of the smoke.
const SUGGESTED_MINUTES_RANGE = {min: 10, max: 240};

export function DurationField(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {control, setValue} = useFormContext<TastingFormValues>();
  const [takenAt, durationText] = useWatch({
    control,
    name: ['takenAt', 'durationMin'],
  });
  const elapsedMinutes = differenceInMinutes(useCurrentMinute(), takenAt, {
    roundingMethod: 'ceil',
  });
  const hasSuggestion =
    elapsedMinutes >= SUGGESTED_MINUTES_RANGE.min &&
    elapsedMinutes <= SUGGESTED_MINUTES_RANGE.max;

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="durationMin"
        label={t('duration')}
        placeholder={t('durationPlaceholder')}
        inputMode="numeric"
        enterKeyHint="done"
      />
      {hasSuggestion && (
        <ChipRow>
          <Chip
            label={t('elapsedDuration', {
              minutes: elapsedMinutes,
              time: formatDate(takenAt, 'time'),
            })}
            isSelected={durationText === String(elapsedMinutes)}
            onPress={() =>
              setValue('durationMin', String(elapsedMinutes), {
                shouldValidate: true,
              })
            }
          />
        </ChipRow>
      )}
    </View>
  );
}
