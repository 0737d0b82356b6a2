import {SEED_LOGINS} from '../../dev/seed/logins';
import {
  findField,
  findText,
  goOffline,
  openTab,
  pressButton,
  saveQuickEntry,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/test';

test('diary and quick entry', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openTab(page, 'Diary');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'diary');
  await page.getByRole('searchbox').fill('davidoff');
  await captureScreen(page, 'diary-no-results');
  await pressButton(page, 'Quick entry');
  await page.getByRole('radio', {name: 'Cohiba Siglo VI'}).click();
  await page.getByRole('radio', {name: '4 stars'}).click();
  await findField(page, 'One line').fill(
    'Pepper up front, then leather and rain.',
  );
  await captureScreen(page, 'quick-entry');
  await pressButton(page, 'Back');
  await findText(page, 'Keep editing').waitFor();
  await captureScreen(page, 'quick-entry-discard');
});

test('empty diary', async ({page}) => {
  await signIn(page, SEED_LOGINS.newMember);
  await openTab(page, 'Diary');
  await findText(page, 'Log your first tasting').waitFor();
  await goOffline(page);
  await captureScreen(page, 'diary-empty-offline');
  await saveQuickEntry(page, 'Ramón Allones Specially Selected');
  await captureScreen(page, 'diary-pending');
});
