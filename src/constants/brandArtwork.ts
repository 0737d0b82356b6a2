// Geometry shared by the app's drawings and scripts/generateAppIcons.ts.

const MEDALLION_PATH = 'M36 32a24 30 0 1 0 48 0a24 30 0 1 0-48 0';

export const BAND_LOGO = {
  width: 120,
  height: 64,
  medallionPath: MEDALLION_PATH,
  outlinePath: `${MEDALLION_PATH}M38.5 18.5Q20 24 2 24V40Q20 40 38.5 45.5M81.5 18.5Q100 24 118 24V40Q100 40 81.5 45.5`,
  detailPath: 'M41 32a19 25 0 1 0 38 0a19 25 0 1 0-38 0M9 32H30M90 32H111',
  // The "A" of DM Serif Display.
  letterPath:
    'M53.91 42.5H49.22V42.16L50.07 41.85Q50.75 41.58 51.13 41.19Q51.5 40.8 51.74 40.09L58.74 19.99H61.63L68.53 40.22Q68.81 40.97 69.15 41.36Q69.49 41.75 70.2 42.02L70.61 42.16V42.5H61.97V42.16L62.48 41.99Q63.2 41.72 63.35 41.23Q63.5 40.73 63.3 40.05L61.7 35.16H54.15L52.52 39.95Q52.28 40.7 52.37 41.14Q52.45 41.58 53.17 41.85L53.91 42.16ZM58.06 23.9L54.39 34.48H61.5Z',
};

export const GUILLOCHE = {
  majorRadius: 98,
  minorRadius: 44,
  anglesDegrees: Array.from({length: 36}, (_, index) => index * 5),
  strokeOpacity: 0.16,
};
