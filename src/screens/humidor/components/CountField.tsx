import {clamp} from 'es-toolkit/math/clamp';
import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';
import type {NumberRange} from '../../../constants/limits';

/** A whole number that can be typed or stepped by one. */
export function CountField<Values extends FieldValues, Output>({
  range,
  ...fieldProps
}: TextFieldProps<Values, Output> & {range: NumberRange}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'form'});
  const {control, name} = fieldProps;
  const {field} = useController({control, name});
  const count = Number.parseInt(field.value, 10) || 0;

  function adjustCount(step: number): void {
    field.onChange(String(clamp(count + step, range.min, range.max)));
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      selectTextOnFocus
      suffix={
        <View className="flex-row gap-1.5 pr-1">
          <IconButton
            variant="tonal"
            icon="minus"
            label={t('decrement')}
            isDisabled={count <= range.min}
            onPress={() => adjustCount(-1)}
          />
          <IconButton
            variant="tonal"
            icon="add"
            label={t('increment')}
            isDisabled={count >= range.max}
            onPress={() => adjustCount(1)}
          />
        </View>
      }
    />
  );
}
