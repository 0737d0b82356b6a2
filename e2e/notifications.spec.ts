import {expect, type Page} from '@playwright/test';
import {
  readPushToken,
  writeServerMessage,
} from '../dev/backend/serverNotifications';
import {buildPushMessage} from '../dev/testing/notificationBuilders';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../dev/testing/testGatherings';
import {createTestMember} from '../dev/testing/testMembers';
import {
  goOffline,
  goOnline,
  openMenuRow,
  pressButton,
  pressSheetButton,
  signIn,
} from './support/appActions';
import {test} from './support/test';

let member;

/** Other tests notify every member, so notifications are selected by their text. */
function listDisplayed(page: Page, text: string) {
  return page.evaluate(
    bodyText =>
      window.fakeGateways.notifications
        .getState()
        .displayed.filter(({body}) => body.includes(bodyText)),
    text,
  );
}

test.beforeEach(async ({page}) => {
  member = await createTestMember();
  await signIn(page, member);
  await page.evaluate(() =>
    window.fakeGateways.notifications.requestPermission(),
  );
  await expect.poll(() => readPushToken(member.id)).not.toBeNull();
});

test.afterEach(deleteTestGatherings);

test('the notification of a new gathering opens that gathering', async ({
  page,
}) => {
  const {title} = await createTestGathering();
  await expect.poll(() => listDisplayed(page, title)).toHaveLength(1);

  await page.evaluate(
    ([notification]) =>
      window.fakeGateways.notifications.pressNotification(notification),
    await listDisplayed(page, title),
  );

  await expect(
    page.getByRole('button', {name: 'Add to calendar'}),
  ).toBeVisible();
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
});

test('a message sent while the phone is offline arrives when it reconnects', async ({
  page,
}) => {
  await goOffline(page);
  await writeServerMessage(buildPushMessage({memberId: member.id}));

  await goOnline(page);

  await expect.poll(() => listDisplayed(page, 'Winter letter')).toHaveLength(1);
});

test('signing out clears pushToken', async ({page}) => {
  await openMenuRow(page, 'Account');

  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');

  await expect.poll(() => readPushToken(member.id)).toBeNull();
});
