import {SEED_LOGINS} from '../../dev/seed/logins';
import {
  findText,
  goOffline,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {scrollToText} from '../support/diaryActions';
import {test} from '../support/test';

test('register list', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openTab(page, 'Register');
  await page.getByRole('searchbox').fill('partagas serie');
  await captureScreen(page, 'register');
  await pressButton(page, 'Sources');
  await findText(page, 'Habanos S.A.').waitFor();
  await captureScreen(page, 'register-sources');
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Clear text');
  await pressButton(page, 'Brand');
  await page.getByRole('checkbox', {name: 'Cuaba'}).click();
  await captureScreen(page, 'register-filters');
  await pressButton(page, /^Brand/);
  await page.getByRole('checkbox', {name: 'Favourite'}).click();
  await goOffline(page);
  await captureScreen(page, 'register-no-results-offline');
});

test('register detail', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openTab(page, 'Register');
  await page.getByRole('searchbox').fill('partagas d4');
  await pressButton(page, /^Partagás Serie D No. 4/);
  await captureScreen(page, 'register-cigar');
  await scrollToText(page, 'Club notes');
  await captureScreen(page, 'register-cigar-tastings');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('montecristo a');
  await goOffline(page);
  await pressButton(page, /^Montecristo A /);
  await captureScreen(page, 'register-cigar-offline');
});
