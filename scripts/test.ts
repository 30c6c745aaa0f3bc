import {readTestPorts} from '@dev/emulators/readPorts';
import {assertIndexesDeclared} from './emulators/assertIndexesDeclared';
import {runJest} from './emulators/runJest';
import {startEmulators} from './emulators/startEmulators';
import {findChromiumPath} from './process/prerequisites';
import {runCommand} from './process/runCommand';
import {runScript} from './process/runScript';
import {serveWebBuild} from './web/webServers';

runScript(async () => {
  // Fails now, not after the Jest run, if Chromium is missing.
  findChromiumPath();

  const ports = readTestPorts();
  await startEmulators(ports);
  await runJest(['node', 'app']);
  // A load test saturates the emulators, so a test beside it would time out.
  await runJest(['load']);

  await serveWebBuild(ports);
  await runCommand('playwright', ['test', '--project=e2e']);

  await assertIndexesDeclared(ports);
});
