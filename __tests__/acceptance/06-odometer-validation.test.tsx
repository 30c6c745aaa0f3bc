import {launchApp} from '@tests/support/launchApp';
import {createTestCompany} from '@tests/support/testCompany';
import {createTripClient, readReadings} from '@tests/support/tripClient';

it('blocks Save with an error when the end reading is below the start', async () => {
  const {vehicle, driver} = await createTestCompany();
  const client = await createTripClient(driver, vehicle);
  await client.finishTrip({distanceKm: 3.2});
  const app = await launchApp({user: driver});
  await app.openSection('Trip log');
  await app.press(/3.2 km/);

  await app.fill('Odometer end', '9,990');
  await app.press('Save');

  expect(
    await app.findByText('The end reading must be at least 10,000.0 km.'),
  ).toBeOnTheScreen();
  expect(await readReadings(vehicle)).toEqual([[10000, 10003.2]]);
});
