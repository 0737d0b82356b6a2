import {SEED_LOGINS} from '../../dev/seed/logins';
import {
  findField,
  findText,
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
  await submitCredentials(page, SEED_LOGINS.suspended.username);
  await findText(page, /Account suspended/).waitFor();
  await captureScreen(page, 'sign-in-suspended');
  await submitCredentials(page, SEED_LOGINS.newMember.username);
  await findText(page, 'For adults only').waitFor();
  await captureScreen(page, 'sign-in-age');
});
