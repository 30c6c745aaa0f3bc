import {DEV_PORT_BASE, getPorts} from '@dev/emulators/ports';
import {readDevPorts} from '@dev/emulators/readPorts';
import which from 'which';
import {runCommand} from './process/runCommand';
import {runScript} from './process/runScript';

const FORWARDED_SERVERS = ['web', 'auth', 'firestore', 'functions'] as const;

// A debug build connects to 127.0.0.1, which adb forwards to the servers of `npm run dev`.
runScript(async () => {
  if (!which.sync('adb', {nothrow: true})) {
    throw new Error(
      'adb is not on PATH: add the platform-tools directory of the Android SDK.',
    );
  }
  const devicePorts = getPorts(DEV_PORT_BASE);
  const hostPorts = readDevPorts();
  for (const server of FORWARDED_SERVERS) {
    await runCommand('adb', [
      'reverse',
      `tcp:${devicePorts[server]}`,
      `tcp:${hostPorts[server]}`,
    ]);
  }
  await runCommand('react-native', [
    'run-android',
    '--no-packager',
    ...process.argv.slice(2),
  ]);
});
