import {expect, type Page} from '@playwright/test';
import {
  findField,
  pressButton,
  pressSheetButton,
  submitCredentials,
} from './appActions';

/** Opens the app on a new phone with Face ID, and signs in as far as the offer of the lock. */
export async function openLockOffer(
  page: Page,
  {username}: {username: string},
) {
  await page.goto('/');
  await page.evaluate(() => window.fakeGateways.biometrics.enrolBiometrics());
  await submitCredentials(page, username);
  await pressButton(page, 'I am of legal smoking age');
}

export async function acceptLockOffer(page: Page) {
  await pressButton(page, 'Use Face ID');
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
}

export function setPromptResult(page: Page, promptResult: string) {
  return page.evaluate(
    result => window.fakeGateways.biometrics.setPromptResult(result),
    promptResult,
  );
}

/** react-native-web derives AppState from the document's visibility. */
export function setVisibility(
  page: Page,
  visibilityState: 'hidden' | 'visible',
) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function simulateBackgroundPeriod(page: Page, minutes: number) {
  await setVisibility(page, 'hidden');
  await page.evaluate(offsetMs => {
    const readClock = Date.now;
    Date.now = () => readClock() + offsetMs;
  }, minutes * 60_000);
  await setVisibility(page, 'visible');
}

export async function confirmSignOut(page: Page) {
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await findField(page, 'Username').waitFor();
}
