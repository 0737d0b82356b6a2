import type {Page} from '@playwright/test';
import {buildPrefsWithout} from '../../dev/testing/notificationBuilders';
import {createTestMember} from '../../dev/testing/testMembers';
import {findText, goOffline, openMenuRow, signIn} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {scrollToText} from '../support/diaryActions';
import {test} from '../support/test';

/** Restarts the app, so that it reads the system settings again. */
async function captureSettings(page: Page, name: string) {
  await page.reload();
  await openMenuRow(page, 'Account');
  await scrollToText(page, 'Notifications');
  await captureScreen(page, name);
}

function setPermission(page: Page, permission: string) {
  return page.evaluate(
    state => window.fakeGateways.notifications.setState(state),
    {permission},
  );
}

test('notification settings', async ({page}) => {
  await signIn(
    page,
    await createTestMember({notifyPrefs: buildPrefsWithout('letters')}),
  );
  await captureSettings(page, 'notifications-undetermined');

  await setPermission(page, 'denied');
  await captureSettings(page, 'notifications-denied');

  await setPermission(page, 'granted');
  await captureSettings(page, 'notifications');

  await page.evaluate(() =>
    window.fakeGateways.backgroundFetch.setAvailable(false),
  );
  await captureSettings(page, 'notifications-background-refresh-off');

  await goOffline(page);
  await page.getByRole('switch', {name: 'Gatherings'}).click();
  await findText(page, 'Connection needed').waitFor();
  await captureScreen(page, 'notifications-offline');
});
