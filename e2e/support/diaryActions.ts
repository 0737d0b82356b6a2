import type {Page} from '@playwright/test';
import type {Tasting} from '../../src/models/tasting';
import {findText, openTab, pressButton, signIn} from './appActions';
import {captureScreen} from './captureScreen';
import {createMemberWithRecords} from './humidorActions';

export const LONG_CIGAR_NAME =
  'San Cristóbal de La Habana Edición Conmemorativa del Quinto Centenario Gran Reserva Cosecha 2014 Humidor Número 1519 XXL';
export const LONG_LINE =
  'Warm honey and cedar at the window while the rain came down on the square, and nobody at the table said a word until it had burned to a nub.';

/** Signs in as a new member who has `tastings`, and opens the diary. */
export async function openTestDiary(page: Page, tastings: Tasting[] = []) {
  const member = await createMemberWithRecords({tastings});
  await signIn(page, member);
  await openTab(page, 'Diary');
  return member;
}

export async function setScore(page: Page, name: string, score: number) {
  const slider = page.getByRole('slider', {name});
  const {width, height} = await slider.boundingBox();
  await slider.click({
    position: {x: (width * (score - 0.5)) / 10, y: height / 2},
  });
}

/** Presses "Share" on the card's preview and returns the PNG that the share sheet received. */
export async function shareCardImage(page: Page) {
  await page.evaluate(() => window.fakeGateways.share.removeTemporaryFiles());
  await pressButton(page, 'Share');
  const base64 = await page.waitForFunction(
    () => window.fakeGateways.share.sharedFiles[0]?.base64,
  );
  return Buffer.from(await base64.jsonValue(), 'base64');
}

export async function scrollToText(page: Page, text: string) {
  await findText(page, text).evaluate(element => element.scrollIntoView());
}

/** Captures the screen with `text` scrolled to the top, although each variant moves it. */
export async function captureScrolledScreen(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  const timerId = await findText(page, text).evaluate(element => {
    element.style.scrollMarginTop = '32px';
    return setInterval(() => element.scrollIntoView());
  });
  await captureScreen(page, name);
  await page.evaluate(id => clearInterval(id), timerId);
}
