import {ADMIN_ENVIRONMENT} from '../../dev/backend/adminEnvironment';
import {
  EMULATOR_APP_CONFIG,
  PROJECT_ID,
} from '../../dev/backend/emulatorSettings';
import {createProgram} from '../../scripts/admin/program';

Object.assign(process.env, ADMIN_ENVIRONMENT, {
  LOGIN_EMAIL_DOMAIN: EMULATOR_APP_CONFIG.loginEmailDomain,
});

/** Runs the CLI in this process, against the emulators, and returns its output. */
export async function runAdminCommand(...commandArguments: string[]) {
  const lines: string[] = [];
  await createProgram({log: line => lines.push(line)}).parseAsync(
    ['--project', PROJECT_ID, ...commandArguments],
    {from: 'user'},
  );
  return lines.join('\n');
}
