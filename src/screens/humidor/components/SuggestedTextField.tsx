import {useMemo, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {TextField} from '../../../components/form/TextField';
import {listUsedValues} from '../../../domain/humidor/boxNames';
import {useRecords} from '../../../hooks/records/useRecords';
import type {BoxFormInput} from '../boxForm';

const SUGGESTION_COUNT = 8;

/** A field of the box form that offers the values of the member's other boxes. */
export function SuggestedTextField({
  name,
}: {
  name: 'line' | 'location';
}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'form'});
  const {control, setValue} = useFormContext<BoxFormInput>();
  const currentValue = useWatch({control, name});
  const boxes = useRecords('boxes');
  const suggestions = useMemo(
    () => listUsedValues(boxes, name).slice(0, SUGGESTION_COUNT),
    [boxes, name],
  );

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name={name}
        label={t(name)}
        placeholder={t(`${name}Placeholder`)}
        autoCorrect={false}
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(value => (
            <Chip
              key={value}
              label={value}
              isSelected={value === currentValue}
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
