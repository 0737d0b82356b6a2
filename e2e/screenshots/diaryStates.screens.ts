// A failed query logs a warning, so these tests do not use the fixture that fails on one.
import {test} from '@playwright/test';
import {range} from 'es-toolkit/math';
import {writeServerRecords} from '../../dev/backend/serverData';
import {buildTasting} from '../../dev/testing/builders';
import {
  findField,
  findText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {
  blockFirestore,
  disableRequestTimeouts,
  redirectQueries,
} from '../support/firestoreRoutes';
import {openTestDiary} from '../support/diaryActions';

test('diary and register before the first download', async ({page}) => {
  await blockFirestore(page);
  await disableRequestTimeouts(page);
  await openTestDiary(page);
  await captureScreen(page, 'diary-loading');
  await pressButton(page, 'Diary in numbers');
  await captureScreen(page, 'statistics-loading');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-loading');
  await openTab(page, 'Register');
  await captureScreen(page, 'register-loading');
  await goOffline(page);
  await findText(page, 'You are offline').waitFor();
  await captureScreen(page, 'register-no-cache');
  await openTab(page, 'Diary');
  await captureScreen(page, 'diary-no-cache');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-no-cache');
});

test('failed first sync', async ({page}) => {
  // The rules deny an unlisted collection.
  await redirectQueries(page, /tastings/, 'unlisted');
  await openTestDiary(page);
  await findText(page, 'Could not load your diary').waitFor();
  await captureScreen(page, 'diary-error');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-error');
});

test('tasting deleted on another phone', async ({page}) => {
  const tasting = buildTasting({cigarName: 'Farm roll'});
  const member = await openTestDiary(page, [tasting]);
  await pressButton(page, /^Farm roll/);
  await goOffline(page);
  const deletedAt = Date.now();
  await writeServerRecords(member.id, 'tastings', [
    {id: tasting.id, deletedAt, updatedAt: deletedAt},
  ]);
  await goOnline(page);
  await findText(page, 'Tasting deleted').waitFor();
  await captureScreen(page, 'tasting-missing');
});

test('cigar removed from the register', async ({page}) => {
  await openTestDiary(
    page,
    range(3).map(() =>
      buildTasting({
        cigarName: 'Dunhill Cabinetta',
        registerCigarId: 'removed',
      }),
    ),
  );
  await pressButton(page, 'Diary in numbers');
  await findText(page, 'Top cigars').waitFor();
  await captureScreen(page, 'statistics-minimal');
  await pressButton(page, /^Dunhill Cabinetta/);
  await findText(page, 'Not in the register').waitFor();
  await captureScreen(page, 'register-cigar-missing');
});

test('full storage', async ({page}) => {
  await openTestDiary(page);
  await pressButton(page, 'Full tasting');
  await page.getByRole('radio', {name: '4 stars'}).click();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await findField(page, 'Cigar').fill('Farm roll');
  await findText(page, /draft could not be kept/).waitFor();
  await pressButton(page, 'Save');
  await captureScreen(page, 'tasting-form-write-failed');
});

test('render error', async ({page}) => {
  await openTestDiary(page, [buildTasting()]);
  await page.getByRole('searchbox').fill('c');
  // The diary normalizes its query while rendering.
  await page.evaluate(() =>
    Reflect.deleteProperty(String.prototype, 'normalize'),
  );
  await page.getByRole('searchbox').fill('co');
  await findText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});

// No lounge is a valid cigar, and the rules deny an unlisted collection.
for (const [stateName, collection, title] of [
  ['empty', 'lounges', 'The register is empty'],
  ['error', 'unlisted', 'Could not load the register'],
]) {
  test(`register ${stateName} state`, async ({page}) => {
    await redirectQueries(page, 'registerCigars', collection);
    await openTestDiary(page);
    await openTab(page, 'Register');
    await findText(page, title).waitFor();
    await captureScreen(page, `register-${stateName}`);
  });
}
