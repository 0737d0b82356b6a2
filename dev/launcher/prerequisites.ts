import {existsSync} from 'node:fs';
import {createConnection} from 'node:net';
import path from 'node:path';
import {LOOPBACK_HOST} from '../backend/emulatorSettings';

// The headless shell comes first because it opens a page with far less CPU time.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findExecutable(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, command))
    .find(existsSync);
}

export function requireExecutable(command: string, installHint: string): void {
  if (!findExecutable(command)) {
    throw new Error(`"${command}" is not on PATH. ${installHint}`);
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new Error(
      '"chromium" is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = createConnection({host: LOOPBACK_HOST, port}, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function requireFreePorts(
  portsByService: Record<string, number>,
): Promise<void> {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} (${serviceName}) is in use.`);
    }
  }
}
