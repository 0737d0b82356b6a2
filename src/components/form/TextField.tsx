import {useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type TextInputProps} from 'react-native';
import {normalizeTypedText} from '../../forms/textFields';
import {countCodePoints} from '../../models/fields';
import {AppText} from '../AppText';
import {FormField} from './FormField';
import {ThemedTextInput} from './ThemedTextInput';

export interface TextFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<TextInputProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shows a character count. Longer text can be typed; the form's schema refuses it. */
  counterLimit?: number;
  /** Shown inside the field, after the text. */
  suffix?: ReactNode;
}

function CharacterCounter({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}): ReactNode {
  const {t} = useTranslation();
  const length = countCodePoints(normalizeTypedText(text));
  return (
    <AppText variant={length > maxLength ? 'label' : 'caption'}>
      {t('validation.counter', {length, maxLength})}
    </AppText>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  counterLimit,
  suffix,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const borderClass =
    isFocused || fieldState.invalid ? 'border-primary' : 'border-border';

  return (
    <FormField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      accessory={
        counterLimit ? (
          <CharacterCounter text={field.value} maxLength={counterLimit} />
        ) : null
      }>
      <View
        className={`flex-row items-center rounded-field border bg-surface ${borderClass}`}>
        <ThemedTextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            field.onBlur();
            onBlur?.(event);
          }}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-4 py-3 ${inputProps.multiline ? 'min-h-24' : 'min-h-[50px]'}`}
          {...inputProps}
        />
        {suffix}
      </View>
    </FormField>
  );
}
