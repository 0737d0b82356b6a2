import {TILE_SIZE_PT} from '../../constants/map';
import type {MapCamera} from './mapCamera';
import {
  calculateWorldSize,
  projectCoordinate,
  toCoordinate,
  type Size,
} from './projection';

/** MapKit's form of a camera: its centre and the degrees that the viewport spans. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function toMapRegion(camera: MapCamera, viewport: Size): MapRegion {
  const worldSize = calculateWorldSize(camera.zoom);
  const halfHeight = viewport.height / worldSize / 2;
  const center = toCoordinate(camera);
  const north = toCoordinate({x: camera.x, y: camera.y - halfHeight});
  const south = toCoordinate({x: camera.x, y: camera.y + halfHeight});
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: north.lat - south.lat,
    longitudeDelta: Math.min(viewport.width / worldSize, 1) * 360,
  };
}

export function toMapCamera(region: MapRegion, viewport: Size): MapCamera {
  const worldSize = (viewport.width * 360) / region.longitudeDelta;
  return {
    ...projectCoordinate({lat: region.latitude, lng: region.longitude}),
    zoom: Math.log2(worldSize / TILE_SIZE_PT),
  };
}
