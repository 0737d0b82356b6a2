import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/app/useAnnouncement';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ScrollToFieldContext} from './FormScreen';

interface FormFieldProps {
  label?: string;
  /** Shown opposite the label, such as a character count. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  /** react-hook-form's `field.ref`, for a control that cannot take focus. It scrolls an invalid field into view. */
  focusRef?: Ref<{focus: () => void}>;
  children: ReactNode;
}

/** The label and error message around any form control. */
export function FormField({
  label,
  accessory,
  hint,
  error,
  focusRef,
  children,
}: FormFieldProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useAnnouncement(error);

  useImperativeHandle(focusRef, () => ({
    focus: () => {
      if (viewRef.current) {
        scrollToField?.(viewRef.current);
      }
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} className="gap-1.5">
      {label ? (
        <View className="flex-row items-center gap-3">
          <AppText variant="label" className="flex-1">
            {label}
          </AppText>
          {accessory}
        </View>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" className="flex-row items-center gap-1.5">
          <Icon name="warning" size={16} isFilled />
          <AppText variant="label" className="flex-1">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}
