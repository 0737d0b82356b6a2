import {expect} from '@playwright/test';
import {createTestMember} from '../dev/testing/testMembers';
import {
  acceptLockOffer,
  confirmSignOut,
  simulateBackgroundPeriod,
  openLockOffer,
  setPromptResult,
} from './support/accountActions';
import {findField, findText, openTab, pressButton} from './support/appActions';
import {test} from './support/test';

test.beforeEach(async ({page}) => {
  await openLockOffer(page, await createTestMember());
  await acceptLockOffer(page);
});

async function typeFirstThird(page) {
  await openTab(page, 'Diary');
  await pressButton(page, 'Full tasting');
  await findField(page, 'First third').fill('Cedar and cream');
}

async function cancelUnlockAfterTwentyMinutes(page) {
  await setPromptResult(page, 'cancelled');
  await simulateBackgroundPeriod(page, 20);
}

async function unlockApp(page) {
  await findText(page, 'Anilla is locked').waitFor();
  await setPromptResult(page, 'success');
  await pressButton(page, 'Unlock with Face ID');
}

test('a form keeps its text beneath the lock', async ({page}) => {
  await typeFirstThird(page);

  await cancelUnlockAfterTwentyMinutes(page);
  await unlockApp(page);

  await expect(findField(page, 'First third')).toHaveValue('Cedar and cream');
});

test('a form keeps its text when the locked app is terminated', async ({
  page,
}) => {
  await typeFirstThird(page);
  await cancelUnlockAfterTwentyMinutes(page);
  await findText(page, 'Anilla is locked').waitFor();

  await page.reload();
  await unlockApp(page);

  await openTab(page, 'Diary');
  await pressButton(page, /^Tasting in progress/);
  await expect(findField(page, 'First third')).toHaveValue('Cedar and cream');
});

test('Face ID signs in without typing', async ({page}) => {
  await pressButton(page, 'Your account');
  await confirmSignOut(page);

  await pressButton(page, 'Sign in with Face ID');

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});
