import {range} from 'es-toolkit/math';
import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {writeServerDocuments} from '../../dev/backend/serverData';
import {SEED_LOGINS} from '../../dev/seed/logins';
import {
  buildDeskMessage,
  buildDeskThread,
} from '../../dev/testing/clubBuilders';
import {createTestMember} from '../../dev/testing/testMembers';
import {
  findField,
  findText,
  goOffline,
  openMenuRow,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/test';

test('desk threads', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openMenuRow(page, 'Club desk');
  await findText(page, 'New reply').waitFor();
  await captureScreen(page, 'desk');
  await pressButton(page, /^A cutter left behind/);
  await captureScreen(page, 'desk-thread-closed');
  await pressButton(page, 'Back');
  await pressButton(page, /^A guest for dinner/);
  await captureScreen(page, 'desk-thread');
  await goOffline(page);
  await findField(page, 'Write a reply').fill('Her name is Marta Quiroga.');
  await pressButton(page, 'Send');
  await captureScreen(page, 'desk-thread-offline');
  await pressButton(page, 'More actions');
  await findText(page, 'Close thread').waitFor();
  await captureScreen(page, 'desk-thread-menu');
});

test('new desk request', async ({page}) => {
  await signIn(page, await createTestMember());
  await openMenuRow(page, 'Club desk');
  await pressButton(page, 'New request');
  await captureScreen(page, 'desk-new');
  await pressButton(page, 'Send to the desk');
  await captureScreen(page, 'desk-new-invalid');
  await findField(page, 'Subject').fill('A locker');
  await findField(page, 'Message').fill('Is one free from March?');
  await goOffline(page);
  await pressButton(page, 'Send to the desk');
  await captureScreen(page, 'desk-new-offline');
});

test('desk inbox', async ({page}) => {
  await writeServerDocuments('deskThreads', [
    buildDeskThread({
      id: 'screenshot-full-thread',
      memberName: 'María de los Ángeles Fernández de Córdoba y '
        .repeat(3)
        .slice(0, 120),
      subject: 'About the cabinet that arrived from Geneva '
        .repeat(3)
        .slice(0, 120),
      status: 'closed',
      messages: range(100).map(index =>
        buildDeskMessage({from: index % 2 ? 'staff' : 'member'}),
      ),
    }),
  ]);
  await signIn(page, SEED_LOGINS.staff);
  await openMenuRow(page, 'Desk Inbox');
  await findText(page, 'When are seats given out?').waitFor();
  await captureScreen(page, 'desk-inbox');
  await pressButton(page, /When are seats given out/);
  await findField(page, 'Write a reply').waitFor();
  await captureScreen(page, 'desk-inbox-thread');
  await pressButton(page, 'Back');
  await page.getByRole('radio', {name: 'Closed'}).click();
  await findText(page, /^About the cabinet/).waitFor();
  await captureScreen(page, 'desk-inbox-long-name');
  await pressButton(page, /About the cabinet/);
  await findText(page, /^This thread has reached/).waitFor();
  await captureScreen(page, 'desk-thread-full');
  await adminFirestore.doc('deskThreads/screenshot-full-thread').delete();
});
