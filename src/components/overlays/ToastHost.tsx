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

// Keeps a toast below the header's title and buttons.
const HEADER_CLEARANCE = 80;

function ToastCard({type, text1}: ToastConfigParams<unknown>): ReactNode {
  const marginTop = useSafeAreaInsets().top + HEADER_CLEARANCE;
  return (
    <View
      role="status"
      className="pointer-events-none mx-5 min-h-control flex-row items-center gap-2 self-stretch rounded-card border border-border bg-primary px-4 py-2.5"
      style={{marginTop, boxShadow: FLOATING_SHADOW}}>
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

function renderToast(params: ToastConfigParams<unknown>): ReactNode {
  return params.isVisible && <ToastCard {...params} />;
}

const TOAST_CONFIG: ToastConfig = {success: renderToast, error: renderToast};

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={0} />;
}
