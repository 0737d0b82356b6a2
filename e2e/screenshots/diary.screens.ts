import {writeFileSync} from 'node:fs';
import {SEED_LOGINS} from '../../dev/seed/logins';
import {buildTasting} from '../../dev/testing/builders';
import {buildFullTasting} from '../../dev/testing/diaryBuilders';
import {FLAVOUR_TAGS} from '../../src/domain/diary/flavours';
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
import {
  captureScrolledScreen,
  LONG_CIGAR_NAME,
  LONG_LINE,
  openTestDiary,
  setScore,
  shareCardImage,
} from '../support/diaryActions';
import {pickDate} from '../support/humidorActions';
import {test} from '../support/test';

async function captureShareCard(page, name) {
  await pressButton(page, 'Share card');
  await captureScreen(page, name);
  writeFileSync(
    `build/screenshots/${name}-image.png`,
    await shareCardImage(page),
  );
  await pressButton(page, 'Back');
}

test('diary, detail and statistics', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openTab(page, 'Diary');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'diary');
  await page
    .getByRole('button', {name: /^Cohiba Siglo VI/})
    .first()
    .click();
  await findText(page, 'See it in the register').waitFor();
  await captureScreen(page, 'tasting-detail');
  await captureScrolledScreen(page, 'tasting-detail-scrolled', 'III');
  await captureShareCard(page, 'share-card');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('davidoff');
  await captureScreen(page, 'diary-no-results');
  await pressButton(page, 'Diary in numbers');
  await captureScreen(page, 'statistics');
  await captureScrolledScreen(
    page,
    'statistics-scrolled',
    'Most-used flavours',
  );
});

test('quick entry', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await findText(page, /Last tasting/).waitFor();
  await pressButton(page, 'Quick entry');
  await findField(page, 'Cigar').fill('partag');
  await findText(page, 'Partagás 8-9-8').waitFor();
  await captureScreen(page, 'cigar-picker');
  await pressButton(page, 'Partagás Serie D No. 4');
  await page.getByRole('radio', {name: '4 stars'}).click();
  await findField(page, 'One line').fill(
    'Pepper up front, then leather and rain.',
  );
  await captureScreen(page, 'quick-entry');
  await pressButton(page, 'Back');
  await findText(page, 'Keep editing').waitFor();
  await captureScreen(page, 'quick-entry-discard');
});

test('full tasting', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await pressButton(page, /^Last tasting/);
  await pressButton(page, 'Edit');
  await findField(page, 'Vitola').waitFor();
  await captureScreen(page, 'tasting-form');
  await captureScrolledScreen(page, 'tasting-form-thirds', 'The smoke');
  await page.getByRole('radio', {name: 'Sweet'}).click();
  await captureScrolledScreen(page, 'tasting-form-flavours', 'Flavours');
  await captureScrolledScreen(page, 'tasting-form-scores', 'The verdict');
  await pressButton(page, /^From your humidor/);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'tasting-form-boxes');
});

test('draft and invalid tasting', async ({page}) => {
  await openTestDiary(page, [buildFullTasting()]);
  await pressButton(page, 'Full tasting');
  await pickDate(page, 'Date', '2099-01-01');
  await setScore(page, 'Draw', 7);
  await findField(page, 'Duration in minutes').fill('900');
  await pressButton(page, 'Save');
  await findText(page, 'Name the cigar.').waitFor();
  await captureScreen(page, 'tasting-form-invalid');
  await captureScrolledScreen(
    page,
    'tasting-form-invalid-scores',
    'The verdict',
  );
  await findField(page, 'Cigar').fill('Trinidad Fundadores');
  await pressButton(page, 'Back');
  await captureScreen(page, 'diary-draft');
  await pressButton(page, /^Tasting in progress/);
  await findField(page, 'Vitola').waitFor();
  await captureScreen(page, 'tasting-form-restored');
  await pressButton(page, 'Discard draft');
  await findText(page, 'Keep editing').waitFor();
  await captureScreen(page, 'tasting-form-discard');
});

test('longest and shortest tastings', async ({page}) => {
  await openTestDiary(page, [
    buildFullTasting({
      cigarName: LONG_CIGAR_NAME,
      line: LONG_LINE,
      flavours: FLAVOUR_TAGS,
    }),
    buildTasting({cigarName: 'Farm roll', place: '', takenAt: Date.now()}),
  ]);
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'diary-long');
  await pressButton(page, /^Farm roll/);
  await captureScreen(page, 'tasting-detail-quick');
  await captureShareCard(page, 'share-card-minimal');
  await pressButton(page, 'Back');
  await pressButton(page, /^San Cristóbal/);
  await captureScreen(page, 'tasting-detail-long');
  await captureShareCard(page, 'share-card-long');
  await pressButton(page, 'Delete tasting');
  await findText(page, 'Cancel').waitFor();
  await captureScreen(page, 'tasting-delete');
});

test('empty diary', async ({page}) => {
  await openTestDiary(page);
  await findText(page, 'Log your first tasting').waitFor();
  await goOffline(page);
  await captureScreen(page, 'diary-empty-offline');
  await pressButton(page, 'Quick entry');
  await pressButton(page, 'Save');
  await findText(page, 'Name the cigar.').waitFor();
  await captureScreen(page, 'quick-entry-invalid');
  await pressButton(page, 'Back');
  await saveQuickEntry(page, 'Ramón Allones Specially Selected');
  await captureScreen(page, 'diary-pending');
  await pressButton(page, 'Diary in numbers');
  await captureScreen(page, 'statistics-threshold');
});
