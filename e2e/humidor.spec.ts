import {expect} from '@playwright/test';
import {readServerRecords} from '../dev/backend/serverData';
import {buildHumidorRecords} from '../dev/testing/humidorBuilders';
import {createTestMember} from '../dev/testing/testMembers';
import {
  findField,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from './support/appActions';
import {
  createMemberWithRecords,
  openBox,
  openNewBoxForm,
  pickDate,
} from './support/humidorActions';
import {test} from './support/test';

async function fillNewBox(page) {
  const member = await createTestMember();
  await signIn(page, member);
  await openNewBoxForm(page);
  await findField(page, 'Cigar').fill('House Blend');
  await findField(page, 'Quantity').fill('10');
  return member;
}

async function editLocation(page, location) {
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit box');
  await findField(page, 'Location').fill(location);
  await pressButton(page, 'Save');
}

test('acceptance 3: stock cannot fall below zero', async ({page}) => {
  const records = buildHumidorRecords({quantity: 10});
  await signIn(page, await createMemberWithRecords(records));
  await openBox(page, /^Serie D No. 4/);
  await pressButton(page, 'Take out');

  await findField(page, 'How many').fill('11');
  await pressButton(page, 'Take out');
  await expect(page.getByRole('alert')).toHaveText('Only 10 left');

  await findField(page, 'How many').fill('2');
  await pressButton(page, 'Take out');
  await expect(page.getByRole('group', {name: '8 of 10 left'})).toBeVisible();
});

test('acceptance 4: Home lists a box that is ready today', async ({page}) => {
  await fillNewBox(page);

  await pressButton(page, 'Save');
  await openTab(page, 'Home');

  await expect(page.getByRole('group', {name: 'Ready today'})).toContainText(
    'House Blend',
  );
});

test('a box keeps its dates when it is saved in Havana and then in Auckland', async ({
  page,
}) => {
  const devTools = await page.context().newCDPSession(page);
  const setTimeZone = timezoneId =>
    devTools.send('Emulation.setTimezoneOverride', {timezoneId});
  await setTimeZone('America/Havana');
  const member = await fillNewBox(page);
  await pickDate(page, 'Purchase date', '2027-03-01');
  await pressButton(page, 'Save');
  await openBox(page, /^House Blend/);

  await editLocation(page, 'Hotel');
  await editLocation(page, 'Suitcase');
  await setTimeZone('Pacific/Auckland');
  await editLocation(page, 'Cabinet');

  await expect
    .poll(() => readServerRecords(member.id, 'boxes'))
    .toMatchObject([
      {location: 'Cabinet', purchasedOn: '2027-03-01', readyOn: '2027-03-01'},
    ]);
});
