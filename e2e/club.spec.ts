import {expect, type Page} from '@playwright/test';
import {createTestMember} from '../dev/testing/testMembers';
import {
  findField,
  findText,
  goOffline,
  openMenuRow,
  pressButton,
  signIn,
} from './support/appActions';
import {test} from './support/test';

test('a member sees the desk’s answer arrive in their thread', async ({
  page,
  browser,
}) => {
  const member = await createTestMember();
  const subject = `Lockers ${member.id}`;
  await signIn(page, member);
  await openMenuRow(page, 'Club desk');
  await pressButton(page, 'New request');
  await findField(page, 'Subject').fill(subject);
  await findField(page, 'Message').fill('Is a locker free?');
  await pressButton(page, 'Send to the desk');
  await pressButton(page, new RegExp(subject));

  const staffPage = await browser.newPage();
  await signIn(staffPage, await createTestMember({role: 'staff'}));
  await openMenuRow(staffPage, 'Desk Inbox');
  await pressButton(staffPage, new RegExp(`Elena Marsh · Seat 14 ${subject}`));
  await findField(staffPage, 'Write a reply').fill('Number 9 is yours.');
  await pressButton(staffPage, 'Send');

  await expect(findText(page, 'Number 9 is yours.')).toBeVisible();
  await expect(findText(page, 'Answered')).toBeVisible();
  await staffPage.close();
});

test('completing a lesson changes the percentages', async ({page}) => {
  await signIn(page, await createTestMember());
  await openMenuRow(page, 'Academy');
  await pressButton(page, /^0% Up next/);

  await pressButton(page, 'Mark complete');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', {name: /^8% Up next/})).toBeVisible();
  await expect(page.getByRole('button', {name: 'The leaf 25%'})).toBeVisible();
});

/** The preview keeps each AsyncStorage database in IndexedDB. */
function isKeyStored(page: Page, storageKey: string) {
  return page.evaluate(async key => {
    const getResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    for (const {name} of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      const [storeName] = database.objectStoreNames;
      const keyCount = await getResult(
        database.transaction(storeName).objectStore(storeName).count(key),
      );
      database.close();
      if (keyCount > 0) {
        return true;
      }
    }
    return false;
  }, storageKey);
}

for (const {menuRow, cacheKey, title, bodyText} of [
  {
    menuRow: 'Letters',
    cacheKey: 'cache/letters',
    title: 'On leaving a box alone',
    bodyText: 'At the table',
  },
  {
    menuRow: 'Academy',
    cacheKey: 'cache/lessons',
    title: 'Shapes and sizes',
    bodyText: 'Robustos',
  },
]) {
  test(`"${title}" in ${menuRow} opens from the cache after an offline restart`, async ({
    page,
  }) => {
    await signIn(page, await createTestMember());
    await openMenuRow(page, menuRow);
    // A live list is shown before its cache has been written.
    await expect.poll(() => isKeyStored(page, cacheKey)).toBe(true);
    await goOffline(page);
    await page.reload();

    await openMenuRow(page, menuRow);
    await findText(page, title).click();

    await expect(findText(page, bodyText)).toBeVisible();
    await expect(findText(page, 'Offline')).toBeVisible();
  });
}

test.describe('the map', () => {
  test.beforeEach(async ({page}) => {
    await signIn(page, await createTestMember());
    await openMenuRow(page, 'Places');
  });

  test('a pin selects its lounge in the list', async ({page}) => {
    await pressButton(page, 'Rome: 1 lounge');

    await expect(
      page.getByRole('button', {name: /^Directions/}),
    ).toHaveAccessibleName('Directions to Cortile dei Limoni');
  });

  test('a drag moves the pins', async ({page}) => {
    const pin = page.getByRole('button', {name: 'Madrid: 3 lounges'});
    await pin.hover();
    const {x, y} = await pin.boundingBox();

    await page.mouse.move(x, y - 60);
    await page.mouse.down();
    await page.mouse.move(x + 150, y - 60, {steps: 10});

    await expect
      .poll(async () => (await pin.boundingBox()).x - x)
      .toBeGreaterThan(100);
  });
});
