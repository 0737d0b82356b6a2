import {expect} from '@playwright/test';
import {readServerRsvp} from '../dev/backend/serverGatherings';
import {buildAttendees} from '../dev/testing/gatheringBuilders';
import {
  closeTestClients,
  createSignedInClient,
} from '../dev/testing/testClients';
import {
  createTestGathering,
  deleteTestGatherings,
} from '../dev/testing/testGatherings';
import {createTestMember} from '../dev/testing/testMembers';
import {replyToGatheringContract} from '../src/models/callables/gatherings';
import {callFunction} from '../src/services/callableService';
import {REQUEST_TIMEOUT_MS} from '../src/services/request';
import {
  blockResponses,
  findText,
  goOffline,
  goOnline,
  pressButton,
  signIn,
} from './support/appActions';
import {
  decodeDisplayedPass,
  openGathering,
  openPassScanner,
  pressReply,
  scanCode,
} from './support/gatheringActions';
import {test} from './support/test';

test.afterEach(() => Promise.all([deleteTestGatherings(), closeTestClients()]));

test('acceptance 6 and 7: a waitlisted member accepts a seat that comes free', async ({
  page,
}) => {
  const member = await createTestMember();
  const seatHolder = await createTestMember();
  const gathering = await createTestGathering(
    {capacity: 1},
    buildAttendees({[seatHolder.id]: 'going'}),
  );
  await signIn(page, member);
  await openGathering(page, gathering);

  await pressReply(page, 'Going');
  await expect(findText(page, '1st on the waiting list')).toBeVisible();

  await callFunction(
    await createSignedInClient(seatHolder),
    replyToGatheringContract,
    {gatheringId: gathering.id, reply: 'not_going'},
  );
  await pressButton(page, 'Accept place');

  await expect(findText(page, 'Your seat is confirmed.')).toBeVisible();
  expect(await readServerRsvp(gathering.id, member.id)).toMatchObject({
    state: 'going',
  });
});

test('acceptance 8: two presses add a three-item agenda once', async ({
  page,
}) => {
  const member = await createTestMember();
  const gathering = await createTestGathering();
  await signIn(page, member);
  await openGathering(page, gathering);
  await expect(findText(page, 'Lusitanias, with rum')).toBeInViewport();

  await pressButton(page, 'Add to calendar');
  await expect(
    findText(page, '3 events added to your calendar.'),
  ).toBeVisible();
  await pressButton(page, 'Add to calendar');
  await expect(findText(page, '3 events were already there.')).toBeVisible();

  const {events} = await page.evaluate(() =>
    window.fakeGateways.calendar.state.getState(),
  );
  expect(events).toHaveLength(3);
  await expect
    .poll(() =>
      readServerRsvp(gathering.id, member.id).then(
        rsvp => rsvp?.calendarEventIds.item1 ?? '',
      ),
    )
    .toContain(`:${events[0].id}`);
});

test('acceptance 9: refused calendar access is explained', async ({page}) => {
  const gathering = await createTestGathering();
  await signIn(page, await createTestMember());
  await page.evaluate(() =>
    window.fakeGateways.calendar.state.setState({isAccessGranted: false}),
  );
  await openGathering(page, gathering);

  await pressButton(page, 'Add to calendar');

  await expect(
    findText(page, 'Calendar access is off — enable it in Settings'),
  ).toBeVisible();
});

test('acceptance 10: a pass drawn offline in the dark theme checks in once', async ({
  page: staffPage,
  browser,
}) => {
  const member = await createTestMember({
    displayName: 'Nora Vidal',
    seatNumber: '41',
  });
  const gathering = await createTestGathering();
  const memberPage = await browser.newPage({colorScheme: 'dark'});
  await signIn(memberPage, member);
  await openGathering(memberPage, gathering);
  await pressReply(memberPage, 'Going');
  await findText(memberPage, 'Your seat is confirmed.').waitFor();
  await signIn(staffPage, await createTestMember({role: 'staff'}));
  await openPassScanner(staffPage, gathering);

  await goOffline(memberPage);
  await memberPage.reload();
  await openGathering(memberPage, gathering);
  await pressButton(memberPage, 'Pass');
  const pass = await decodeDisplayedPass(memberPage);
  await memberPage.close();
  expect(pass.marginColor).toEqual([255, 255, 255]);
  expect(pass.marginModuleCount).toBeGreaterThanOrEqual(4);

  await scanCode(staffPage, pass.code);
  await expect(findText(staffPage, 'Nora Vidal')).toBeVisible();
  await expect(findText(staffPage, 'Seat No. 41')).toBeVisible();

  await pressButton(staffPage, 'Scan next');
  await scanCode(staffPage, pass.code);
  await expect(findText(staffPage, 'Already checked in')).toBeVisible();
});

test('a reply on a connection that never answers times out and is not replayed', async ({
  page,
}) => {
  const gathering = await createTestGathering();
  const sentReplies: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/replyToGathering')) {
      sentReplies.push(request.postDataJSON().data.reply);
    }
  });
  await page.clock.install();
  await signIn(page, await createTestMember());
  await openGathering(page, gathering);
  await blockResponses(page);

  await pressReply(page, 'Going');
  await expect.poll(() => sentReplies).toEqual(['going']);
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(findText(page, 'Connection needed')).toBeVisible();

  await goOffline(page);
  await goOnline(page);
  await pressReply(page, 'Not going');
  await expect(findText(page, /^You can change your reply/)).toBeVisible();
  expect(sentReplies).toEqual(['going', 'not_going']);
});
