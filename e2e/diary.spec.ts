import {expect} from '@playwright/test';
import {PNG} from 'pngjs';
import {readServerRecords} from '../dev/backend/serverData';
import {buildTasting} from '../dev/testing/builders';
import {buildFullTasting} from '../dev/testing/diaryBuilders';
import {
  findField,
  findText,
  goOffline,
  openTab,
  pressButton,
} from './support/appActions';
import {openTestDiary, setScore, shareCardImage} from './support/diaryActions';
import {test} from './support/test';

test('acceptance 5: the third tasting replaces the threshold message with the charts', async ({
  page,
}) => {
  await openTestDiary(page, [buildTasting(), buildTasting()]);
  await pressButton(page, 'Diary in numbers');
  await expect(findText(page, 'Log 3 tastings to see trends')).toBeVisible();

  await pressButton(page, 'Quick entry');
  await findField(page, 'Cigar').fill('Trinidad Reyes');
  await page.getByRole('radio', {name: '5 stars'}).click();
  await pressButton(page, 'Save');

  await expect(findText(page, 'Tastings per month')).toBeVisible();
  await expect(findText(page, 'Log 3 tastings to see trends')).toBeHidden();
});

test('the shared card is a PNG of 1080 by 1350 pixels', async ({page}) => {
  await openTestDiary(page, [buildFullTasting()]);
  await pressButton(page, /^Cohiba Siglo VI/);
  await pressButton(page, 'Share card');

  const {width, height} = PNG.sync.read(await shareCardImage(page));

  expect({width, height}).toEqual({width: 1080, height: 1350});
});

test('a draft that was interrupted by a restart is saved with every field', async ({
  page,
}) => {
  const member = await openTestDiary(page);
  await pressButton(page, 'Full tasting');
  await findField(page, 'Cigar').fill('d no 4 partagas');
  await pressButton(page, 'Partagás Serie D No. 4');
  await findField(page, 'Drink').fill('Aged rum');
  await findField(page, 'First third').fill('Pepper.');
  await page.getByRole('radio', {name: 'Sweet'}).click();
  await page.getByRole('checkbox', {name: 'Honey'}).click();
  await setScore(page, 'Draw', 1);
  await setScore(page, 'Burn', 5);
  await setScore(page, 'Construction', 8);
  await setScore(page, 'Flavour', 10);
  await findField(page, 'Duration in minutes').fill('55');
  await page.getByRole('radio', {name: '4 stars'}).click();

  await page.reload();
  await pressButton(page, /^Tasting in progress/);
  await page.getByRole('radio', {name: '5 stars'}).click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => readServerRecords(member.id, 'tastings'))
    .toMatchObject([
      {
        kind: 'full',
        registerCigarId: 'partagas-serie-d-no-4',
        vitola: 'Robustos',
        drink: 'Aged rum',
        thirds: ['Pepper.', '', ''],
        flavours: ['honey'],
        scores: {draw: 1, burn: 5, construction: 8, flavour: 10},
        durationMin: 55,
      },
    ]);
});

test('the register opens from its cache after an offline restart', async ({
  page,
}) => {
  await openTestDiary(page);
  await openTab(page, 'Register');
  await expect(findText(page, 'Bolívar Belicosos Finos')).toBeVisible();
  await goOffline(page);

  await page.reload();
  await openTab(page, 'Register');

  await expect(findText(page, 'Bolívar Belicosos Finos')).toBeVisible();
  await expect(findText(page, 'Offline')).toBeVisible();
});

test('dragging along a score slider sets the score', async ({page}) => {
  await openTestDiary(page);
  await pressButton(page, 'Full tasting');
  const slider = page.getByRole('slider', {name: 'Draw'});
  await slider.hover();
  const {x, y, width, height} = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width * 0.85, y + height / 2, {steps: 5});
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuetext', '9 out of 10');
});
