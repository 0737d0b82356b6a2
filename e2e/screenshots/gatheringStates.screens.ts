// These states log warnings, so the tests do not use the fixture that fails on one.
import {test} from '@playwright/test';
import {SEED_LOGINS} from '../../dev/seed/logins';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  findText,
  goOffline,
  openMenuRow,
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
import {openGathering} from '../support/gatheringActions';

test('gathering without a reply, and a failed calendar item', async ({
  page,
}) => {
  await signIn(page, await createTestMember());
  await openGathering(page, {title: 'Rum and Robustos'});
  await captureScreen(page, 'gathering-no-reply');
  await pressButton(page, 'Agenda');
  await pressButton(page, 'Agenda');
  await page.evaluate(() =>
    window.fakeGateways.calendar.state.setState({
      rejectedTitles: ['Rum and Robustos: Two robustos'],
    }),
  );
  await pressButton(page, 'Add to calendar');
  await findText(page, /^Could not add/).waitFor();
  await captureScreen(page, 'gathering-calendar-failure');
});

test('gatherings that have not loaded', async ({page}) => {
  await blockFirestore(page);
  await disableRequestTimeouts(page);
  await signIn(page, SEED_LOGINS.newMember);
  await openTab(page, 'The Table');
  await captureScreen(page, 'gatherings-loading');
  await goOffline(page);
  await findText(page, 'You are offline').waitFor();
  await captureScreen(page, 'gatherings-offline-no-cache');
});

test('gatherings that cannot load', async ({page}) => {
  // The rules deny an unlisted collection.
  await redirectQueries(page, /gatherings/g, 'unlisted');
  await signIn(page, SEED_LOGINS.newMember);
  await openTab(page, 'The Table');
  await findText(page, 'Could not load the gatherings').waitFor();
  await captureScreen(page, 'gatherings-error');
});

test('no gatherings', async ({page}) => {
  // No lounge is a valid gathering.
  await redirectQueries(page, /gatherings/g, 'lounges');
  await signIn(page, SEED_LOGINS.staff);
  await findText(page, 'No gathering scheduled').waitFor();
  await captureScreen(page, 'gatherings-home-empty');
  await openTab(page, 'The Table');
  await captureScreen(page, 'gatherings-empty');
  await openMenuRow(page, 'Door Scan');
  await captureScreen(page, 'door-scan-empty');
});
