import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {AppText} from '../components/AppText';
import {
  ANIMATION_DURATION_MS,
  FLOATING_SHADOW,
  TAB_BAR_HEIGHT,
} from '../constants/theme';
import {useBottomMargin} from '../hooks/app/useBottomMargin';

const SELECTED_TAB_GROWTH = 5;
const NARROW_SCREEN_WIDTH = 360;

interface TabButtonProps {
  label: string;
  icon: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({
  label,
  icon,
  isSelected,
  onPress,
}: TabButtonProps): ReactNode {
  // On a narrow screen the selected tab needs all the free width for its label.
  const unselectedGrowth =
    useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 0 : 0.5;
  const animatedStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(isSelected ? SELECTED_TAB_GROWTH : unselectedGrowth, {
      duration: ANIMATION_DURATION_MS,
    }),
  }));
  return (
    <Animated.View style={[{flexBasis: 44}, animatedStyle]}>
      <Pressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={onPress}
        className={`h-12 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surface'}`}>
        {icon}
        {isSelected && (
          <AppText
            variant="label"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1}>
            {label}
          </AppText>
        )}
      </Pressable>
    </Animated.View>
  );
}

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactNode {
  const bottom = useBottomMargin();
  const sideMargin = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 4 : 18;

  function selectTab({key, name}: {key: string; name: string}): void {
    // On this event, the list of an already selected tab scrolls to the top.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="absolute flex-row items-center rounded-full border border-surface-muted bg-surface px-[7px]"
      style={{
        bottom,
        left: sideMargin,
        right: sideMargin,
        height: TAB_BAR_HEIGHT,
        boxShadow: FLOATING_SHADOW,
      }}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        return (
          <TabButton
            key={route.key}
            label={options?.title ?? route.name}
            icon={options?.tabBarIcon?.({
              focused: isSelected,
              color: '',
              size: 22,
            })}
            isSelected={isSelected}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </View>
  );
}
