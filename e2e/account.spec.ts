import {expect} from '@playwright/test';
import {writeServerRecords} from '../dev/backend/serverData';
import {countOwnedDocuments, requestDeletion} from '../dev/testing/accountData';
import {buildBox, buildTasting} from '../dev/testing/builders';
import {
  closeTestClients,
  createSignedInClient,
} from '../dev/testing/testClients';
import {createTestMember} from '../dev/testing/testMembers';
import {EMULATOR_PORTS} from '../dev/backend/emulatorSettings';
import {
  findField,
  findText,
  pressButton,
  saveQuickEntry,
  signIn,
  submitCredentials,
} from './support/appActions';
import {test} from './support/test';

/** Records stay pending, while Auth and the callables still answer. */
function abortFirestoreRequests(page) {
  return page.route(new RegExp(`:${EMULATOR_PORTS.firestore}/`), route =>
    route.abort(),
  );
}

/** In the preview, each AsyncStorage database is an IndexedDB database with one object store. */
function countStoredValues(page, memberId) {
  return page.evaluate(async databaseName => {
    const waitForResult = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await waitForResult(indexedDB.open(databaseName));
    const [storeName] = database.objectStoreNames;
    return waitForResult(
      database.transaction(storeName).objectStore(storeName).count(),
    );
  }, `member-${memberId}`);
}

test('acceptance 12: after deletion, signing in fails and no records remain', async ({
  page,
}) => {
  const member = await createTestMember({
    notifyPrefs: {gatherings: false, letters: false},
  });
  await writeServerRecords(member.id, 'tastings', [buildTasting()]);
  await writeServerRecords(member.id, 'boxes', [buildBox()]);
  await signIn(page, member);
  await pressButton(page, 'Your account');
  await pressButton(page, 'Delete account');

  await findField(page, 'Type DELETE to confirm').fill('DELETE');
  await Promise.all([
    page.waitForResponse(/deleteAccount$/),
    pressButton(page, 'Delete my account'),
  ]);

  await findText(page, 'This account has been deleted').waitFor();
  await submitCredentials(page, member.username);
  await expect(findText(page, 'Incorrect details')).toBeVisible();
  expect(await countOwnedDocuments(member.id)).toBe(0);
  expect(await countStoredValues(page, member.id)).toBe(0);
});

test('a phone that was closed during the deletion is erased at its next launch', async ({
  page,
}) => {
  const member = await createTestMember();
  await abortFirestoreRequests(page);
  await signIn(page, member);
  await saveQuickEntry(page, 'Unsynced cigar');
  await page.goto('about:blank');
  await requestDeletion(await createSignedInClient(member));
  await closeTestClients();

  await page.goto('/');

  await expect(findText(page, 'This account has been deleted')).toBeVisible();
  expect(await countStoredValues(page, member.id)).toBe(0);
});

test('the export holds identical text and the unsynced record', async ({
  page,
}) => {
  const thirds = ['Café, "crème"', 'Line one\nline two', 'Añejo \\ 🥃'];
  const member = await createTestMember();
  await writeServerRecords(member.id, 'tastings', [
    buildTasting({kind: 'full', thirds}),
  ]);
  await abortFirestoreRequests(page);
  await signIn(page, member);
  await saveQuickEntry(page, 'Unsynced cigar');
  await pressButton(page, 'Your account');

  await pressButton(page, /^Export your records/);

  const fileText = await page.waitForFunction(
    () => window.fakeGateways.share.sharedFiles[0]?.text,
  );
  expect(JSON.parse(await fileText.jsonValue())).toMatchObject({
    version: 1,
    collections: {tastings: [{thirds}, {cigarName: 'Unsynced cigar'}]},
  });
});
