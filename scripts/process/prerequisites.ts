import {LOOPBACK_HOST} from '@dev/emulators/ports';
import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function requireCommand(command: string, description: string): void {
  if (!which.sync(command, {nothrow: true})) {
    throw new Error(`"${command}" is not on PATH: install ${description}.`);
  }
}

export function requireEmulatorCommands(): void {
  requireCommand('java', 'Java 17 or later');
  requireCommand('firebase', 'the Firebase CLI');
}

export function findChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS;
  const chromiumPath = commands
    .map(command => which.sync(command, {nothrow: true}))
    .find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      `"${commands[0]}" was not found: install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return chromiumPath;
}

export async function requireFreePorts(
  ports: readonly number[],
): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw new Error(
        `Port ${port} is in use: stop the process that listens on it.`,
        {cause: error},
      );
    }
    await once(server.close(), 'close');
  }
}
