import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <View className="pr-1">
          <IconButton
            variant="plain"
            icon={isVisible ? 'eyeSlash' : 'eye'}
            label={t(isVisible ? 'password.hide' : 'password.show')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
