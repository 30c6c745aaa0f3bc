import {getLoopbackUrl, LOOPBACK_HOST, type Ports} from '@dev/emulators/ports';
import {startServerProcess} from '../process/startServerProcess';

export const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);

/** Starts Metro on loopback until the script ends. */
export function startMetro(ports: Ports, logFile: string): Promise<void> {
  return startServerProcess({
    command: 'react-native',
    args: [
      'start',
      '--no-interactive',
      `--host=${LOOPBACK_HOST}`,
      `--port=${METRO_PORT}`,
    ],
    // The command's version check and DevTools download have no switch. A proxy that refuses
    // connections keeps both on this machine, and DevTools then opens in the browser.
    env: {https_proxy: getLoopbackUrl(ports.unused), NODE_USE_ENV_PROXY: '1'},
    readyText: 'Welcome to Metro',
    logFile,
  });
}
