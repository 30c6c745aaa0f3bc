import {readTestPorts} from '@dev/emulators/readPorts';
import {startEmulators} from './emulators/startEmulators';
import {runScript, waitForInterrupt} from './process/runScript';

runScript(async () => {
  const logFile = await startEmulators(readTestPorts());
  console.log(
    `The test emulators are ready for "npx jest FILE". Log: ${logFile}`,
  );
  await waitForInterrupt();
});
