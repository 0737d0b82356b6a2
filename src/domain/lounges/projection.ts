// The 'worklet' functions also run on the UI thread, during map gestures.
import {TILE_SIZE_PT} from '../../constants/map';

// Web Mercator is square between these latitudes.
const MAX_LATITUDE = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** es-toolkit's `clamp` is not a worklet. */
export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the width and height of the whole map at `zoom`, in points. */
export function calculateWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE_PT * 2 ** zoom;
}

/** Returns the Web Mercator position, from (0, 0) in the north-west to (1, 1) in the south-east. */
export function projectCoordinate({lat, lng}: Coordinate): Point {
  const latitudeRadians =
    clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI),
  };
}

/** The inverse of `projectCoordinate`. */
export function toCoordinate({x, y}: Point): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}
