import {
  CAMERA_MAX_ZOOM,
  CAMERA_MIN_ZOOM,
  TILE_MAX_ZOOM,
  TILE_SIZE_PT,
} from '../../constants/map';
import {
  calculateWorldSize,
  clampNumber,
  projectCoordinate,
  type Coordinate,
  type Point,
  type Size,
} from './projection';

/** `x` and `y` are the projected position at the centre of the viewport. */
export type MapCamera = {x: number; y: number; zoom: number};

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Returns the position of the projected `point` in the viewport, in points. */
export function toViewportPoint(
  point: Point,
  camera: MapCamera,
  viewport: Size,
): Point {
  'worklet';
  const worldSize = calculateWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + viewport.width / 2,
    y: (point.y - camera.y) * worldSize + viewport.height / 2,
  };
}

/** Moves the map's content by `translation` points. */
export function translateCamera(
  camera: MapCamera,
  translation: Point,
): MapCamera {
  'worklet';
  const worldSize = calculateWorldSize(camera.zoom);
  return {
    x: clampNumber(camera.x - translation.x / worldSize, 0, 1),
    y: clampNumber(camera.y - translation.y / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** The content at `focalOffset`, in points from the viewport's centre, stays in position. */
export function zoomCamera(
  camera: MapCamera,
  zoomDelta: number,
  focalOffset: Point,
): MapCamera {
  'worklet';
  const zoom = clampNumber(
    camera.zoom + zoomDelta,
    CAMERA_MIN_ZOOM,
    CAMERA_MAX_ZOOM,
  );
  const offsetRatio = 1 - 2 ** (zoom - camera.zoom);
  return translateCamera(
    {x: camera.x, y: camera.y, zoom},
    {x: focalOffset.x * offsetRatio, y: focalOffset.y * offsetRatio},
  );
}

function measureRange(values: number[]): {center: number; length: number} {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {center: (min + max) / 2, length: max - min};
}

/** Returns the closest camera that shows all `coordinates`, of which there must be at least one, inside `padding`. */
export function fitCamera(
  coordinates: Coordinate[],
  viewport: Size,
  {top, right, bottom, left}: MapPadding,
): MapCamera {
  const points = coordinates.map(projectCoordinate);
  const xRange = measureRange(points.map(point => point.x));
  const yRange = measureRange(points.map(point => point.y));
  const worldSize = Math.min(
    Math.max(viewport.width - left - right, 1) / xRange.length,
    Math.max(viewport.height - top - bottom, 1) / yRange.length,
  );
  const zoom = clampNumber(
    Math.log2(worldSize / TILE_SIZE_PT),
    CAMERA_MIN_ZOOM,
    TILE_MAX_ZOOM,
  );
  return translateCamera(
    {x: xRange.center, y: yRange.center, zoom},
    {x: (left - right) / 2, y: (top - bottom) / 2},
  );
}
