import {expect} from '@playwright/test';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  acceptLockOffer,
  simulateBackgroundPeriod,
  openLockOffer,
  setPromptResult,
  setVisibility,
} from '../support/accountActions';
import {
  findField,
  findText,
  goOffline,
  pressButton,
  pressSheetButton,
  saveQuickEntry,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {scrollToText} from '../support/diaryActions';
import {test} from '../support/test';

const LONG_NAME =
  'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo Montgomery-Featherstonehaugh de la Santísima Trinidad Ruiz';

test('account screens', async ({page}) => {
  await openLockOffer(page, await createTestMember());
  await pressButton(page, 'Not now');
  await pressButton(page, 'Your account');
  await captureScreen(page, 'account');
  await page.route(/exportMemberData$/, () => {});
  await pressButton(page, /^Export your records/);
  await scrollToText(page, 'Security');
  await captureScreen(page, 'account-exporting');
  await page.getByRole('switch', {name: 'Lock with Face ID'}).click();
  await captureScreen(page, 'account-lock-setup');
  await pressButton(page, 'Back');
  await pressButton(page, /No\. 14/);
  await captureScreen(page, 'account-seat');
});

test('About and password change', async ({page}) => {
  await signIn(page, await createTestMember());
  await pressButton(page, 'Your account');
  await pressButton(page, /^About Anilla/);
  await captureScreen(page, 'account-about');
  await scrollToText(page, 'Credits');
  await captureScreen(page, 'account-credits');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'account-password');
  await findField(page, 'New password').fill('short');
  await pressButton(page, 'Save new password');
  await captureScreen(page, 'account-password-invalid');
});

test('account deletion', async ({page}) => {
  await signIn(page, await createTestMember());
  await pressButton(page, 'Your account');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-deletion');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'account-deletion-invalid');
  await findField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await findText(page, 'This account has been deleted').waitFor();
  await captureScreen(page, 'account-deleted');
});

test('account offline, with a long name and no seat', async ({page}) => {
  await signIn(
    page,
    await createTestMember({
      displayName: LONG_NAME,
      email:
        'maria.de.los.angeles.fernandez.de.cordoba@featherstonehaugh.example',
      seatNumber: null,
    }),
  );
  await goOffline(page);
  await saveQuickEntry(page, 'Trinidad Reyes');
  await expect(findText(page, 'Saved to your diary')).not.toBeInViewport();
  await pressButton(page, 'Your account');
  await captureScreen(page, 'account-offline');
  await scrollToText(page, 'Security');
  await captureScreen(page, 'account-offline-records');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, /No seat yet/);
  await captureScreen(page, 'account-seat-unassigned');
});

test('lock screens', async ({page}) => {
  await openLockOffer(page, await createTestMember());
  await findText(page, 'Not now').waitFor();
  await captureScreen(page, 'lock-offer');
  await setPromptResult(page, 'failed');
  await pressButton(page, 'Use Face ID');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'lock-offer-failed');
  await setPromptResult(page, 'success');
  await acceptLockOffer(page);
  // The cover and the lock must hide this open sheet.
  await pressButton(page, 'Your account');
  await pressButton(page, 'Sign out');
  await setVisibility(page, 'hidden');
  await captureScreen(page, 'lock-cover');
  await setPromptResult(page, 'cancelled');
  await simulateBackgroundPeriod(page, 6);
  await captureScreen(page, 'lock');
  await setPromptResult(page, 'failed');
  await pressButton(page, 'Unlock with Face ID');
  await findField(page, 'Account password').fill('wrong-password');
  await pressButton(page, 'Unlock');
  await findText(page, 'That is not your password.').waitFor();
  await captureScreen(page, 'lock-password');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'lock-sign-out');
  await pressSheetButton(page, 'Sign out');
  await findText(page, 'Sign in with Face ID').waitFor();
  await captureScreen(page, 'sign-in-biometrics');
  await pressButton(page, 'Sign in with Face ID');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-biometrics-failed');
});
