import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {registerShutdownTask} from './runScript';

/** Runs a command with this process's output, and throws if it fails. */
export async function runCommand(
  command: string,
  args: readonly string[],
): Promise<void> {
  const child = spawn(command, args, {stdio: 'inherit'});
  registerShutdownTask(async () => child.kill());
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} exited with ${exitCode ?? signal}`);
  }
}
