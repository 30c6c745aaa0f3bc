import {formatCoordinates} from '@/shared/map/parseCoordinates';
import {PUBLIC_BUILDINGS} from '@dev/fixtures/publicBuildings';
import {getFuelRateKrwPerKm} from '@domain/model/company';
import {addMonths, toKstMonth} from '@domain/time/kst';
import {readStoredDocument} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {createTestCompany} from '@tests/support/testCompany';
import {createTestDevice} from '@tests/support/testDevice';
import {waitUntil} from '@tests/support/waitUntil';

let company, admin, driver;

beforeEach(async () => {
  ({company, admin, driver} = await createTestCompany());
});

async function openSettings(user, permissionStates = {}) {
  const device = await createTestDevice();
  device.phone.permissions.store.setState(permissionStates);
  const app = await launchApp({user, device});
  await app.openSection('Settings');
  await app.findByText('Account');
  return app;
}

describe('an admin', () => {
  it("corrects last month's fuel rate and no other", async () => {
    const app = await openSettings(admin);
    await app.press(/Fuel rate/);
    await app.fill('New rate', '３００');
    await app.press('Previous month');
    await app.press('Save');

    await app.findByText('Fuel rate saved');
    const storedCompany = await readStoredDocument('companies', company.id);
    const months = [-2, -1, 0].map(offset =>
      addMonths(toKstMonth(Date.now()), offset),
    );
    expect(
      months.map(month => getFuelRateKrwPerKm(storedCompany, month)),
    ).toEqual([250, 300, 250]);
  });

  it('renames the company', async () => {
    const app = await openSettings(admin);
    await app.press(/Company details/);
    await app.fill('Company name', '새빛물류');
    await app.press('Save');

    expect(await app.findByText('새빛물류')).toBeOnTheScreen();
  });

  it('finds the depot by its address', async () => {
    const [building] = PUBLIC_BUILDINGS;
    const app = await openSettings(admin);
    await app.press(/Depot/);
    await app.press('Find address');
    await app.fill('Address', building.address);
    await app.press('Search');

    expect(
      await app.findByDisplayValue(formatCoordinates(building.position)),
    ).toBeOnTheScreen();
  });

  it('sets the depot', async () => {
    const app = await openSettings(admin);
    await app.press(/Depot/);
    await app.fill('Place name', '물류센터');
    await app.fill('Coordinates', '37.5045, 127.049');
    await app.press('Use this location');

    expect(await app.findByText('물류센터')).toBeOnTheScreen();
  });
});

it('shows a driver no company settings', async () => {
  const app = await openSettings(driver);

  expect(app.queryByText('Fuel rate')).toBeNull();
});

it('updates the location status after its fix', async () => {
  const app = await openSettings(driver, {location: 'whileInUse'});

  await app.press('Fix: Location access');

  expect(await app.findByText('Always')).toBeOnTheScreen();
});

it("opens the phone's battery settings", async () => {
  const app = await openSettings(driver, {isBatteryOptimized: true});

  await app.press('Fix: Battery use');

  expect(app.device.phone.permissions.openedSettingsPages).toEqual(['battery']);
});

it('changes the language while offline', async () => {
  const app = await openSettings(driver);
  app.device.setAirplaneMode(true);

  await app.press(/Language/);
  await app.press('한국어', 'radio');

  expect(await app.findByText('화면 테마')).toBeOnTheScreen();
});

it.each([
  [/Theme/, 'Dark', {theme: 'dark'}],
  [/Navigation app/, 'TMAP', {navigationApp: 'tmap'}],
])('%s stores the choice %s', async (rowName, option, expectedPreferences) => {
  const app = await openSettings(driver);

  await app.press(rowName);
  await app.press(option, 'radio');

  await waitUntil(() =>
    expect(app.runtime.services.preferences.store.getState()).toMatchObject(
      expectedPreferences,
    ),
  );
});

it("changes the member's own name", async () => {
  const app = await openSettings(driver);
  await app.press(/김도윤/);
  await app.fill('Name', '김민준');
  await app.press('Save');

  await app.findByText('Saved');
  expect((await readStoredDocument('members', driver.id)).name).toBe('김민준');
});

it("links to the map data's licence", async () => {
  const app = await openSettings(driver);
  await app.press('Licences');

  await app.press(/^© OpenStreetMap contributors/);

  expect(app.device.platform.sharing.openedUrls).toEqual([
    'https://www.openstreetmap.org/copyright',
  ]);
});

describe('sign-out', () => {
  it('warns of a recording trip', async () => {
    const app = await openSettings(driver);
    await app.runtime.tracking.controls.requestStart();

    await app.press('Sign out');

    expect(
      await app.findByText('A trip is recording. Signing out ends it.'),
    ).toBeOnTheScreen();
  });

  it('warns of unsynced data', async () => {
    const app = await openSettings(driver);
    app.device.setAirplaneMode(true);
    await app.runtime.services.outbox.enqueue({
      name: 'deleteTrip',
      payload: {tripId: 'trip-1'},
      orderingKey: 'trip/trip-1',
      label: '',
    });

    await app.press('Sign out');

    expect(
      await app.findByText(/Some records have not synced/),
    ).toBeOnTheScreen();
  });
});
