import {mkdirSync, writeFileSync} from 'node:fs';
import {expect, type Page} from '@playwright/test';
import {PNG} from 'pngjs';
import {findHues, findInaccessibleControls} from './screenAudit';
import {setTextScale} from './textScale';

const OUTPUT_DIRECTORY = 'build/screenshots';
const GAP = 16;
const BACKDROP_GREY = 0x8c;
const MAX_CAPTURE_ATTEMPTS = 5;
const REGULAR_PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const VARIANTS = [
  {phone: REGULAR_PHONE, colorScheme: 'light'},
  {phone: REGULAR_PHONE, colorScheme: 'dark'},
  {phone: SMALL_PHONE, colorScheme: 'dark'},
  {phone: SMALL_PHONE, colorScheme: 'light'},
  {phone: REGULAR_PHONE, colorScheme: 'light', textScale: 2},
];

async function applyVariant(page: Page, {phone, colorScheme, textScale = 1}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: phone.insets,
  });
  await page.setViewportSize({width: phone.width, height: phone.height});
  await page.emulateMedia({colorScheme});
  // React renders the new size and scheme in the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await setTextScale(page, textScale);
}

/** Captures until two consecutive frames are equal. A skeleton never settles, hence the limit. */
async function captureSettledFrame(page: Page) {
  let frame = await page.screenshot();
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return PNG.sync.read(frame);
}

/**
 * Writes one image of the current screen in light and dark, at 390×844 and 320×568, and
 * at 200% text size. Fails the test for a hue, or a control that is unnamed or too small.
 */
export async function captureScreen(page: Page, name: string) {
  const width = VARIANTS.reduce(
    (total, {phone}) => total + phone.width + GAP,
    GAP,
  );
  const image = new PNG({width, height: REGULAR_PHONE.height + 2 * GAP});
  image.data.fill(
    Buffer.from([BACKDROP_GREY, BACKDROP_GREY, BACKDROP_GREY, 0xff]),
  );
  let x = GAP;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const frame = await captureSettledFrame(page);
    PNG.bitblt(frame, image, 0, 0, frame.width, frame.height, x, GAP);
    x += frame.width + GAP;
  }
  await applyVariant(page, VARIANTS[0]);
  expect
    .soft(await findInaccessibleControls(page), `controls of ${name}`)
    .toEqual([]);
  expect.soft(await findHues(page), `hues of ${name}`).toEqual([]);
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${name}.png`,
    PNG.sync.write(image, {filterType: 1, deflateLevel: 3}),
  );
}
