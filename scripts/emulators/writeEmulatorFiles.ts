import {LOOPBACK_HOST, type Ports} from '@dev/emulators/ports';
import {mkdir, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

// Constant, so that encrypted development data stays readable after a restart.
const DEV_COORDINATE_SECRET = 'emulator-only-coordinate-secret-0000';
// V8 sizes its heap by the machine's memory. These are the limits of a small Cloud Functions instance.
const INSTANCE_HEAP_OPTIONS =
  '--max-old-space-size=448 --max-semi-space-size=8';

interface EmulatorPaths {
  runDirectory: string;
  functionsDirectory: string;
  cliConfigDirectory: string;
  temporaryDirectory: string;
  firebaseConfigFile: string;
  logFile: string;
}

function createFirebaseConfig(
  ports: Ports,
  functionsDirectory: string,
): object {
  const host = LOOPBACK_HOST;
  return {
    firestore: {rules: 'firestore.rules', indexes: 'firestore.indexes.json'},
    functions: {source: path.relative('.', functionsDirectory)},
    emulators: {
      auth: {host, port: ports.auth},
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      functions: {host, port: ports.functions},
      hub: {host, port: ports.hub},
      logging: {host, port: ports.logging},
      eventarc: {host, port: ports.eventarc},
      tasks: {host, port: ports.tasks},
      ui: {enabled: false},
      singleProjectMode: false,
    },
  };
}

/** Writes the configuration of one emulator run. Runs on different ports share no file. */
export async function writeEmulatorFiles(ports: Ports): Promise<EmulatorPaths> {
  // The Functions emulator does not watch a path that has a dot directory in it.
  const runDirectory = path.resolve('dist', `emulators-${ports.web}`);
  const paths: EmulatorPaths = {
    runDirectory,
    functionsDirectory: path.join(runDirectory, 'functions'),
    cliConfigDirectory: path.join(runDirectory, 'config'),
    // It holds Unix sockets, whose paths are limited to about 100 characters.
    temporaryDirectory: path.join(tmpdir(), `gilog-${ports.web}`),
    // The CLI refuses paths outside the directory of this file, so it is in the project root.
    firebaseConfigFile: path.resolve(`firebase.${ports.web}.local.json`),
    logFile: path.join(runDirectory, 'emulators.log'),
  };
  const configStoreDirectory = path.join(
    paths.cliConfigDirectory,
    'configstore',
  );
  await mkdir(configStoreDirectory, {recursive: true});
  await mkdir(paths.temporaryDirectory, {recursive: true});
  await mkdir(paths.functionsDirectory, {recursive: true});

  await writeFile(
    paths.firebaseConfigFile,
    JSON.stringify(createFirebaseConfig(ports, paths.functionsDirectory)),
  );
  // Prevents usage reports and the request for the CLI's message of the day.
  await writeFile(
    path.join(configStoreDirectory, 'firebase-tools.json'),
    JSON.stringify({usage: false, motd: {fetched: Date.now()}}),
  );
  // Prevents Secret Manager requests.
  await writeFile(
    path.join(paths.functionsDirectory, '.secret.local'),
    `COORDINATE_SECRET=${DEV_COORDINATE_SECRET}\n`,
  );
  await writeFile(
    path.join(paths.functionsDirectory, '.env.local'),
    `NODE_OPTIONS="${INSTANCE_HEAP_OPTIONS}"\n`,
  );
  return paths;
}
