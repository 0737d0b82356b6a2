import {expect} from '@playwright/test';
import {adminAuth} from '../dev/backend/emulatorAdmin';
import {
  updateServerMember,
  writeServerRecords,
} from '../dev/backend/serverData';
import {buildTasting} from '../dev/testing/builders';
import {createTestMember} from '../dev/testing/testMembers';
import {
  findText,
  goOffline,
  openTab,
  signIn,
  submitCredentials,
} from './support/appActions';
import {test} from './support/test';

test('acceptance 1: wrong credentials are refused and create no account', async ({
  page,
}) => {
  await page.goto('/');

  await submitCredentials(page, 'unknown.user', 'wrong-password');

  await expect(findText(page, 'Incorrect details')).toBeVisible();
  await expect(
    adminAuth.getUserByEmail('unknown.user@members.anilla.example'),
  ).rejects.toMatchObject({code: 'auth/user-not-found'});
});

test('signing in offline asks for a connection', async ({page}) => {
  await page.goto('/');
  await goOffline(page);

  await submitCredentials(page, 'elena.marsh');

  await expect(findText(page, 'Connection needed')).toBeVisible();
});

test('a member who is suspended while signed in is signed out', async ({
  page,
}) => {
  const member = await createTestMember();
  await signIn(page, member);
  await findText(page, 'Log your first tasting').waitFor();

  await updateServerMember(member.id, {status: 'suspended'});

  await expect(
    findText(page, 'Account suspended — contact the club'),
  ).toBeVisible();
});

test('the seat card and diary open after an offline restart', async ({
  page,
}) => {
  const member = await createTestMember({seatNumber: '27'});
  await writeServerRecords(member.id, 'tastings', [
    buildTasting({cigarName: 'Trinidad Reyes'}),
  ]);
  await signIn(page, member);
  await findText(page, 'Trinidad Reyes').waitFor();

  await goOffline(page);
  await page.reload();

  await expect(findText(page, 'No. 27')).toBeVisible();
  await openTab(page, 'Diary');
  await expect(findText(page, 'Trinidad Reyes')).toBeVisible();
});
