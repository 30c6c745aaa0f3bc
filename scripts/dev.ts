import {connectAdminSdk} from '@dev/emulators/connectAdminSdk';
import {getLoopbackUrl} from '@dev/emulators/ports';
import {readDevPorts} from '@dev/emulators/readPorts';
import {TEST_LOGINS, TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {seedCompany} from '@dev/seed/seedCompany';
import {getCollection, readDocuments} from '@functions/database/database';
import path from 'node:path';
import {startEmulators} from './emulators/startEmulators';
import {METRO_PORT, startMetro} from './native/startMetro';
import {
  requireEmulatorCommands,
  requireFreePorts,
} from './process/prerequisites';
import {runScript, waitForInterrupt} from './process/runScript';
import {serveWebSources} from './web/webServers';

const DATA_DIRECTORY = path.resolve(
  process.env.GILOG_DEV_DATA_DIRECTORY ?? '.dev-data',
);

async function seedEmptyDatabase(): Promise<void> {
  const companies = await readDocuments(getCollection('companies').limit(1));
  if (companies.length === 0) {
    await seedCompany(TEST_LOGINS);
  }
}

function printInstructions(webUrl: string, logDirectory: string): void {
  const logins = [...TEST_LOGINS]
    .reverse()
    .map(
      ({role, email, name}) =>
        `    ${role.padEnd(8)} ${email.padEnd(21)} ${name}`,
    );
  console.log(`
  Gilog is running.

    Manager screens   ${webUrl}
    Simulated phone   ${webUrl}/?phone
    Metro             port ${METRO_PORT}, for "npm run android" and "npm run ios"
    Logs              ${path.relative('.', logDirectory)}

  Test logins (password: ${TEST_PASSWORD})

${logins.join('\n')}

  Ctrl-C saves the data and stops everything.
`);
}

runScript(async () => {
  requireEmulatorCommands();
  const ports = readDevPorts();
  await requireFreePorts([ports.web, METRO_PORT]);

  const logDirectory = path.dirname(
    await startEmulators(ports, DATA_DIRECTORY),
  );
  connectAdminSdk(ports);
  await Promise.all([
    seedEmptyDatabase(),
    serveWebSources(ports),
    startMetro(ports, path.join(logDirectory, 'metro.log')),
  ]);

  printInstructions(getLoopbackUrl(ports.web), logDirectory);
  await waitForInterrupt();
});
