import {readTestPorts} from '@dev/emulators/readPorts';
import {startEmulators} from './emulators/startEmulators';
import {runScript, waitForInterrupt} from './process/runScript';
import {serveWebSources} from './web/webServers';

runScript(async () => {
  const ports = readTestPorts();
  const logFile = await startEmulators(ports);
  await serveWebSources(ports);
  console.log(
    `Ready for "npx jest FILE" and "npx playwright test FILE". Log: ${logFile}`,
  );
  await waitForInterrupt();
});
