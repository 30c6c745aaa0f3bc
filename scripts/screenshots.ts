import {readTestPorts} from '@dev/emulators/readPorts';
import {startEmulators} from './emulators/startEmulators';
import {runCommand} from './process/runCommand';
import {runScript} from './process/runScript';
import {serveWebBuild} from './web/webServers';

runScript(async () => {
  const ports = readTestPorts();
  await startEmulators(ports);
  await serveWebBuild(ports);
  await runCommand('playwright', [
    'test',
    '--project=screenshots',
    ...process.argv.slice(2),
  ]);
  console.log('The images are in screenshots/.');
});
