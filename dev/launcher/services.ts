import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, openSync, readFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';

const LOG_DIRECTORY = 'build/logs';
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;
const INTERRUPTED_EXIT_CODE = 130;

interface ServiceOptions {
  name: string;
  command: string;
  commandArguments: string[];
  /** Matches the service's output once it is ready. */
  readyPattern: RegExp;
  environment?: Record<string, string>;
}

const runningServices = new Set<ChildProcess>();
let isExiting = false;

async function stopServicesAndExit(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  const exits = Array.from(runningServices, service => once(service, 'exit'));
  for (const {pid} of runningServices) {
    if (pid !== undefined) {
      // A negative pid signals the service's whole process group.
      process.kill(-pid, 'SIGINT');
    }
  }
  await Promise.all(exits);
  process.exit(exitCode);
}

/** Starts a background process that runs until the launcher exits. */
export async function startService({
  name,
  command,
  commandArguments,
  readyPattern,
  environment,
}: ServiceOptions): Promise<void> {
  mkdirSync(LOG_DIRECTORY, {recursive: true});
  const logPath = `${LOG_DIRECTORY}/${name}.log`;
  const logFile = openSync(logPath, 'w');
  // stdin stays open because watchers exit when it closes.
  const service = spawn(command, commandArguments, {
    detached: true,
    stdio: ['pipe', logFile, logFile],
    env: {...process.env, ...environment},
  });
  await once(service, 'spawn');
  runningServices.add(service);
  service.on('exit', exitCode => {
    runningServices.delete(service);
    if (!isExiting) {
      console.error(`${name} exited with code ${exitCode}. See ${logPath}.`);
      stopServicesAndExit(1);
    }
  });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!readyPattern.test(readFileSync(logPath, 'utf8'))) {
    if (Date.now() > deadline) {
      throw new Error(
        `${name} was not ready within ${START_TIMEOUT_MS} ms. See ${logPath}.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs `launch`, then stops every service and exits with the code that `launch` returned. */
export async function runLauncher(
  launch: () => Promise<number>,
): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopServicesAndExit(INTERRUPTED_EXIT_CODE));
  }
  try {
    await stopServicesAndExit(await launch());
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    await stopServicesAndExit(1);
  }
}
