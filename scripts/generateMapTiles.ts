// Renders the bundled map tiles from Natural Earth's 1:50m countries, which are in the public domain.
import {mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {geoMercator, geoPath} from 'd3-geo';
import {PNG} from 'pngjs';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import {MAP_COLORS, TILE_MAX_ZOOM, TILE_SIZE_PX} from '../src/constants/map';
import {buildTilePath} from '../src/domain/lounges/mapTiles';

const ASSET_DIRECTORY = 'src/assets/bundled';
const MAX_TOTAL_BYTES = 5_000_000;
// Without Antarctica, the map's lower edge is sea and matches the view's background.
const ANTARCTICA_ID = '010';
const PNG_GREYSCALE = 0;
const RGBA_CHANNEL_COUNT = 4;

const topology: Topology<{countries: GeometryCollection}> = JSON.parse(
  readFileSync(require.resolve('world-atlas/countries-50m.json'), 'utf8'),
);
const countries = feature(topology, topology.objects.countries).features.filter(
  country => country.id !== ANTARCTICA_ID,
);

/** Returns the RGBA pixels of every tile in row `y`, as one image. */
function renderTileRow(zoom: number, y: number): Buffer {
  const worldSize = TILE_SIZE_PX * 2 ** zoom;
  // The margin keeps the outline of a clipped edge out of the image.
  const margin = 4;
  const projection = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2 - y * TILE_SIZE_PX])
    .clipExtent([
      [-margin, -margin],
      [worldSize + margin, TILE_SIZE_PX + margin],
    ]);
  const outline = geoPath(projection)({
    type: 'FeatureCollection',
    features: countries,
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${worldSize}" height="${TILE_SIZE_PX}">
    <path d="${outline ?? ''}" fill="${MAP_COLORS.land}" stroke="${MAP_COLORS.border}" stroke-width="${0.8 + zoom * 0.2}" stroke-linejoin="round"/>
  </svg>`;
  return new Resvg(svg, {
    background: MAP_COLORS.sea,
    font: {loadSystemFonts: false},
  }).render().pixels;
}

function encodeTile(rowPixels: Buffer, x: number): Buffer {
  const rowWidth = rowPixels.length / RGBA_CHANNEL_COUNT / TILE_SIZE_PX;
  const tile = new PNG({width: TILE_SIZE_PX, height: TILE_SIZE_PX});
  tile.data = Buffer.alloc(TILE_SIZE_PX * TILE_SIZE_PX);
  for (let line = 0; line < TILE_SIZE_PX; line += 1) {
    for (let column = 0; column < TILE_SIZE_PX; column += 1) {
      const pixelIndex = line * rowWidth + x * TILE_SIZE_PX + column;
      tile.data[line * TILE_SIZE_PX + column] = rowPixels.readUInt8(
        pixelIndex * RGBA_CHANNEL_COUNT,
      );
    }
  }
  return PNG.sync.write(tile, {
    inputColorType: PNG_GREYSCALE,
    colorType: PNG_GREYSCALE,
    // Flat colours compress best unfiltered.
    filterType: 0,
  });
}

rmSync(path.join(ASSET_DIRECTORY, 'tiles'), {recursive: true, force: true});
let totalBytes = 0;
for (let zoom = 0; zoom <= TILE_MAX_ZOOM; zoom += 1) {
  for (let y = 0; y < 2 ** zoom; y += 1) {
    const rowPixels = renderTileRow(zoom, y);
    for (let x = 0; x < 2 ** zoom; x += 1) {
      const outputPath = path.join(
        ASSET_DIRECTORY,
        buildTilePath({zoom, x, y}),
      );
      const image = encodeTile(rowPixels, x);
      mkdirSync(path.dirname(outputPath), {recursive: true});
      writeFileSync(outputPath, image);
      totalBytes += image.length;
    }
  }
}
if (totalBytes > MAX_TOTAL_BYTES) {
  throw new Error(
    `totalBytes must be at most ${MAX_TOTAL_BYTES}, got ${totalBytes}`,
  );
}
console.log(`Wrote ${totalBytes} bytes to ${ASSET_DIRECTORY}/tiles`);
