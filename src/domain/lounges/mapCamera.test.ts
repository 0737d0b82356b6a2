import fc from 'fast-check';
import {
  fitCamera,
  toViewportPoint,
  translateCamera,
  zoomCamera,
} from './mapCamera';
import {projectCoordinate} from './projection';

const VIEWPORT = {width: 400, height: 560};
const PADDING = {top: 130, right: 90, bottom: 80, left: 50};
const CAMERA = {x: 0.5, y: 0.5, zoom: 2};

describe('fitCamera', () => {
  it('keeps any coordinates inside the padding', () => {
    const coordinateArbitrary = fc.record({
      lat: fc.integer({min: -90, max: 90}),
      lng: fc.integer({min: -180, max: 180}),
    });

    fc.assert(
      fc.property(
        fc.array(coordinateArbitrary, {minLength: 1}),
        coordinates => {
          const camera = fitCamera(coordinates, VIEWPORT, PADDING);

          const outsidePoints = coordinates
            .map(coordinate =>
              toViewportPoint(projectCoordinate(coordinate), camera, VIEWPORT),
            )
            .filter(({x, y}) => !(x > 49 && x < 311 && y > 129 && y < 481));

          expect(outsidePoints).toEqual([]);
        },
      ),
    );
  });

  it('zooms in until the coordinates span the padded viewport', () => {
    const camera = fitCamera(
      [
        {lat: 0, lng: 0},
        {lat: 0, lng: 45},
      ],
      {width: 396, height: 560},
      PADDING,
    );

    expect(camera.zoom).toBe(3);
  });

  it('shows a single coordinate at the sharpest tile level', () => {
    expect(fitCamera([{lat: 40, lng: -3}], VIEWPORT, PADDING).zoom).toBe(5);
  });
});

describe('translateCamera', () => {
  it('moves the content by the translation', () => {
    const camera = translateCamera(CAMERA, {x: 32, y: -64});

    expect(toViewportPoint(CAMERA, camera, VIEWPORT)).toEqual({x: 232, y: 216});
  });

  it('stops at the edge of the map', () => {
    expect(translateCamera(CAMERA, {x: 5000, y: -5000})).toEqual({
      x: 0,
      y: 1,
      zoom: 2,
    });
  });
});

describe('zoomCamera', () => {
  it.each([1, -1, 10])(
    'keeps the focal point in position for a zoomDelta of %d',
    zoomDelta => {
      const camera = zoomCamera(CAMERA, zoomDelta, {x: 128, y: -128});

      expect(toViewportPoint({x: 0.625, y: 0.375}, camera, VIEWPORT)).toEqual({
        x: 328,
        y: 152,
      });
    },
  );

  it.each([
    [10, 6],
    [-10, 0],
  ])('limits a zoomDelta of %d to zoom %d', (zoomDelta, expectedZoom) => {
    expect(zoomCamera(CAMERA, zoomDelta, {x: 0, y: 0}).zoom).toBe(expectedZoom);
  });
});
