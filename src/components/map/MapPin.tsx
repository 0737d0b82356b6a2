import type {ReactNode} from 'react';
import {View} from 'react-native';
import {MAP_PIN_SIZE} from '../../constants/map';
import type {MapMarker} from '../../gateways/MapView';
import {AppText} from '../AppText';

const LABEL_WIDTH = 96;
// Larger text would overlap the next pin. The list repeats it at full size.
const MAX_FONT_SCALE = 1.2;

/** The label overflows the pin's box, so that it cannot cover another pin's touch target. */
export function MapPin({marker}: {marker: MapMarker}): ReactNode {
  const {count, label, isSelected} = marker;
  return (
    <View
      className="items-center justify-center"
      style={{width: MAP_PIN_SIZE, height: MAP_PIN_SIZE}}>
      {isSelected && (
        <View className="absolute inset-0 rounded-full border-2 border-primary bg-background" />
      )}
      <View className="h-9 w-9 items-center justify-center rounded-full border-[3px] border-background bg-primary">
        <AppText
          variant="label"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {count}
        </AppText>
      </View>
      <View
        className="pointer-events-none absolute"
        style={{
          width: LABEL_WIDTH,
          left: (MAP_PIN_SIZE - LABEL_WIDTH) / 2,
          top: isSelected ? MAP_PIN_SIZE + 1 : MAP_PIN_SIZE - 3,
        }}>
        <AppText
          variant="badge"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-center">
          {label}
        </AppText>
      </View>
    </View>
  );
}
