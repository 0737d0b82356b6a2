import {useMemo, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {TextField} from '../../../components/form/TextField';
import {listRecentValues} from '../../../domain/diary/recentValues';
import {useTastings} from '../../../hooks/diary/useTastings';
import type {TastingFormValues} from '../../../models/tastingDraft';

const RECENT_VALUE_COUNT = 5;

/** A text field of the enclosing FormProvider, with the diary's latest values as chips. */
export function RecentValueField({name}: {name: 'place' | 'drink'}): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'form'});
  const {control, setValue} = useFormContext<TastingFormValues>();
  const selectedValue = useWatch({control, name});
  const tastings = useTastings();
  const recentValues = useMemo(
    () => listRecentValues(tastings, name, RECENT_VALUE_COUNT),
    [tastings, name],
  );

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name={name}
        label={t(name)}
        placeholder={t(`${name}Placeholder`)}
        autoCapitalize={name === 'place' ? 'words' : 'sentences'}
        enterKeyHint="done"
      />
      {recentValues.length > 0 && (
        <ChipRow>
          {recentValues.map(value => (
            <Chip
              key={value}
              label={value}
              isSelected={value === selectedValue}
              onPress={() =>
                setValue(name, value, {shouldDirty: true, shouldValidate: true})
              }
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
