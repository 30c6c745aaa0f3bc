import {loadLivePositionKey} from '@dev/fixtures/saveLivePosition';
import {TEST_PASSWORD} from '@dev/fixtures/testLogins';
import {
  readStoredDocument,
  updateStoredDocument,
} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';

let admin, driver;

beforeEach(async () => {
  ({admin, driver} = await createTestCompany());
});

async function openSettingsRow(name) {
  const app = await launchApp({user: driver});
  await app.openSection('Settings');
  await app.press(name);
  return app;
}

async function readIsGranted() {
  return (await readStoredDocument('members', driver.id)).locationConsent
    .isGranted;
}

it.each([
  ['I agree', true],
  ['Continue without sharing', false],
])(
  '"%s" at the first sign-in stores isGranted %s and opens Today',
  async (answer, expected) => {
    await updateStoredDocument('members', driver.id, {locationConsent: null});
    const app = await launchApp({user: driver});

    await app.press(answer);

    await app.findByRole('heading', {name: 'Today'});
    expect(await readIsGranted()).toBe(expected);
  },
);

it('withdraws consent after a confirmation', async () => {
  const app = await openSettingsRow(/Location privacy/);

  await app.press('Withdraw consent');
  await app.press('Withdraw');

  await app.findByText('Your location data was deleted');
  expect(await readIsGranted()).toBe(false);
});

it('lists who opened the live map', async () => {
  const {callApi} = await createTestClient(admin);
  await loadLivePositionKey(callApi, driver);
  const app = await openSettingsRow(/Location privacy/);

  await app.press('Who viewed my location');

  expect(await app.findByText('정수아')).toBeOnTheScreen();
});

describe('account deletion', () => {
  it("signs out and leaves none of the user's records on the device", async () => {
    const app = await openSettingsRow('Delete account');
    await app.runtime.tracking.controls.requestStart();

    await app.fill('Password', TEST_PASSWORD);
    await app.press('Delete permanently');

    await app.findByText('Your account was deleted');
    await app.findByRole('button', {name: 'Sign in'});
    expect(await app.device.platform.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(driver.id),
    );
  });

  it('needs the right password', async () => {
    const app = await openSettingsRow('Delete account');

    await app.fill('Password', 'wrong-password');
    await app.press('Delete permanently');

    await app.findByText('Wrong e-mail or password');
    expect(await readStoredDocument('members', driver.id)).toEqual(driver);
  });
});
