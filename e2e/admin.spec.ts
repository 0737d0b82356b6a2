import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect, type Page} from '@playwright/test';
import {ADMIN_ENVIRONMENT} from '../dev/backend/adminEnvironment';
import {EMULATOR_APP_CONFIG, PROJECT_ID} from '../dev/backend/emulatorSettings';
import {generateId} from '../src/services/ids';
import {findText, pressButton, submitCredentials} from './support/appActions';
import {test} from './support/test';

async function runAdminScript(...commandArguments: string[]) {
  const {stdout} = await promisify(execFile)(
    'npm',
    ['run', 'admin', '--', '--project', PROJECT_ID, ...commandArguments],
    {
      env: {
        ...process.env,
        ...ADMIN_ENVIRONMENT,
        LOGIN_EMAIL_DOMAIN: EMULATOR_APP_CONFIG.loginEmailDomain,
      },
    },
  );
  return stdout;
}

async function signInAsNewMember(page: Page, username: string) {
  const output = await runAdminScript(
    'create-member',
    username,
    '--name',
    'Ana Ruiz',
  );
  await page.goto('/');
  await submitCredentials(page, username, /^Password: (\S+)$/m.exec(output)[1]);
  await pressButton(page, 'I am of legal smoking age');
  await expect(findText(page, /^Good \w+, Ana$/)).toBeVisible();
}

test('a member created with the CLI is signed in until the CLI suspends them', async ({
  page,
}) => {
  const username = `cli.${generateId().toLowerCase()}`;
  await signInAsNewMember(page, username);

  await runAdminScript('update-member', username, '--status', 'suspended');

  await expect(
    findText(page, 'Account suspended — contact the club'),
  ).toBeVisible();
});
