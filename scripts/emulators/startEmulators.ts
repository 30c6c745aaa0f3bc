import {getMetadataEnvironment} from '@dev/emulators/metadataEnvironment';
import {EMULATOR_PROJECT_ID, type Ports} from '@dev/emulators/ports';
import {rm} from 'node:fs/promises';
import {bundleFunctions} from '../bundling/bundleFunctions';
import {
  requireEmulatorCommands,
  requireFreePorts,
} from '../process/prerequisites';
import {registerShutdownTask} from '../process/runScript';
import {startServerProcess} from '../process/startServerProcess';
import {writeEmulatorFiles} from './writeEmulatorFiles';

/** Without this limit the emulator starts a process for each concurrent call. */
const MAX_PARALLEL_CALLS = 4;
const DISCOVERY_TIMEOUT_SECONDS = 120;

/**
 * Starts the Auth, Firestore and Functions emulators on loopback until the script ends, and returns
 * the path of their log. With `dataDirectory`, their data is loaded from it and saved to it.
 */
export async function startEmulators(
  ports: Ports,
  dataDirectory?: string,
): Promise<string> {
  requireEmulatorCommands();
  await requireFreePorts(
    Object.values(ports).filter(port => port !== ports.web),
  );

  console.log('Starting the Firebase emulators...');
  const paths = await writeEmulatorFiles(ports);
  registerShutdownTask(() => rm(paths.firebaseConfigFile, {force: true}));

  const functionsBuild = await bundleFunctions(
    'dev/functions/index.ts',
    paths.functionsDirectory,
  );
  registerShutdownTask(() => functionsBuild.dispose());
  await functionsBuild.watch();

  await startServerProcess({
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${paths.firebaseConfigFile}`,
      ...(dataDirectory
        ? [`--import=${dataDirectory}`, '--export-on-exit']
        : []),
    ],
    cwd: paths.runDirectory,
    env: {
      ...getMetadataEnvironment(ports),
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      XDG_CONFIG_HOME: paths.cliConfigDirectory,
      // The CLI finds a project's running emulators through a file in the temporary directory.
      TMPDIR: paths.temporaryDirectory,
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_CALLS),
      FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
    },
    readyText: 'All emulators ready',
    logFile: paths.logFile,
  });
  return paths.logFile;
}
