import {expect} from '@playwright/test';
import {SEED_LOGINS} from '../dev/seed/logins';
import {findText, openTab, pressButton, signIn} from './support/appActions';
import {test} from './support/test';

const TAB_NAMES = ['Diary', 'Humidor', 'The Table', 'Register'];
const MENU_ROW_NAMES = [
  'Pairings',
  'Places',
  'Academy',
  'Letters',
  'Club desk',
  'Account',
];

async function waitUntilLoaded(page) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
}

test('the app contacts only Auth, Firestore and Functions', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  const coffeeResponse = page.waitForResponse(/getCoffeePairings/, {
    timeout: 0,
  });

  await signIn(page, SEED_LOGINS.collector);
  await findText(page, /Last tasting/).waitFor();
  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName);
    await waitUntilLoaded(page);
  }
  await pressButton(page, 'Open menu');
  for (const rowName of MENU_ROW_NAMES) {
    await pressButton(page, new RegExp(`^${rowName}`));
    await waitUntilLoaded(page);
    await pressButton(page, 'Back');
  }
  await coffeeResponse;

  expect(origins).toEqual(
    new Set([
      baseURL,
      'http://127.0.0.1:9099',
      'http://127.0.0.1:8080',
      'http://127.0.0.1:5001',
    ]),
  );
});
