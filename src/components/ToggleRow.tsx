import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '../constants/theme';
import type {IconName} from './icons';
import {ListRow} from './ListRow';

const THUMB_TRAVEL = 20;

/** Shows its state by fill and position, because the theme has no hue. */
function SwitchIndicator({isOn}: {isOn: boolean}): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View
      className={`h-8 w-control flex-row items-center rounded-full border px-[3px] ${isOn ? 'border-primary bg-primary' : 'border-border bg-surface-muted'}`}>
      <Animated.View style={thumbStyle}>
        <View
          className={`h-6 w-6 rounded-full border ${isOn ? 'border-on-primary bg-on-primary' : 'border-primary bg-surface'}`}
        />
      </Animated.View>
    </View>
  );
}

interface ToggleRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a RowGroup that is one switch. */
export function ToggleRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="active:opacity-60">
      <ListRow
        {...rowProps}
        accessory={
          <View className={isDisabled ? 'opacity-40' : 'opacity-100'}>
            <SwitchIndicator isOn={isOn} />
          </View>
        }
      />
    </Pressable>
  );
}
