import SystemPicker from '@react-native-community/datetimepicker';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/overlays/Sheet';
import {useTheme} from '../../hooks/app/useTheme';
import type {DateTimePickerProps} from '../DateTimePicker';

/** Android shows its own dialog while the picker is mounted. */
function AndroidPicker({
  isOpen,
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  if (!isOpen) {
    return null;
  }
  return (
    <SystemPicker
      mode={mode}
      value={value}
      is24Hour
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onClose();
        onChange(date);
      }}
    />
  );
}

function IosPicker({
  isOpen,
  label,
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const {t} = useTranslation();
  const {scheme, colors} = useTheme();
  return (
    <Sheet isOpen={isOpen} title={label} onClose={onClose}>
      <View className="items-center">
        <SystemPicker
          mode={mode}
          value={value}
          display="spinner"
          locale="en-GB"
          themeVariant={scheme}
          textColor={colors.textPrimary}
          onValueChange={(_event, date) => onChange(date)}
        />
      </View>
      <Button label={t('actions.done')} onPress={onClose} />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}
