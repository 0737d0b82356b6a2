import type {Page} from '@playwright/test';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import type {Gathering} from '../../src/models/gathering';
import {openMenuRow, openTab, pressButton} from './appActions';

export async function openGathering(page: Page, {title}: {title: string}) {
  await openTab(page, 'The Table');
  await page.getByRole('radio', {name: 'Month'}).waitFor();
  await page.getByRole('button', {name: title}).click();
  await page.getByRole('heading', {name: title}).waitFor();
}

export function pressReply(page: Page, name: 'Going' | 'Not going') {
  return page.getByRole('radio', {name, exact: true}).click();
}

export async function selectScannedGathering(
  page: Page,
  {title}: {title: string},
) {
  await pressButton(page, /^Change gathering/);
  await page.getByRole('radio', {name: title}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

export async function openPassScanner(page: Page, gathering: Gathering) {
  await openMenuRow(page, 'Door Scan');
  await pressButton(page, 'Allow camera');
  await selectScannedGathering(page, gathering);
}

export function scanCode(page: Page, code: string) {
  return page.evaluate(
    text => window.fakeGateways.scanner.scanCode(text),
    code,
  );
}

/** Decodes the pixels that the Pass screen drew. Only dark modules on a light background decode. */
export async function decodeDisplayedPass(page: Page) {
  const {data, width, height} = PNG.sync.read(
    await page.getByRole('img', {name: 'Pass code'}).screenshot(),
  );
  const {
    data: code,
    version,
    location,
  } = jsQR(Uint8ClampedArray.from(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  const moduleCount = 17 + 4 * version;
  const moduleSize =
    (location.topRightCorner.x - location.topLeftCorner.x) / moduleCount;
  return {
    code,
    marginModuleCount: location.topLeftCorner.x / moduleSize,
    marginColor: [...data.subarray(4 * (width * 4 + 4)).subarray(0, 3)],
  };
}
