// A failed sync logs a warning, so these tests do not use the fixture that fails on one.
import {test} from '@playwright/test';
import {writeServerRecords} from '../../dev/backend/serverData';
import {SEED_LOGINS} from '../../dev/seed/logins';
import {buildReading} from '../../dev/testing/builders';
import {buildHumidorRecords} from '../../dev/testing/humidorBuilders';
import {toCalendarDate} from '../../src/models/fields';
import {
  findText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {
  blockFirestore,
  disableRequestTimeouts,
  redirectQueries,
} from '../support/firestoreRoutes';
import {createMemberWithRecords, openBox} from '../support/humidorActions';

test('empty humidor', async ({page}) => {
  await signIn(page, SEED_LOGINS.newMember);
  await findText(page, 'No boxes resting').waitFor();
  await captureScreen(page, 'home-no-boxes');
  await openTab(page, 'Humidor');
  await captureScreen(page, 'humidor-empty');
  for (const name of ['Ageing', 'Conditions', 'Pairings']) {
    await pressButton(page, new RegExp(`^${name} `));
    await captureScreen(page, `${name.toLowerCase()}-empty`);
    await pressButton(page, 'Back');
  }
});

test('humidor before the first sync', async ({page}) => {
  await blockFirestore(page);
  await disableRequestTimeouts(page);
  await signIn(page, SEED_LOGINS.newMember);
  await openTab(page, 'Humidor');
  await captureScreen(page, 'humidor-loading');
  await goOffline(page);
  await captureScreen(page, 'humidor-offline-no-cache');
});

test('humidor after a failed first sync', async ({page}) => {
  // The rules deny an unlisted collection.
  await redirectQueries(page, /boxes/g, 'unlisted');
  await signIn(page, SEED_LOGINS.newMember);
  await openTab(page, 'Humidor');
  await findText(page, 'Could not load your humidor').waitFor();
  await captureScreen(page, 'humidor-error');
});

test('box deleted on another phone', async ({page}) => {
  const records = buildHumidorRecords({});
  const member = await createMemberWithRecords(records);
  await signIn(page, member);
  await openBox(page, /^Serie D No. 4/);
  await goOffline(page);
  const deletedAt = Date.now();
  await writeServerRecords(member.id, 'boxes', [
    {id: records.boxes[0].id, updatedAt: deletedAt, deletedAt},
  ]);
  await goOnline(page);
  await findText(page, 'Box not found').waitFor();
  await captureScreen(page, 'box-missing');
});

test('old readings, and two boxes ready on one date', async ({page}) => {
  const readyOn = toCalendarDate(Date.now());
  const member = await createMemberWithRecords({
    ...buildHumidorRecords(
      {readyOn, boxCode: 'TOR DIC 19', location: 'Cabinet'},
      {readyOn, boxCode: 'MSU AGO 20', location: 'Drawer 2'},
    ),
    readings: [buildReading({at: Date.UTC(2025, 5, 1)})],
  });
  await signIn(page, member);
  await openTab(page, 'Humidor');
  await pressButton(page, /^Conditions \d/);
  await captureScreen(page, 'conditions-empty-period');
  await pressButton(page, 'Show all readings');
  await captureScreen(page, 'conditions-one-reading');
  await pressButton(page, 'Back');
  await pressButton(page, /^Ageing/);
  await pressButton(page, /No. 4 · Partagás/);
  await captureScreen(page, 'ageing-calendar-date');
});

test('pairings after a failed coffee request', async ({page}) => {
  await page.route(/getCoffeePairings$/, route => route.abort());
  const records = buildHumidorRecords(
    {},
    {cigarName: 'Hoyo de Monterrey Epicure No. 2', readyOn: '2099-05-04'},
  );
  await signIn(page, await createMemberWithRecords(records));
  await openTab(page, 'Humidor');
  await pressButton(page, /^Pairings For/);
  await findText(page, 'Look for coffee again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pairings-coffee-error');
});
