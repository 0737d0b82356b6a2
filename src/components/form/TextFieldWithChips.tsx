import type {ReactNode} from 'react';
import {useFormContext, useWatch, type FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {Chip, ChipRow} from '../Chip';
import {TextField, type TextFieldProps} from './TextField';

interface TextFieldWithChipsProps extends Omit<
  TextFieldProps<FieldValues, FieldValues>,
  'control'
> {
  suggestions: string[];
}

/** A text field of the enclosing FormProvider, with one chip per suggested value. */
export function TextFieldWithChips({
  suggestions,
  ...fieldProps
}: TextFieldWithChipsProps): ReactNode {
  const {name} = fieldProps;
  const {control, setValue} = useFormContext();
  const currentValue = useWatch({control, name});
  return (
    <View className="gap-1">
      <TextField control={control} enterKeyHint="done" {...fieldProps} />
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
