import {adminFirestore} from '../../dev/backend/emulatorAdmin';
import {
  writeServerDocuments,
  writeServerRecords,
} from '../../dev/backend/serverData';
import {SEED_LOGINS} from '../../dev/seed/logins';
import {
  buildAcademyModule,
  buildLesson,
  buildLetter,
  buildLounge,
} from '../../dev/testing/clubBuilders';
import {createTestMember} from '../../dev/testing/testMembers';
import {buildProgressId} from '../../src/services/lessonProgressService';
import {
  findText,
  goOffline,
  openMenuRow,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {scrollToText} from '../support/diaryActions';
import {test} from '../support/test';

// The last test adds club content, which the others must not see.
test.describe.configure({mode: 'default'});

test('lounges', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await pressButton(page, 'Open menu');
  await findText(page, '42%').waitFor();
  await captureScreen(page, 'club-menu');
  await pressButton(page, /^Places/);
  await page.getByRole('button', {name: 'Madrid: 3 lounges'}).waitFor();
  await captureScreen(page, 'lounges');
  await pressButton(page, 'Madrid: 3 lounges');
  await goOffline(page);
  await captureScreen(page, 'lounges-selected-offline');
  // A real click scrolls the sheet's hidden overflow if the sheet is still animating.
  await page.getByRole('button', {name: 'Show all'}).dispatchEvent('click');
  await page
    .getByRole('button', {name: 'Expand the list'})
    .dispatchEvent('click');
  await page.getByRole('button', {name: 'Show the map'}).waitFor();
  await captureScreen(page, 'lounges-list');
});

test('academy', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openMenuRow(page, 'Academy');
  await findText(page, 'Up next').waitFor();
  await captureScreen(page, 'academy');
  await pressButton(page, 'Reading a box code');
  await captureScreen(page, 'lesson');
});

test('a lesson completed offline', async ({page}) => {
  await signIn(page, await createTestMember());
  await openMenuRow(page, 'Academy');
  await findText(page, 'Up next').waitFor();
  await goOffline(page);
  await captureScreen(page, 'academy-offline');
  await pressButton(page, 'Wrapper, binder and filler');
  await pressButton(page, 'Mark complete');
  await captureScreen(page, 'lesson-complete-offline');
});

test('a completed academy', async ({page}) => {
  const member = await createTestMember();
  const lessons = await adminFirestore.collection('lessons').listDocuments();
  await writeServerRecords(
    member.id,
    'progress',
    lessons.map(({id: lessonId}) => ({
      id: buildProgressId(member.id, lessonId),
      lessonId,
      completedAt: Date.now(),
      updatedAt: Date.now(),
    })),
  );
  await signIn(page, member);
  await openMenuRow(page, 'Academy');
  await findText(page, 'Every lesson read').waitFor();
  await captureScreen(page, 'academy-complete');
});

test('letters', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await openMenuRow(page, 'Letters');
  await pressButton(page, /A word about guests/);
  await captureScreen(page, 'letter-list-and-link');
  await pressButton(page, 'Back');
  await pressButton(page, /On leaving a box alone/);
  await captureScreen(page, 'letter');
  await pressButton(page, 'Back');
  await captureScreen(page, 'letters');
  await goOffline(page);
  await captureScreen(page, 'letters-offline');
});

// One line with escaped line breaks, as staff enter it in the console.
const CONSOLE_BODY = [
  '<p>Dear members, the <b>spring list</b> is in.<br>See <a href="https://anilla.example">the website</a>.</p>',
  '## The list',
  '| Cigar | Vitola | Length | Ring | Strength |',
  '|---|---|---|---|---|',
  '| Montecristo No. 2 | Pirámides | 156 mm | 52 | Medium<br>to full |',
  '| Partagás Lusitanias | Prominentes | 194 mm | | Full |',
  '',
  '![A cabinet of fifty](https://anilla.example/cabinet.jpg)',
  '',
  'Order by Friday.',
  '---',
  'Inés Duarte',
  'For the committee',
].join('\\n');

test.describe('with 120-character names', () => {
  const id = 'screenshot-long-name';
  const name = 'The Gran Salón of the Honourable Company of Rollers '
    .repeat(3)
    .slice(0, 120);
  const documents = Object.entries({
    lounges: buildLounge({id, name, city: 'Artemisa', lat: 22.81, lng: -82.76}),
    academyModules: buildAcademyModule({id, title: name, order: 0}),
    lessons: buildLesson({id, moduleId: id, title: name}),
    letters: buildLetter({id, title: name, body: CONSOLE_BODY}),
  });

  test.beforeEach(() =>
    Promise.all(
      documents.map(([collection, document]) =>
        writeServerDocuments(collection, [document]),
      ),
    ),
  );
  test.afterEach(() =>
    Promise.all(
      documents.map(([collection]) =>
        adminFirestore.doc(`${collection}/${id}`).delete(),
      ),
    ),
  );

  test('club content', async ({page}) => {
    await signIn(page, SEED_LOGINS.collector);
    await openMenuRow(page, 'Places');
    await page.getByRole('button', {name: 'Artemisa: 1 lounge'}).waitFor();
    await captureScreen(page, 'lounges-long-name');
    await pressButton(page, 'Back');
    await pressButton(page, /^Academy/);
    await captureScreen(page, 'academy-long-name');
    await pressButton(page, 'Back');
    await pressButton(page, /^Letters/);
    await pressButton(page, /The Gran Salón/);
    await captureScreen(page, 'letter-long-name');
    await scrollToText(page, 'The list');
    await captureScreen(page, 'letter-from-console');
  });
});
