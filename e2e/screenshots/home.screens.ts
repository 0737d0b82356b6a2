import {SEED_LOGINS} from '../../dev/seed/logins';
import {findText, goOffline, pressButton, signIn} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/test';

test('home and menu of a collector', async ({page}) => {
  await signIn(page, SEED_LOGINS.collector);
  await findText(page, /Last tasting/).waitFor();
  await captureScreen(page, 'home');
  await pressButton(page, 'Open menu');
  await captureScreen(page, 'menu');
});

test('home of a new member', async ({page}) => {
  await signIn(page, SEED_LOGINS.newMember);
  await findText(page, 'Log your first tasting').waitFor();
  await goOffline(page);
  await captureScreen(page, 'home-empty-offline');
});
