import {buildVehicle} from '@dev/fixtures/builders';
import {toKstWallClock} from '@domain/time/kst';
import {launchApp} from '@tests/support/launchApp';
import {saveDocuments} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {createTripClient, getMonthInstant} from '@tests/support/tripClient';
import {Linking} from 'react-native';

let vehicle, admin, driver, client, colleagueClient;

async function openTripLog(user = driver) {
  const app = await launchApp({user});
  await app.openSection('Trip log');
  return app;
}

function finishTripAt(minute, distanceKm, driverClient = client) {
  return driverClient.finishTrip({
    startedAt: getMonthInstant(minute),
    distanceKm,
  });
}

beforeEach(async () => {
  const testCompany = await createTestCompany({driverCount: 2});
  ({vehicle, admin, driver} = testCompany);
  [client, colleagueClient] = await Promise.all(
    testCompany.drivers.map(member => createTripClient(member, vehicle)),
  );
});

it('shows no business-use share for an empty month', async () => {
  const app = await openTripLog();

  await app.findByText('No trips in this month');

  expect(app.queryByText('Business use')).toBeNull();
});

it('shows the business-use share of the month', async () => {
  await finishTripAt(1, 40);
  await client.editTrip(await finishTripAt(2, 10), {purpose: 'personal'});

  const app = await openTripLog();

  expect(await app.findByText('80.0%')).toBeOnTheScreen();
});

it('lists a trip at 23:50 on the last day in the previous month', async () => {
  await finishTripAt(-10, 7);
  await finishTripAt(10, 3);
  const app = await openTripLog();
  await app.findByLabelText('Business 3.0 km');

  await app.press('Previous month');

  expect(await app.findByLabelText('Business 7.0 km')).toBeOnTheScreen();
});

it('marks a trip with a signal gap', async () => {
  await client.finishTrip({hasSignalGap: true});

  const app = await openTripLog();

  expect(await app.findByText('Signal gap')).toBeOnTheScreen();
});

it("shows a driver neither a colleague's trip nor a gap in its place", async () => {
  await finishTripAt(1, 10);
  await finishTripAt(2, 50, colleagueClient);
  await finishTripAt(3, 20);

  const app = await openTripLog();

  expect(await app.findByLabelText('Business 30.0 km')).toBeOnTheScreen();
  expect(app.queryByText(/unrecorded/i)).toBeNull();
});

it("filters a manager's log by driver", async () => {
  await finishTripAt(1, 10);
  await finishTripAt(2, 50, colleagueClient);
  const app = await openTripLog(admin);

  await app.press('Driver: All drivers');
  await app.press('박서준', 'radio');

  expect(await app.findByLabelText('Business 50.0 km')).toBeOnTheScreen();
});

it('adds a trip for the driver that the log is filtered by', async () => {
  const app = await openTripLog(admin);
  await app.press('Driver: All drivers');
  await app.press('박서준', 'radio');

  await app.press('Add trip');
  await app.fill('Distance', '12.4');
  await app.press('Save');

  expect(
    await app.findByRole('button', {name: /12.4 km.*박서준/}),
  ).toBeOnTheScreen();
});

it('selects the driver of a link when the vehicles load before the members', async () => {
  const app = await launchApp({user: admin});
  await app.openSection('Vehicles');
  await app.findByText('10,000.0 km');
  await app.kill();
  const {storage} = app.device.platform;
  const storageKeys = await storage.getAllKeys();
  await storage.removeMany(
    storageKeys.filter(key => /"members","filters"/.test(key)),
  );
  Linking.getInitialURL.mockResolvedValueOnce(
    `gilog://trips/new?driverId=${driver.id}`,
  );

  const restartedApp = await launchApp({device: app.device});

  expect(
    await restartedApp.findByRole('button', {name: 'Driver: 김도윤'}),
  ).toBeOnTheScreen();
});

it('opens a month of the previous year from the month picker', async () => {
  const year = toKstWallClock(Date.now()).year();
  const app = await openTripLog();

  await app.press(new RegExp(` ${year}$`));
  await app.press('Previous year');
  await app.press('Mar');

  expect(await app.findByText(`March ${year - 1}`)).toBeOnTheScreen();
});

it('filters the log by vehicle', async () => {
  const otherVehicle = buildVehicle({
    companyId: vehicle.companyId,
    plate: '34나7812',
  });
  await saveDocuments('vehicles', [otherVehicle]);
  await client.finishTrip({distanceKm: 10});
  await client.finishTrip({distanceKm: 4, vehicleId: otherVehicle.id});
  const app = await openTripLog();

  await app.press('Vehicle: All vehicles');
  await app.press(/34나7812/, 'radio');

  expect(await app.findByLabelText('Business 4.0 km')).toBeOnTheScreen();
});

it('shows an overlap at the trip after it', async () => {
  await finishTripAt(1, 10);
  await client.editTrip(await finishTripAt(2, 20), {
    manualOdometerStartKm: 10007.5,
  });

  const app = await openTripLog();

  expect(
    await app.findByText(/Overlaps the previous trip by 2.5 km/),
  ).toBeOnTheScreen();
});

it('adds a gap as a personal trip', async () => {
  await client.editTrip(await finishTripAt(1, 20), {
    manualOdometerStartKm: 10012,
  });
  const app = await openTripLog();
  await app.findByLabelText('Unrecorded 12.0 km');

  await app.press('Add as personal trip');
  await app.press('Add');

  expect(await app.findByLabelText('Personal 12.0 km')).toBeOnTheScreen();
  expect(app.queryByText(/unrecorded/i)).toBeNull();
});

it('shows who deleted a trip', async () => {
  await client.deleteTrip(await finishTripAt(1, 10));
  const app = await openTripLog(admin);

  await app.press(/Deleted trips/);
  await app.press(/10.0 km/);

  expect(await app.findByText('Deleted by 김도윤')).toBeOnTheScreen();
});
