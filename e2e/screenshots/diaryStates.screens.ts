// A failed query logs a warning, so these tests do not use the fixture that fails on one.
import {test} from '@playwright/test';
import {EMULATOR_PORTS} from '../../dev/backend/emulatorSettings';
import {findText, goOffline, openTab, pressButton} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {openTestDiary} from '../support/diaryActions';

const FIRESTORE_URL_PATTERN = new RegExp(`:${EMULATOR_PORTS.firestore}/`);

test('diary and register before the first download', async ({page}) => {
  await page.route(FIRESTORE_URL_PATTERN, () => {});
  await openTestDiary(page);
  await captureScreen(page, 'diary-loading');
  await pressButton(page, 'Diary in numbers');
  await captureScreen(page, 'statistics-loading');
  await pressButton(page, 'Back');
  await openTab(page, 'Register');
  await captureScreen(page, 'register-loading');
  await goOffline(page);
  await findText(page, /keep the register on this phone/).waitFor();
  await captureScreen(page, 'register-no-cache');
  await openTab(page, 'Diary');
  await captureScreen(page, 'diary-no-cache');
});

// No lounge is a valid cigar, and the rules deny an unlisted collection.
for (const [stateName, collection, title] of [
  ['empty', 'lounges', 'The register is empty'],
  ['error', 'unlisted', 'Could not load the register'],
]) {
  test(`register ${stateName} state`, async ({page}) => {
    await page.route(FIRESTORE_URL_PATTERN, route =>
      route.continue({
        postData: route
          .request()
          .postData()
          ?.replace('registerCigars', collection),
      }),
    );
    await openTestDiary(page);
    await openTab(page, 'Register');
    await findText(page, title).waitFor();
    await captureScreen(page, `register-${stateName}`);
  });
}
