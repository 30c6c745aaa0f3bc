import {getLoopbackUrl} from '@dev/emulators/ports';
import {rm} from 'node:fs/promises';
import {requireFreePorts} from '../scripts/process/prerequisites';
import {
  DEV_COMMAND_PORTS,
  METRO_PORT,
  startDevCommand,
} from './support/devCommand';
import {expect, test} from './support/fixtures';

const DATA_DIRECTORY = '.cache/dev-command-data';
const WEB_URL = getLoopbackUrl(DEV_COMMAND_PORTS.web);
const ADMIN = {email: 'admin@example.com'};

let devCommand;

test.describe.configure({mode: 'serial'});

test.beforeAll(async () => {
  await rm(DATA_DIRECTORY, {recursive: true, force: true});
  devCommand = await startDevCommand(DATA_DIRECTORY);
});

test.afterAll(() => devCommand?.interrupt());

test('npm run dev prints a URL and a login that open the seed', async ({
  openApp,
}) => {
  const [url] = devCommand.output.match(/http:\S+/);
  const [email] = devCommand.output.match(/\S+@example\.com/);

  const page = await openApp({user: {email}, path: `${url}/vehicles`});

  await expect(page.getByText('12가3456')).toBeVisible();
});

test('npm run dev starts Metro', async ({request}) => {
  const response = await request.get(`${getLoopbackUrl(METRO_PORT)}/status`);

  expect(await response.text()).toBe('packager-status:running');
});

test('npm run dev keeps its data across a restart', async ({openApp}) => {
  const page = await openApp({user: ADMIN, path: WEB_URL});
  await page.getByRole('button', {name: '자동 배차'}).click();
  await expect(page.getByRole('button', {name: '배차 확정'})).toBeEnabled();
  await page.close();

  await devCommand.interrupt();
  devCommand = await startDevCommand(DATA_DIRECTORY);

  const newPage = await openApp({user: ADMIN, path: WEB_URL});
  await expect(newPage.getByRole('button', {name: '배차 확정'})).toBeEnabled();
});

test('Ctrl-C stops every server of npm run dev', async () => {
  await devCommand.interrupt();

  await expect(
    requireFreePorts([...Object.values(DEV_COMMAND_PORTS), METRO_PORT]),
  ).resolves.toBeUndefined();
});
