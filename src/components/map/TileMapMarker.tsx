import type {ReactNode} from 'react';
import {Pressable} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {MAP_PIN_SIZE} from '../../constants/map';
import {toViewportPoint, type MapCamera} from '../../domain/lounges/mapCamera';
import {projectCoordinate, type Size} from '../../domain/lounges/projection';
import type {MapMarker} from '../../gateways/MapView';
import {MapPin} from './MapPin';

const PIN_OFFSET = -MAP_PIN_SIZE / 2;

interface TileMapMarkerProps {
  marker: MapMarker;
  camera: SharedValue<MapCamera>;
  viewport: Size;
}

export function TileMapMarker({
  marker,
  camera,
  viewport,
}: TileMapMarkerProps): ReactNode {
  const point = projectCoordinate(marker.coordinate);
  const animatedStyle = useAnimatedStyle(() => {
    const {x, y} = toViewportPoint(point, camera.get(), viewport);
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  return (
    <Animated.View
      style={[
        {position: 'absolute', left: PIN_OFFSET, top: PIN_OFFSET},
        animatedStyle,
      ]}>
      <Pressable
        role="button"
        aria-label={marker.accessibilityLabel}
        aria-selected={marker.isSelected}
        onPress={marker.onPress}
        className="active:opacity-70">
        <MapPin marker={marker} />
      </Pressable>
    </Animated.View>
  );
}
