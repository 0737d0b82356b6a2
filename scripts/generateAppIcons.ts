// Draws the app icons and launch images of both platforms from the logo's geometry.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {PNG, type ColorType} from 'pngjs';
import {BAND_LOGO} from '../src/constants/brandArtwork';
import {HERO_GRADIENT, THEME_COLORS} from '../src/constants/theme';

const IOS_ASSET_DIRECTORY = 'ios/Anilla/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const PNG_COLOR_TYPES = {opaque: 2, transparent: 6} as const;

const BACKGROUNDS = {
  none: '',
  square: `<rect width="100%" height="100%" fill="${HERO_GRADIENT.end}"/>`,
  circle: `<circle cx="50%" cy="50%" r="48%" fill="${HERO_GRADIENT.end}"/>`,
};

interface IconOptions {
  sizePx: number;
  /** The logo's width as a fraction of the image's. */
  logoRatio: number;
  background: keyof typeof BACKGROUNDS;
}

function buildIconSvg({sizePx, logoRatio, background}: IconOptions): string {
  const color = THEME_COLORS.dark.primary;
  const viewBoxSize = BAND_LOGO.width / logoRatio;
  const offset = `${(viewBoxSize - BAND_LOGO.width) / 2} ${(viewBoxSize - BAND_LOGO.height) / 2}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">
    ${BACKGROUNDS[background]}
    <g transform="translate(${offset})" fill="none" stroke="${color}" stroke-linejoin="round">
      <path d="${BAND_LOGO.outlinePath}" stroke-width="2.6"/>
      <path d="${BAND_LOGO.detailPath}" stroke-width="1.2"/>
      <path d="${BAND_LOGO.letterPath}" fill="${color}" stroke-width="0.4"/>
    </g>
  </svg>`;
}

/** The logo's lines vanish at the status bar's size, so this is its medallion with the letter cut out. */
function buildNotificationSvg(sizePx: number): string {
  const {width, height, medallionPath, letterPath} = BAND_LOGO;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${(width - height) / 2} 0 ${height} ${height}">
    <path d="${medallionPath}${letterPath}" fill="${THEME_COLORS.dark.primary}" fill-rule="evenodd"/>
  </svg>`;
}

function writePng(outputPath: string, svg: string, colorType: ColorType): void {
  const image = PNG.sync.read(new Resvg(svg).render().asPng());
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, PNG.sync.write(image, {colorType}));
}

function writeIcon(outputPath: string, options: IconOptions): void {
  // The App Store refuses an icon that has an alpha channel.
  const colorType =
    options.background === 'square'
      ? PNG_COLOR_TYPES.opaque
      : PNG_COLOR_TYPES.transparent;
  writePng(outputPath, buildIconSvg(options), colorType);
}

writeIcon(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, {
  sizePx: 1024,
  logoRatio: 0.84,
  background: 'square',
});
for (const scale of [2, 3]) {
  writeIcon(
    `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    {sizePx: 140 * scale, logoRatio: 0.96, background: 'none'},
  );
}

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const outputDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  writeIcon(`${outputDirectory}/ic_launcher.png`, {
    sizePx: 48 * scale,
    logoRatio: 0.82,
    background: 'circle',
  });
  writePng(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/ic_notification.png`,
    buildNotificationSvg(24 * scale),
    PNG_COLOR_TYPES.transparent,
  );
  // An adaptive icon's safe zone is the central 66 dp of 108.
  writeIcon(`${outputDirectory}/ic_launcher_foreground.png`, {
    sizePx: 108 * scale,
    logoRatio: 0.57,
    background: 'none',
  });
  writeIcon(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_logo.png`,
    {sizePx: 288 * scale, logoRatio: 0.47, background: 'none'},
  );
}
