import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {failScript, registerShutdownTask} from './runScript';

interface ServerProcessOptions {
  command: string;
  args: readonly string[];
  cwd?: string;
  env?: Record<string, string>;
  /** The server is ready when it prints this text. */
  readyText: string;
  logFile: string;
}

/** Starts a server that runs until the script ends. If it exits earlier, the script fails. */
export function startServerProcess({
  command,
  args,
  cwd,
  env,
  readyText,
  logFile,
}: ServerProcessOptions): Promise<void> {
  // In its own process group the server gets exactly one SIGINT on Ctrl-C. A second one would make
  // the Firebase CLI exit without saving its data.
  const server = spawn(command, args, {
    cwd,
    env: {...process.env, ...env},
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(logFile);
  server.stdout.pipe(log, {end: false});
  server.stderr.pipe(log, {end: false});

  let isStopping = false;
  const exit = once(server, 'exit');
  server.on('exit', () => {
    if (!isStopping) {
      void failScript(
        new Error(`${command} exited unexpectedly; see ${logFile}`),
      );
    }
  });
  registerShutdownTask(() => {
    isStopping = true;
    server.kill('SIGINT');
    return exit;
  });

  return new Promise(resolve => {
    createInterface({input: server.stdout}).on('line', line => {
      if (line.includes(readyText)) {
        resolve();
      }
    });
  });
}
