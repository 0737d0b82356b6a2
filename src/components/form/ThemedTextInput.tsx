import type {ReactNode, Ref} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {TEXT_STYLES} from '../../constants/theme';
import {useTheme} from '../../hooks/app/useTheme';

export function ThemedTextInput({
  style,
  ...inputProps
}: TextInputProps & {ref?: Ref<TextInput>}): ReactNode {
  const {scheme, colors} = useTheme();
  const {fontFamily, fontSize} = TEXT_STYLES.body;
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      // Android draws the selection opaquely behind the text; iOS also uses the colour for the caret.
      selectionColor={
        Platform.OS === 'android' ? colors.border : colors.primary
      }
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      {...inputProps}
      // No lineHeight: it misaligns a single-line input on iOS.
      style={[
        {
          fontFamily,
          fontSize,
          color: colors.textPrimary,
          includeFontPadding: false,
        },
        style,
      ]}
    />
  );
}
