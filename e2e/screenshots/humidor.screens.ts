import {SEED_LOGINS} from '../../dev/seed/logins';
import {buildLedgerEntry} from '../../dev/testing/builders';
import {buildHumidorRecords} from '../../dev/testing/humidorBuilders';
import {
  findField,
  findText,
  goOffline,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {
  createMemberWithRecords,
  openBox,
  openNewBoxForm,
} from '../support/humidorActions';
import {test} from '../support/test';

const LONG_NAME = 'Edición Regional Gran Bretaña Reserva del Milenio '
  .repeat(3)
  .slice(0, 120);

test('humidor and ageing calendar', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await findText(page, 'Partagás Lusitanias').waitFor();
  await findText(page, 'Accept place').waitFor();
  await findText(page, /^\d+ more$/).evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'home-ready-boxes');
  await openTab(page, 'Humidor');
  await captureScreen(page, 'humidor');
  await page.getByRole('searchbox').fill('drawer 2');
  await captureScreen(page, 'humidor-search');
  await page.getByRole('searchbox').fill('davidoff');
  await captureScreen(page, 'humidor-no-results');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Ageing/);
  await captureScreen(page, 'ageing-calendar');
  await pressButton(page, 'Next month');
  await pressButton(page, 'Next month');
  await captureScreen(page, 'ageing-calendar-empty-month');
});

test('box detail', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openTab(page, 'Humidor');
  await page.getByRole('searchbox').fill('partagas');
  await pressButton(page, /^Serie D No. 4/);
  await captureScreen(page, 'box-detail');
  await findText(page, /^Box codes from/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'box-ledger');
  await pressButton(page, /For the autumn table/);
  await captureScreen(page, 'box-undo-entry');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Take out');
  await findField(page, 'How many').fill('19');
  await pressButton(page, 'Take out');
  await captureScreen(page, 'box-remove-stock-invalid');
  await pressButton(page, /^Tasting:/);
  await captureScreen(page, 'box-tasting-link');
  await page.getByRole('radio', {name: 'Not linked to a tasting'}).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'box-menu');
  await pressSheetButton(page, 'Delete box');
  await findText(page, 'Delete this box?').waitFor();
  await captureScreen(page, 'box-delete');
});

test('an ageing box and a finished box', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openBox(page, /^Siglo II/);
  await captureScreen(page, 'box-ageing');
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').fill('allones');
  await pressButton(page, /^Ramón Allones/);
  await captureScreen(page, 'box-finished');
  await pressButton(page, 'Add');
  await captureScreen(page, 'box-add-stock');
});

test('box form', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openNewBoxForm(page);
  await captureScreen(page, 'box-form-empty');
  await findField(page, 'Cigar').fill('Partagás Lusitanias');
  await findField(page, 'Line').fill('Partagás');
  await findField(page, 'Quantity').fill('25');
  await findField(page, 'Ageing months').fill('36');
  await findField(page, 'Box code').fill('TOR DIC 19');
  await captureScreen(page, 'box-form');
  await findField(page, 'Box code').fill('XYZ 123');
  await findField(page, 'Quantity').fill('501');
  await findField(page, 'Price').fill('1,250');
  await pressButton(page, 'Save');
  await findField(page, 'Location').scrollIntoViewIfNeeded();
  await captureScreen(page, 'box-form-invalid');
});

test('long names and a recount, offline', async ({page}) => {
  const {boxes, ledger} = buildHumidorRecords(
    {cigarName: LONG_NAME, line: LONG_NAME, location: LONG_NAME, quantity: 120},
    {cigarName: 'Partagás Shorts', boxCode: 'smudged 07', quantity: 1},
  );
  ledger.push(
    buildLedgerEntry({boxId: boxes[1].id, direction: 'out', count: 1}),
    buildLedgerEntry({boxId: boxes[1].id, direction: 'out', count: 1}),
    buildLedgerEntry({boxId: boxes[0].id, direction: 'out', count: 30}),
  );
  await signIn(page, await createMemberWithRecords({boxes, ledger}));
  await openTab(page, 'Humidor');
  await findText(page, 'Recount due').waitFor();
  await goOffline(page);
  await captureScreen(page, 'humidor-long-name-offline');
  await openBox(page, /^Shorts/);
  await captureScreen(page, 'box-recount-needed');
  await pressButton(page, 'Recount');
  await captureScreen(page, 'box-recount');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit box');
  await findField(page, 'Location').waitFor();
  await captureScreen(page, 'box-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openBox(page, /^Edición/);
  await captureScreen(page, 'box-long-name');
  await pressButton(page, 'Back');
  await pressButton(page, /^Pairings For/);
  await captureScreen(page, 'pairings-long-name-offline');
});

test('conditions', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openTab(page, 'Humidor');
  await pressButton(page, /^Conditions \d/);
  await captureScreen(page, 'conditions');
  await page.getByRole('radio', {name: 'Year'}).click();
  await captureScreen(page, 'conditions-year');
  await page.mouse.wheel(0, 900);
  await captureScreen(page, 'conditions-readings');
  await pressButton(page, /Too humid/);
  await captureScreen(page, 'reading-delete');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Add a reading');
  await findField(page, 'Temperature').fill('18,5,1');
  await findField(page, 'Humidity').fill('65,5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'reading-form-invalid');
});

test('pairings', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openTab(page, 'Humidor');
  await pressButton(page, /^Pairings For/);
  await pressButton(page, 'Change the evening');
  await page.getByRole('radio', {name: 'Full'}).click();
  await captureScreen(page, 'pairings-criteria');
  await pressSheetButton(page, 'Show suggestions');
  await findText(page, 'Sumatra, dark roast').waitFor();
  await captureScreen(page, 'pairings');
});
