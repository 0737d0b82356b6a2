// Runs a command against the emulators, and starts them first if they are not running.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ADMIN_ENVIRONMENT} from './backend/adminEnvironment';
import {EMULATOR_PORTS} from './backend/emulatorSettings';
import {isPortInUse} from './launcher/prerequisites';
import {runLauncher} from './launcher/services';
import {startBackend} from './launcher/startBackend';

runLauncher(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) {
    throw new Error('Usage: runWithBackend.ts <command> [argument...]');
  }
  const portStates = await Promise.all(
    Object.values(EMULATOR_PORTS).map(isPortInUse),
  );
  if (portStates.every(Boolean)) {
    console.log('Using the emulators that are already running');
  } else {
    await startBackend({isLanEnabled: false});
  }
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: {...process.env, ...ADMIN_ENVIRONMENT},
  });
  await once(child, 'exit');
  return child.exitCode ?? 1;
});
