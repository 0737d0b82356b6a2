import {useEffect, useMemo, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {MainBundlePath} from 'react-native-fs';
import MapView, {Marker, UrlTile} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {MapPin} from '../../components/map/MapPin';
import {
  CAMERA_ANIMATION_MS,
  TILE_MAX_ZOOM,
  TILE_SIZE_PX,
} from '../../constants/map';
import {toMapCamera, toMapRegion} from '../../domain/lounges/mapRegion';
import type {MapViewProps} from '../MapView';

const TILE_URL_TEMPLATE = `file://${encodeURI(MainBundlePath)}/tiles/{z}/{x}/{y}.png`;
// MapKit limits zoom by the camera's distance in metres. The minimum is near CAMERA_MAX_ZOOM in Europe.
// The library passes an omitted maximum as 0, so it is set beyond the whole map.
const CAMERA_ZOOM_RANGE = {
  minCenterCoordinateDistance: 1_500_000,
  maxCenterCoordinateDistance: 200_000_000,
};

export function NativeMapView({
  size,
  targetCamera,
  markers,
  onCameraChange,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const region = useMemo(
    () => toMapRegion(targetCamera, size),
    [targetCamera, size],
  );

  useEffect(() => {
    mapRef.current?.animateToRegion(region, durationMs);
  }, [region, durationMs]);

  return (
    <MapView
      ref={mapRef}
      style={size}
      initialRegion={region}
      cameraZoomRange={CAMERA_ZOOM_RANGE}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={visibleRegion =>
        onCameraChange(toMapCamera(visibleRegion, size))
      }>
      {/* MapKit can request levels above TILE_MAX_ZOOM. UrlTile upscales for those; LocalTile draws nothing. */}
      <UrlTile
        urlTemplate={TILE_URL_TEMPLATE}
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={TILE_MAX_ZOOM}
        shouldReplaceMapContent
      />
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={{
            latitude: marker.coordinate.lat,
            longitude: marker.coordinate.lng,
          }}
          onPress={marker.onPress}>
          <View
            accessible
            role="button"
            aria-label={marker.accessibilityLabel}
            aria-selected={marker.isSelected}
            onAccessibilityTap={marker.onPress}>
            <MapPin marker={marker} />
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
