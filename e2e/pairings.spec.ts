import {expect} from '@playwright/test';
import {buildHumidorRecords} from '../dev/testing/humidorBuilders';
import {findText, goOffline, openMenuRow, signIn} from './support/appActions';
import {createMemberWithRecords} from './support/humidorActions';
import {test} from './support/test';

function findFirstChoice(page) {
  return page.getByRole('button', {name: /^First choice.*Serie D No. 4/});
}

test.beforeEach(async ({page}) => {
  await signIn(page, await createMemberWithRecords(buildHumidorRecords({})));
  await findText(page, 'Ready today').waitFor();
});

test('a suggestion has a coffee that is credited to the provider', async ({
  page,
}) => {
  await openMenuRow(page, 'Pairings');

  await expect(findFirstChoice(page)).toContainText(
    'Moka pot · from Harbour Roasters',
  );
});

test('offline, a suggestion is shown without its coffee', async ({page}) => {
  await goOffline(page);

  await openMenuRow(page, 'Pairings');

  await expect(findFirstChoice(page)).toContainText(
    'Coffee pairings unavailable',
  );
});
