import {uniq} from 'es-toolkit/array/uniq';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MAP_COLORS} from '../../constants/map';
import {calculateVisibleTileRange} from '../../domain/lounges/mapTiles';
import type {MapViewProps} from '../../gateways/MapView';
import {TileLayer} from './TileLayer';
import {TileMapMarker} from './TileMapMarker';
import {useAnimatedCamera} from './useAnimatedCamera';

interface TileMapViewProps extends MapViewProps {
  /** The URI of the directory that contains `tiles/`, with a trailing slash. */
  assetBaseUri: string;
}

/** A pan-and-pinch map of the bundled tiles. During a gesture, React renders only when the set of tiles changes. */
export function TileMapView(props: TileMapViewProps): ReactNode {
  const {size, targetCamera, markers, assetBaseUri} = props;
  const {camera, gesture} = useAnimatedCamera(props);
  const [visibleRange, setVisibleRange] = useState(() =>
    calculateVisibleTileRange(targetCamera, size),
  );

  useAnimatedReaction(
    () => calculateVisibleTileRange(camera.get(), size),
    (range, previousRange) => {
      const lastRange = previousRange ?? visibleRange;
      if (JSON.stringify(range) !== JSON.stringify(lastRange)) {
        scheduleOnRN(setVisibleRange, range);
      }
    },
  );

  // The coarser level shows while the tiles of the current one load.
  const zoomLevels = uniq([
    Math.max(visibleRange.zoom - 1, 0),
    visibleRange.zoom,
  ]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[size, {overflow: 'hidden', backgroundColor: MAP_COLORS.sea}]}>
        {zoomLevels.map(zoom => (
          <TileLayer
            key={zoom}
            zoom={zoom}
            visibleRange={visibleRange}
            camera={camera}
            viewport={size}
            assetBaseUri={assetBaseUri}
          />
        ))}
        {markers.map(marker => (
          <TileMapMarker
            key={marker.id}
            marker={marker}
            camera={camera}
            viewport={size}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
