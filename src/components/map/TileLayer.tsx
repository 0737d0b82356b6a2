import type {ReactNode} from 'react';
import {Image} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {TILE_SIZE_PT} from '../../constants/map';
import {toViewportPoint, type MapCamera} from '../../domain/lounges/mapCamera';
import {
  buildTilePath,
  listTiles,
  type TileRange,
} from '../../domain/lounges/mapTiles';
import {calculateWorldSize, type Size} from '../../domain/lounges/projection';

// At a fractional scale, tiles that only touch would show a seam.
const TILE_OVERLAP_PT = 1;

interface TileLayerProps {
  zoom: number;
  visibleRange: TileRange;
  camera: SharedValue<MapCamera>;
  viewport: Size;
  assetBaseUri: string;
}

/** One zoom level. The layer spans the whole map and holds only the tiles that cover `visibleRange`. */
export function TileLayer({
  zoom,
  visibleRange,
  camera,
  viewport,
  assetBaseUri,
}: TileLayerProps): ReactNode {
  const layerSize = calculateWorldSize(zoom);
  const animatedStyle = useAnimatedStyle(() => {
    const center = toViewportPoint({x: 0.5, y: 0.5}, camera.get(), viewport);
    return {
      transform: [
        {translateX: center.x - layerSize / 2},
        {translateY: center.y - layerSize / 2},
        {scale: 2 ** (camera.get().zoom - zoom)},
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        {position: 'absolute', width: layerSize, height: layerSize},
        animatedStyle,
      ]}>
      {listTiles(visibleRange, zoom).map(tile => (
        <Image
          key={buildTilePath(tile)}
          source={{uri: assetBaseUri + buildTilePath(tile)}}
          fadeDuration={0}
          style={{
            position: 'absolute',
            left: tile.x * TILE_SIZE_PT,
            top: tile.y * TILE_SIZE_PT,
            width: TILE_SIZE_PT + TILE_OVERLAP_PT,
            height: TILE_SIZE_PT + TILE_OVERLAP_PT,
          }}
        />
      ))}
    </Animated.View>
  );
}
