import {range} from 'es-toolkit/math/range';
import {TILE_MAX_ZOOM} from '../../constants/map';
import type {MapCamera} from './mapCamera';
import {calculateWorldSize, clampNumber, type Size} from './projection';

// Tiles this close to the viewport load before a pan reveals them.
const PRELOAD_MARGIN_PT = 64;

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** The bounds are inclusive tile indexes. */
export interface TileRange {
  zoom: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Returns the tile's path, relative to the bundled assets. */
export function buildTilePath({zoom, x, y}: Tile): string {
  return `tiles/${zoom}/${x}/${y}.png`;
}

/** `position` is a projected x or y. */
export function calculateTileIndex(position: number, zoom: number): number {
  'worklet';
  return clampNumber(Math.floor(position * 2 ** zoom), 0, 2 ** zoom - 1);
}

export function calculateVisibleTileRange(
  camera: MapCamera,
  viewport: Size,
): TileRange {
  'worklet';
  const zoom = clampNumber(Math.ceil(camera.zoom), 0, TILE_MAX_ZOOM);
  const worldSize = calculateWorldSize(camera.zoom);
  const halfWidth = (viewport.width / 2 + PRELOAD_MARGIN_PT) / worldSize;
  const halfHeight = (viewport.height / 2 + PRELOAD_MARGIN_PT) / worldSize;
  return {
    zoom,
    minX: calculateTileIndex(camera.x - halfWidth, zoom),
    maxX: calculateTileIndex(camera.x + halfWidth, zoom),
    minY: calculateTileIndex(camera.y - halfHeight, zoom),
    maxY: calculateTileIndex(camera.y + halfHeight, zoom),
  };
}

/** Returns the tiles of level `zoom` that cover `tileRange`. `zoom` must be at most `tileRange.zoom`. */
export function listTiles(tileRange: TileRange, zoom: number): Tile[] {
  const divisor = 2 ** (tileRange.zoom - zoom);
  function listIndexes(min: number, max: number): number[] {
    return range(Math.floor(min / divisor), Math.floor(max / divisor) + 1);
  }
  return listIndexes(tileRange.minX, tileRange.maxX).flatMap(x =>
    listIndexes(tileRange.minY, tileRange.maxY).map(y => ({zoom, x, y})),
  );
}
