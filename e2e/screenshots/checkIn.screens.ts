import type {Page, Route} from '@playwright/test';
import {SEED_LOGINS} from '../../dev/seed/logins';
import {buildSeedPassCode} from '../../dev/seed/passTokens';
import {buildAttendees} from '../../dev/testing/gatheringBuilders';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../../dev/testing/testGatherings';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  findText,
  goOffline,
  openMenuRow,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {
  openGathering,
  openPassScanner,
  scanCode,
  selectScannedGathering,
} from '../support/gatheringActions';
import {test} from '../support/test';

const LONG_NAME =
  'María de las Mercedes Fernández de Córdoba y Álvarez de Toledo, Marchioness of San Juan y Martínez and of Vuelta Abajo';

test.afterEach(() => deleteTestGatherings());

async function createGatheringWithAttendees(title: string) {
  const longNameMember = await createTestMember({
    displayName: LONG_NAME,
    seatNumber: null,
  });
  const gathering = await createTestGathering(
    {title, capacity: 5},
    buildAttendees({
      guest0: 'going',
      guest1: 'going',
      [longNameMember.id]: 'going',
      guest2: 'checked_in',
      guest3: 'offered',
      guest4: 'waitlisted',
      guest5: 'waitlisted',
    }),
  );
  return {gathering, longNameMemberId: longNameMember.id};
}

async function captureScan(page: Page, code: string, name: string) {
  await scanCode(page, code);
  await findText(page, /^Scan (next|again)$/).waitFor();
  await captureScreen(page, name);
  await pressButton(page, /^Scan (next|again)$/);
}

test('camera states', async ({page}) => {
  await signIn(page, SEED_LOGINS.staff);
  await openMenuRow(page, 'Door Scan');
  await findText(page, 'Allow camera').waitFor();
  await captureScreen(page, 'door-scan-permission');
  await page.evaluate(() =>
    window.fakeGateways.scanner.state.setState({permission: 'denied'}),
  );
  await pressButton(page, 'Allow camera');
  await captureScreen(page, 'door-scan-denied');
  await page.evaluate(() =>
    window.fakeGateways.scanner.state.setState({
      permission: 'granted',
      isCameraAvailable: false,
    }),
  );
  await page.reload();
  await openMenuRow(page, 'Door Scan');
  await findText(page, 'Camera unavailable').waitFor();
  await captureScreen(page, 'door-scan-unavailable');
  await pressButton(page, /^Change gathering/);
  await captureScreen(page, 'door-scan-gatherings');
});

test('scan results', async ({page}) => {
  const {gathering, longNameMemberId} =
    await createGatheringWithAttendees('The Harvest Supper');
  const code = buildSeedPassCode(gathering.id, 'guest0');
  await signIn(page, SEED_LOGINS.staff);
  await openPassScanner(page, gathering);
  await captureScreen(page, 'door-scan');
  const pendingRoute = new Promise<Route>(resolve =>
    page.route(/checkInMember/, resolve, {times: 1}),
  );
  await scanCode(page, buildSeedPassCode(gathering.id, longNameMemberId));
  await captureScreen(page, 'door-scan-pending');
  await (await pendingRoute).continue();
  await findText(page, 'Scan next').waitFor();
  await captureScreen(page, 'door-scan-long-name');
  await pressButton(page, 'Scan next');
  await captureScan(page, code, 'door-scan-checked-in');
  await captureScan(page, code, 'door-scan-repeated');
  await captureScan(
    page,
    buildSeedPassCode('rumAndRobustos', 'guest1'),
    'door-scan-other-gathering',
  );
  await pressButton(page, 'Simulate');
  await pressSheetButton(page, 'A code that is not a pass');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await captureScreen(page, 'door-scan-invalid');
  await pressButton(page, 'Scan next');
  await goOffline(page);
  await captureScan(page, code, 'door-scan-offline');
  await selectScannedGathering(page, {title: 'Rum and Robustos'});
  await captureScreen(page, 'door-scan-not-open');
});

test('attendee list', async ({page}) => {
  const {gathering} = await createGatheringWithAttendees(
    'The Founders’ Dinner',
  );
  const emptyGathering = await createTestGathering({title: 'The Summer Party'});
  await signIn(page, SEED_LOGINS.staff);
  await openGathering(page, emptyGathering);
  const pendingRoute = new Promise<Route>(resolve =>
    page.route(/listAttendees/, resolve),
  );
  await pressButton(page, 'Guest list');
  await captureScreen(page, 'guest-list-loading');
  await (
    await pendingRoute
  ).fulfill({status: 500, headers: {'access-control-allow-origin': '*'}});
  await findText(page, 'Try again').waitFor();
  await captureScreen(page, 'guest-list-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await findText(page, 'No guests yet').waitFor();
  await captureScreen(page, 'guest-list-empty');
  await page.reload();
  await openGathering(page, gathering);
  await pressButton(page, 'Guest list');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'guest-list');
  await page.getByRole('searchbox').fill('Zino');
  await captureScreen(page, 'guest-list-no-results');
  await page.getByRole('searchbox').fill('lin');
  await pressButton(page, 'Remove Henrik Lindqvist');
  await captureScreen(page, 'guest-list-removal');
  await pressSheetButton(page, 'Cancel');
  await goOffline(page);
  await captureScreen(page, 'guest-list-offline');
});
