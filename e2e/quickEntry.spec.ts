import {expect} from '@playwright/test';
import {readServerRecords} from '../dev/backend/serverData';
import {createTestMember} from '../dev/testing/testMembers';
import {
  blockResponses,
  findField,
  findText,
  openTab,
  pressButton,
  saveQuickEntry,
  signIn,
} from './support/appActions';
import {test} from './support/test';

test('acceptance 2: a 141-character line blocks the save until it is trimmed', async ({
  page,
}) => {
  await signIn(page, await createTestMember());
  await openTab(page, 'Diary');
  await pressButton(page, 'Quick entry');
  await findField(page, 'Cigar').fill('Montecristo No. 2');
  await page.getByRole('radio', {name: '4 stars'}).click();

  await findField(page, 'One line').fill('a'.repeat(141));
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'Keep it to 140 characters: remove 1.',
  );

  await findField(page, 'One line').fill('a'.repeat(140));
  await pressButton(page, 'Save');
  await expect(page.getByRole('img', {name: 'Rated 4 out of 5'})).toHaveCount(
    1,
  );
  await expect(findText(page, 'Montecristo No. 2')).toBeVisible();
});

test('acceptance 11: a tasting saved offline reaches the server on reconnect', async ({
  page,
  context,
}) => {
  const member = await createTestMember();
  await signIn(page, member);
  await context.setOffline(true);
  await saveQuickEntry(page, 'Bolívar Royal Coronas');
  await expect(findText(page, 'Not synced yet')).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => readServerRecords(member.id, 'tastings'))
    .toMatchObject([{cigarName: 'Bolívar Royal Coronas', rating: 4}]);
  await expect(findText(page, 'Not synced yet')).toBeHidden();
});

test('the app opens and lists a new entry on a connection that never answers', async ({
  page,
}) => {
  await signIn(page, await createTestMember());
  await blockResponses(page);
  await page.reload();

  await saveQuickEntry(page, 'Trinidad Reyes');

  await expect(findText(page, 'Trinidad Reyes')).toBeVisible();
});
