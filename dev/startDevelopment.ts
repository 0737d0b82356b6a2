import {parseArgs} from 'node:util';
import {ADMIN_ENVIRONMENT} from './backend/adminEnvironment';
import {LOOPBACK_HOST} from './backend/emulatorSettings';
import {requireFreePorts} from './launcher/prerequisites';
import {runLauncher, startService} from './launcher/services';
import {startBackend} from './launcher/startBackend';
import {PREVIEW_PORT, PREVIEW_URL} from './preview/previewSettings';
import {SEED_LOGINS, TEST_PASSWORD} from './seed/logins';

const METRO_PORT = 8081;

function startFunctionsBuild(): Promise<void> {
  return startService({
    name: 'functions-build',
    command: 'npm',
    commandArguments: [
      'run',
      'build',
      '--workspace=functions',
      '--',
      '--watch',
      '--log-level=info',
    ],
    readyPattern: /watching for changes/,
  });
}

function startScheduler(): Promise<void> {
  return startService({
    name: 'scheduler',
    command: 'tsx',
    commandArguments: ['dev/backend/runScheduledFunctions.ts'],
    readyPattern: /Running scheduled functions/,
    environment: ADMIN_ENVIRONMENT,
  });
}

function startMetro(isLanEnabled: boolean): Promise<void> {
  return startService({
    name: 'metro',
    command: 'react-native',
    commandArguments: [
      'start',
      `--host=${isLanEnabled ? '0.0.0.0' : LOOPBACK_HOST}`,
      `--port=${METRO_PORT}`,
      '--no-interactive',
    ],
    readyPattern: /Welcome to Metro/,
  });
}

function startPreview(): Promise<void> {
  return startService({
    name: 'preview',
    command: 'webpack',
    commandArguments: [
      'serve',
      '--config=dev/preview/webpack.config.js',
      `--port=${PREVIEW_PORT}`,
    ],
    readyPattern: /compiled/,
  });
}

function printInstructions(): void {
  console.log(`\nPreview: ${PREVIEW_URL}`);
  console.log(
    `Logs:    build/logs/\n\nTest logins (password: ${TEST_PASSWORD})`,
  );
  for (const {username, description} of Object.values(SEED_LOGINS)) {
    console.log(`  ${username.padEnd(16)}${description}`);
  }
  console.log('\nPress Ctrl-C to stop.');
}

runLauncher(async () => {
  const {values} = parseArgs({
    options: {lan: {type: 'boolean'}, 'preview-only': {type: 'boolean'}},
  });
  const isLanEnabled = values.lan === true;
  const isMetroEnabled = values['preview-only'] !== true;
  await requireFreePorts(
    isMetroEnabled
      ? {preview: PREVIEW_PORT, metro: METRO_PORT}
      : {preview: PREVIEW_PORT},
  );
  await startBackend({isLanEnabled});
  console.log('Starting the bundlers');
  await Promise.all([
    startFunctionsBuild(),
    startScheduler(),
    startPreview(),
    isMetroEnabled && startMetro(isLanEnabled),
  ]);
  printInstructions();
  // The launcher ends on a signal.
  return new Promise(() => {});
});
