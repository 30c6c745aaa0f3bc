import {getLoopbackUrl, LOOPBACK_HOST, type Ports} from '@dev/emulators/ports';
import path from 'node:path';
import type {InlineConfig} from 'vite';
import {hosting} from '../../firebase.json';
import {generateAssets} from '../assets/generateAssets';
import {importVite} from '../bundling/importVite';
import {registerShutdownTask} from '../process/runScript';

// Both servers use the development entry point, which talks to the emulators.
const DEV_ENTRY_CONFIG: InlineConfig = {
  configFile: 'vite.config.mts',
  root: path.resolve('dev/web'),
  logLevel: 'error',
};

/** Returns the production headers, with the emulators added to the content security policy. */
function getHostingHeaders(ports: Ports): Record<string, string> {
  const emulatorOrigins = [ports.auth, ports.firestore, ports.functions]
    .map(getLoopbackUrl)
    .join(' ');
  return Object.fromEntries(
    hosting.headers[0].headers.map(({key, value}) => [
      key,
      value.replace('connect-src', `connect-src ${emulatorOrigins}`),
    ]),
  );
}

/** Serves the sources with hot reloading until the script ends. */
export async function serveWebSources(ports: Ports): Promise<void> {
  await generateAssets();
  const {createServer} = await importVite();
  const server = await createServer({
    ...DEV_ENTRY_CONFIG,
    server: {host: LOOPBACK_HOST, port: ports.web, strictPort: true},
  });
  registerShutdownTask(() => server.close());
  await server.listen();
}

/** Serves an optimised build with the production headers until the script ends. */
export async function serveWebBuild(ports: Ports): Promise<void> {
  await generateAssets();
  const config: InlineConfig = {
    ...DEV_ENTRY_CONFIG,
    build: {outDir: path.resolve(`dist/web-${ports.web}`)},
  };
  const {build, preview} = await importVite();
  await build(config);
  const server = await preview({
    ...config,
    preview: {
      host: LOOPBACK_HOST,
      port: ports.web,
      strictPort: true,
      headers: getHostingHeaders(ports),
    },
  });
  registerShutdownTask(() => server.close());
}
