/** scripts/generateMapTiles.ts renders zoom levels 0..TILE_MAX_ZOOM. */
export const TILE_MAX_ZOOM = 5;
export const TILE_SIZE_PX = 512;
/** The size at which a tile is drawn when the camera is at the tile's zoom level. */
export const TILE_SIZE_PT = 256;

export const CAMERA_MIN_ZOOM = 0;
export const CAMERA_MAX_ZOOM = 6;
export const CAMERA_ANIMATION_MS = 400;

/** The map is dark in both colour schemes. The tiles are greyscale, so these must be greys. */
export const MAP_COLORS = {sea: '#0A0A0A', land: '#2B2B2B', border: '#505050'};

/** The side of a pin's touch target, whose centre is the pin's coordinate. */
export const MAP_PIN_SIZE = 44;
