// These states log warnings by design, so the tests do not use the fixture that fails on one.
import {test, type Page} from '@playwright/test';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  findText,
  goOffline,
  openMenuRow,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {
  blockFirestore,
  disableRequestTimeouts,
  redirectQueries,
} from '../support/firestoreRoutes';

const CLUB_COLLECTIONS = /lounges|lessons|letters|deskThreads/g;
const MENU_ROWS = {
  lounges: 'Places',
  academy: 'Academy',
  letters: 'Letters',
  desk: 'Club desk',
  'desk-inbox': 'Desk Inbox',
};

async function captureEachScreen(page: Page, stateName: string, title: RegExp) {
  await pressButton(page, 'Open menu');
  for (const [screenName, label] of Object.entries(MENU_ROWS)) {
    await pressButton(page, new RegExp(`^${label}`));
    await findText(page, title).waitFor();
    await captureScreen(page, `${screenName}-${stateName}`);
    await pressButton(page, 'Back');
  }
}

test('club screens with no content', async ({page}) => {
  // No module is a valid lounge, lesson, letter or thread, so each list is empty.
  await redirectQueries(page, CLUB_COLLECTIONS, 'academyModules');
  await signIn(page, await createTestMember({role: 'staff'}));
  await captureEachScreen(
    page,
    'empty',
    /^(No \w+s yet|How can we help\?|Nobody is waiting)$/,
  );
});

test('club screens that cannot load', async ({page}) => {
  await redirectQueries(page, CLUB_COLLECTIONS, 'unlisted');
  await signIn(page, await createTestMember({role: 'staff'}));
  await captureEachScreen(page, 'error', /^Could not load/);
});

test('club screens with no cache', async ({page}) => {
  await blockFirestore(page);
  await disableRequestTimeouts(page);
  await signIn(page, await createTestMember({role: 'staff'}));
  for (const [screenName, label] of Object.entries(MENU_ROWS)) {
    await page.reload();
    await openMenuRow(page, label);
    await captureScreen(page, `${screenName}-loading`);
  }
  await goOffline(page);
  await page.reload();
  await captureEachScreen(page, 'no-cache', /^You are offline$/);
});

test('club screens that are missing or refused', async ({page}) => {
  const targets = {
    'lesson-missing': {name: 'Lesson', params: {lessonId: 'missing'}},
    'letter-missing': {name: 'Letter', params: {letterId: 'missing'}},
    'desk-thread-missing': {name: 'DeskThread', params: {threadId: 'missing'}},
    'desk-inbox-refused': {name: 'DeskInbox'},
  };
  await signIn(page, await createTestMember());
  for (const [screenName, target] of Object.entries(targets)) {
    await page.evaluate(
      notification =>
        window.fakeGateways.notifications.pressNotification(notification),
      {target},
    );
    await findText(page, /not found$|^For club staff$/).waitFor();
    await captureScreen(page, screenName);
    await pressButton(page, 'Back');
  }
});
