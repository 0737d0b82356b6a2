import type {Page} from '@playwright/test';
import {millisecondsInDay} from 'date-fns/constants';
import {SEED_LOGINS} from '../../dev/seed/logins';
import {buildAgenda, buildAttendees} from '../../dev/testing/gatheringBuilders';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../../dev/testing/testGatherings';
import {createTestMember} from '../../dev/testing/testMembers';
import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {
  findText,
  goOffline,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {openGathering, pressReply} from '../support/gatheringActions';
import {test} from '../support/test';

const LONG_NAME =
  'An Evening in Honour of the Rollers, Blenders and Growers of the Vuelta Abajo, with Their Families and Their Old Friends';

// The later tests add gatherings, which the earlier ones must not see.
test.describe.configure({mode: 'default'});
test.afterEach(() => deleteTestGatherings());

async function captureGathering(page: Page, title: string, name: string) {
  await openGathering(page, {title});
  await captureScreen(page, name);
  await pressButton(page, 'Back');
}

test('gathering list', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await findText(page, 'Accept place').waitFor();
  await captureScreen(page, 'gatherings-home');
  await openTab(page, 'The Table');
  await captureScreen(page, 'gatherings');
  await pressButton(page, 'Past gatherings');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'gatherings-past');
  await pressButton(page, /The Blind Tasting/);
  await captureScreen(page, 'gathering-ended');
  await pressButton(page, 'Back');
  await page.getByRole('radio', {name: 'Month'}).click();
  await captureScreen(page, 'gatherings-month');
  await goOffline(page);
  await pressButton(page, 'Next month');
  await captureScreen(page, 'gatherings-month-offline');
  await page.getByRole('button', {name: 'Next month'}).click({clickCount: 3});
  await findText(page, /^No gatherings in/).waitFor();
  await captureScreen(page, 'gatherings-month-empty');
});

test('gathering detail and pass', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await captureGathering(page, 'Vintage Partagás Night', 'gathering-offer');
  await captureGathering(
    page,
    'An Evening with a Roller',
    'gathering-waitlisted',
  );
  await captureGathering(page, 'Opening of the Terrace', 'gathering-cancelled');
  await openGathering(page, {title: 'The Winter Table'});
  await captureScreen(page, 'gathering');
  await pressReply(page, 'Not going');
  await captureScreen(page, 'gathering-withdrawal');
  await pressSheetButton(page, 'Keep my seat');
  await pressButton(page, 'Pass');
  await captureScreen(page, 'pass');
});

test('long names and pass states', async ({page}) => {
  const member = await createTestMember({displayName: LONG_NAME});
  const gathering = await createTestGathering(
    {
      title: LONG_NAME,
      venue: LONG_NAME,
      agenda: buildAgenda(Date.now(), {[LONG_NAME]: 60}),
    },
    buildAttendees({[member.id]: 'checked_in'}),
  );
  const laterGathering = await createTestGathering(
    {title: 'The Spring Auction', startsAt: Date.now() + 9 * millisecondsInDay},
    buildAttendees({[member.id]: 'going'}),
  );
  await signIn(page, member);
  await openTab(page, 'The Table');
  await captureScreen(page, 'gatherings-long-name');
  await openGathering(page, gathering);
  await captureScreen(page, 'gathering-long-name');
  await pressButton(page, 'Pass');
  await captureScreen(page, 'pass-checked-in-long-name');
  await page.reload();
  await openGathering(page, laterGathering);
  await page.evaluate(() =>
    window.fakeGateways.calendar.state.setState({isAccessGranted: false}),
  );
  await pressButton(page, 'Agenda');
  await pressButton(page, 'Add to calendar');
  await captureScreen(page, 'gathering-calendar-denied');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Pass');
  await captureScreen(page, 'pass-not-open');
  await adminFirestore
    .doc(`gatherings/${laterGathering.id}`)
    .update({status: 'cancelled'});
  await findText(page, 'No pass to show').waitFor();
  await captureScreen(page, 'pass-unavailable');
  await pressButton(page, 'See the gathering');
  await deleteTestGatherings();
  await findText(page, 'Gathering not found').waitFor();
  await captureScreen(page, 'gathering-missing');
});

test('a full multi-day gathering', async ({page}) => {
  const startsAt = Date.now() + 2 * millisecondsInDay;
  const gathering = await createTestGathering(
    {
      title: 'A Weekend in Jerez',
      startsAt,
      endsAt: startsAt + 2 * millisecondsInDay,
      venue: '',
      capacity: 1,
    },
    buildAttendees({guest0: 'going'}),
  );
  await signIn(page, await createTestMember({role: 'staff'}));
  await openGathering(page, gathering);
  await captureScreen(page, 'gathering-multi-day-full');
  await goOffline(page);
  await captureScreen(page, 'gathering-offline');
  await pressButton(page, 'Back');
  await page.getByRole('radio', {name: 'Month'}).click();
  await captureScreen(page, 'gatherings-month-multi-day');
});
