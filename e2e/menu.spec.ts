import {expect} from '@playwright/test';
import {createTestMember} from '../dev/testing/testMembers';
import {pressButton, signIn} from './support/appActions';
import {test} from './support/test';

test('the drawer closes when a screen above it selects a tab', async ({
  page,
}) => {
  await signIn(page, await createTestMember());
  await pressButton(page, 'Open menu');
  await page.evaluate(() =>
    window.fakeGateways.notifications.pressNotification({
      target: {name: 'GatheringDetail', params: {gatheringId: 'deleted'}},
    }),
  );

  await pressButton(page, 'See The Table');

  await expect(
    page.getByRole('heading', {name: 'The Table', exact: true}),
  ).toBeInViewport();
});
