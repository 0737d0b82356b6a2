import {SEED_LOGINS} from '../../dev/seed/logins';
import {buildTasting} from '../../dev/testing/builders';
import {buildHumidorRecords} from '../../dev/testing/humidorBuilders';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  findField,
  findText,
  goOffline,
  openTab,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {
  captureScrolledScreen,
  LONG_CIGAR_NAME,
  LONG_LINE,
} from '../support/diaryActions';
import {createMemberWithRecords} from '../support/humidorActions';
import {test} from '../support/test';

test('home and menu of a collector', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await findText(page, /Last tasting/).waitFor();
  await findText(page, 'Ready today').waitFor();
  await captureScreen(page, 'home');
  await captureScrolledScreen(page, 'home-scrolled', /Last tasting/);
  await pressButton(page, 'Open menu');
  await captureScreen(page, 'menu');
});

test('menu of staff', async ({page}) => {
  await signIn(page, SEED_LOGINS.staff);
  await pressButton(page, 'Open menu');
  await captureScreen(page, 'menu-staff');
});

test('menu with a three-digit seat', async ({page}) => {
  await signIn(page, await createTestMember({seatNumber: '288'}));
  await pressButton(page, 'Open menu');
  await captureScreen(page, 'menu-long-seat');
});

test('home with long names and a draft', async ({page}) => {
  const cigarName = LONG_CIGAR_NAME;
  const member = await createMemberWithRecords({
    tastings: [buildTasting({cigarName, line: LONG_LINE})],
    ...buildHumidorRecords({cigarName}, {}),
  });
  await signIn(page, member);
  await captureScrolledScreen(page, 'home-long', 'Ready today');
  await openTab(page, 'Diary');
  await pressButton(page, 'Full tasting');
  await findField(page, 'Cigar').fill(cigarName);
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  // A second press scrolls to the top.
  await openTab(page, 'Home');
  await captureScreen(page, 'home-draft');
});

test('home of a new member', async ({page}) => {
  await signIn(page, SEED_LOGINS.newMember);
  await findText(page, 'Log your first tasting').waitFor();
  await goOffline(page);
  await captureScreen(page, 'home-empty-offline');
});
