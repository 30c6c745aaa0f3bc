import {getPorts} from '@dev/emulators/ports';
import {TEST_PORTS} from '@tests/support/emulators';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {expect} from './fixtures';

export const DEV_COMMAND_PORTS = getPorts(TEST_PORTS.unused + 1);
export const METRO_PORT = DEV_COMMAND_PORTS.unused + 1;

/** Runs `npm run dev` on ports of its own until it has printed its instructions. `interrupt` is Ctrl-C. */
export async function startDevCommand(dataDirectory) {
  const command = spawn('npm', ['run', 'dev'], {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      GILOG_DEV_DATA_DIRECTORY: dataDirectory,
      GILOG_DEV_PORT_BASE: String(DEV_COMMAND_PORTS.web),
      RCT_METRO_PORT: String(METRO_PORT),
    },
  });
  let output = '';
  command.stdout.setEncoding('utf8').on('data', text => (output += text));
  // npm exits before the script, which holds the pipe until it has stopped its servers.
  const closed = once(command, 'close');

  async function interrupt() {
    if (command.exitCode === null && command.signalCode === null) {
      process.kill(-command.pid, 'SIGINT');
    }
    await closed;
  }

  try {
    await expect.poll(() => output, {timeout: 180_000}).toContain('Ctrl-C');
  } catch (error) {
    await interrupt();
    throw error;
  }
  return {output, interrupt};
}
