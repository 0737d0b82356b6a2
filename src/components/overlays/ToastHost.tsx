import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {FLOATING_SHADOW} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

function renderToast({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) {
    return null;
  }
  // The side margins leave the header's back and menu buttons uncovered.
  return (
    <View
      role="status"
      className="mx-[72px] min-h-touch flex-row items-center gap-2 rounded-card bg-primary px-4 py-2.5"
      style={{boxShadow: FLOATING_SHADOW}}>
      <Icon
        name={type === 'error' ? 'warning' : 'checkCircle'}
        size={18}
        color="onPrimary"
        isFilled
      />
      <AppText variant="captionMedium" color="onPrimary" className="shrink">
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {success: renderToast, error: renderToast};

export function ToastHost(): ReactNode {
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 10} />
  );
}
