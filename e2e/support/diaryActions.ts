import type {Page} from '@playwright/test';
import {writeServerRecords} from '../../dev/backend/serverData';
import {createTestMember} from '../../dev/testing/testMembers';
import type {Tasting} from '../../src/models/tasting';
import {openTab, pressButton, signIn} from './appActions';

/** Signs in as a new member who has `tastings`, and opens the diary. */
export async function openTestDiary(page: Page, tastings: Tasting[] = []) {
  const member = await createTestMember();
  await writeServerRecords(member.id, 'tastings', tastings);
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
