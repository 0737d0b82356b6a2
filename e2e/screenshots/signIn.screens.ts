import {test as testWithWarnings} from '@playwright/test';
import {SEED_LOGINS} from '../../dev/seed/logins';
import {
  blockResponses,
  findField,
  findText,
  goOffline,
  pressButton,
  submitCredentials,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/test';

test('sign-in screens', async ({page}) => {
  await page.goto('/');
  await findField(page, 'Username').waitFor();
  await captureScreen(page, 'sign-in');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-invalid');
  await submitCredentials(page, 'unknown.member');
  await findText(page, 'Incorrect details').waitFor();
  await captureScreen(page, 'sign-in-incorrect');
  await submitCredentials(page, SEED_LOGINS.suspended.username);
  await findText(page, /Account suspended/).waitFor();
  await captureScreen(page, 'sign-in-suspended');
  await submitCredentials(page, SEED_LOGINS.newMember.username);
  await findText(page, 'For adults only').waitFor();
  await captureScreen(page, 'sign-in-age');
});

test('sign-in without a response', async ({page}) => {
  await page.goto('/');
  await blockResponses(page);
  await submitCredentials(page, SEED_LOGINS.newMember.username);
  await captureScreen(page, 'sign-in-submitting');
  await goOffline(page);
  await findText(page, 'Connection needed').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

testWithWarnings('a launch that cannot write the keychain', async ({page}) => {
  // The preview's keychain is kept in localStorage.
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new Error('setItem failed');
    };
  });
  await page.goto('/');
  await findText(page, 'Could not open your records').waitFor();
  await captureScreen(page, 'launch-failed');
});
