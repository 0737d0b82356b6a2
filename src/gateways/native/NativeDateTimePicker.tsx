import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useContext, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/overlays/Sheet';
import {showErrorToast} from '../../hooks/app/toasts';
import {IsBeneathLockContext} from '../../hooks/app/useBackPress';
import {useTheme} from '../../hooks/app/useTheme';
import type {DateTimePickerProps} from '../DateTimePicker';

const MONDAY = 1;

/** Shows Android's dialog while it is mounted. */
function AndroidDialog(props: DateTimePickerProps): ReactNode {
  // The dialog opens once: opening it again on a re-render would reset the member's selection.
  const [initialProps] = useState(props);

  useEffect(() => {
    const {mode, value, onChange, onClose} = initialProps;
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onClose();
        onChange(date);
      },
      onError: error => {
        onClose();
        showErrorToast(error);
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [initialProps]);

  return null;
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
  const isBeneathLock = useContext(IsBeneathLockContext);
  if (Platform.OS === 'android') {
    // The dialog is a separate window, which the lock screen cannot cover.
    return props.isOpen && !isBeneathLock && <AndroidDialog {...props} />;
  }
  return <IosPicker {...props} />;
}
