import {existsSync, readFileSync} from 'node:fs';
import {range} from 'es-toolkit/math';
import {PNG} from 'pngjs';
import {
  buildTilePath,
  calculateTileIndex,
  calculateVisibleTileRange,
  listTiles,
} from './mapTiles';
import {projectCoordinate} from './projection';

const ASSET_DIRECTORY = `${__dirname}/../../assets/bundled`;
const VIEWPORT = {width: 390, height: 560};

function findTilePixel(coordinate) {
  const {x, y} = projectCoordinate(coordinate);
  const worldSizePx = 512 * 2 ** 5;
  return {
    path: buildTilePath({
      zoom: 5,
      x: calculateTileIndex(x, 5),
      y: calculateTileIndex(y, 5),
    }),
    x: Math.floor(x * worldSizePx) % 512,
    y: Math.floor(y * worldSizePx) % 512,
  };
}

describe('the tile of a coordinate', () => {
  it.each([
    ['London', 51.5074, -0.1278, {path: 'tiles/5/15/10.png', x: 506, y: 328}],
    ['Havana', 23.1136, -82.3666, {path: 'tiles/5/8/13.png', x: 347, y: 454}],
    ['Sydney', -33.8688, 151.2093, {path: 'tiles/5/29/19.png', x: 225, y: 103}],
  ])('is the standard tile and pixel for %s', (_city, lat, lng, expected) => {
    expect(findTilePixel({lat, lng})).toEqual(expected);
  });

  it.each([
    ['land on Ibiza', 38.99, 1.42, 0x2b],
    ['sea between Ibiza and Majorca', 39.3, 2, 0x0a],
    ['land on Isla de la Juventud', 21.7, -82.82, 0x2b],
    ['sea in the Bass Strait', -39.9, 146, 0x0a],
  ])('shows %s', (_description, lat, lng, expectedGrey) => {
    const {path, x, y} = findTilePixel({lat, lng});

    const image = PNG.sync.read(readFileSync(`${ASSET_DIRECTORY}/${path}`));

    expect(image.data[(y * image.width + x) * 4]).toBe(expectedGrey);
  });
});

describe('the bundled tiles', () => {
  it('cover the whole map at every level', () => {
    const wholeMap = {zoom: 5, minX: 0, maxX: 31, minY: 0, maxY: 31};

    const existingTiles = range(6)
      .flatMap(zoom => listTiles(wholeMap, zoom))
      .filter(tile => existsSync(`${ASSET_DIRECTORY}/${buildTilePath(tile)}`));

    expect(existingTiles).toHaveLength(1365);
  });
});

describe('calculateVisibleTileRange', () => {
  it('covers the viewport with the next sharper level', () => {
    expect(
      calculateVisibleTileRange({x: 0.5, y: 0.5, zoom: 3.9}, VIEWPORT),
    ).toEqual({zoom: 4, minX: 6, maxX: 9, minY: 6, maxY: 9});
  });

  it('stays within the bundled tiles at the corner of the map and the closest zoom', () => {
    expect(calculateVisibleTileRange({x: 1, y: 0, zoom: 6}, VIEWPORT)).toEqual({
      zoom: 5,
      minX: 31,
      maxX: 31,
      minY: 0,
      maxY: 0,
    });
  });
});
