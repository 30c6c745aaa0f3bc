import {readStoredDocument} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {recordTripOnScreen, waitForSync} from '@tests/support/recording';
import {createTestCompany} from '@tests/support/testCompany';

it('logs a 3.2 km drive and moves the odometer to 10,003.2', async () => {
  const {driver, vehicle} = await createTestCompany();
  const app = await launchApp({user: driver});

  await recordTripOnScreen(app, {distanceM: 3200});
  await waitForSync(app.runtime);

  expect(await app.findByText('10,003.2 km')).toBeOnTheScreen();
  expect(await readStoredDocument('vehicles', vehicle.id)).toMatchObject({
    odometerKm: 10_003.2,
  });

  await app.press('Done');
  await app.openSection('Trip log');

  expect(
    await app.findByRole('button', {name: /3\.2 km.*12가3456/}),
  ).toBeOnTheScreen();
});
