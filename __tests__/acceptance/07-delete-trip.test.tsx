import {launchApp} from '@tests/support/launchApp';
import {readTaxForm} from '@tests/support/readWorkbook';
import {createTestCompany} from '@tests/support/testCompany';
import {createTripClient, getMonthInstant} from '@tests/support/tripClient';

let app;

// Of a 10 km trip and a 20 km trip, delete the first.
beforeEach(async () => {
  const {vehicle, admin, driver} = await createTestCompany();
  const client = await createTripClient(driver, vehicle);
  await client.finishTrip({startedAt: getMonthInstant(1), distanceKm: 10});
  await client.finishTrip({startedAt: getMonthInstant(2), distanceKm: 20});

  app = await launchApp({user: admin});
  await app.openSection('Trip log');
  await app.press(/10.0 km/);
  await app.press('Delete trip');
  await app.press('Delete');
  await app.findByLabelText('Business 20.0 km');
});

it('the trip disappears from the list', () => {
  expect(app.queryByText('10.0 km')).toBeNull();
});

it('the trip disappears from the export', async () => {
  await app.press('Export');
  await app.press('Export to Excel');
  await app.findByText(/^Created 운행기록부/);

  const taxForm = await readTaxForm(app.device.platform.sharing.sharedFiles[0]);

  expect(taxForm.trips).toMatchObject([
    {odometerStartKm: 10000, odometerEndKm: 10020},
  ]);
});

it('the odometer is recomputed', async () => {
  await app.openSection('Vehicles');

  expect(await app.findByText('10,020.0 km')).toBeOnTheScreen();
});
