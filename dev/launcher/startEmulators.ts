import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {mapValues} from 'es-toolkit/object';
import firebaseConfig from '../../firebase.json';
import {NO_METADATA_ENVIRONMENT} from '../backend/adminEnvironment';
import {
  EMULATOR_PORTS,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../backend/emulatorSettings';
import {requireExecutable, requireFreePorts} from './prerequisites';
import {startService} from './services';

const CLI_CONFIG_DIRECTORY = path.resolve('build/firebase-cli');
// The CLI treats the directory of its config file as the project root.
const EMULATOR_CONFIG_PATH = '.firebase-emulators.json';

/** A private config turns off analytics and the message of the day, and hides any real login. */
function writeCliConfig(): void {
  mkdirSync(`${CLI_CONFIG_DIRECTORY}/configstore`, {recursive: true});
  writeFileSync(
    `${CLI_CONFIG_DIRECTORY}/configstore/firebase-tools.json`,
    JSON.stringify({usage: false, motd: {fetched: Date.now()}}),
  );
}

function writeEmulatorConfig(host: string): void {
  const emulators = {
    ...firebaseConfig.emulators,
    ...mapValues(EMULATOR_PORTS, port => ({host, port})),
  };
  writeFileSync(
    EMULATOR_CONFIG_PATH,
    JSON.stringify({...firebaseConfig, emulators}),
  );
}

export async function startEmulators(isLanEnabled: boolean): Promise<void> {
  requireExecutable('java', 'Install Java 17 or later.');
  requireExecutable('firebase', 'Run: npm install --global firebase-tools@14');
  await requireFreePorts(EMULATOR_PORTS);
  writeCliConfig();
  writeEmulatorConfig(isLanEnabled ? '0.0.0.0' : LOOPBACK_HOST);
  execFileSync('npm', ['run', '--silent', 'build:functions'], {
    stdio: 'inherit',
  });
  console.log('Starting the Firebase emulators');
  await startService({
    name: 'emulators',
    command: 'firebase',
    commandArguments: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${EMULATOR_CONFIG_PATH}`,
    ],
    readyPattern: /All emulators ready/,
    environment: {
      ...NO_METADATA_ENVIRONMENT,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      VSCODE_WEBHOOK_PORT: 'disabled',
      XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
      // The emulator otherwise starts one process per concurrent request.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
}
