import {launchApp} from '@tests/support/launchApp';
import {createTestCompany} from '@tests/support/testCompany';

let app;

beforeEach(async () => {
  const {admin} = await createTestCompany();
  app = await launchApp({user: admin});
  await app.openSection('Vehicles');
});

it('lists an added vehicle', async () => {
  await app.press('Add vehicle');
  await app.fill('Plate', '34나 7812');
  await app.fill('Model', '봉고 III');
  await app.press(/Fuel type/);
  await app.press('LPG', 'radio');
  await app.fill('Starting odometer', '52,000');
  await app.press('Save');

  expect(await app.findByText('봉고 III · LPG')).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await app.press('Add vehicle');
  await app.fill('Plate', '34나7812');
  await app.press('Back');

  expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows the last list after a cold start in airplane mode', async () => {
  await app.findByText('10,000.0 km');
  await app.kill();
  app.device.setAirplaneMode(true);

  const restartedApp = await launchApp({device: app.device});
  await restartedApp.openSection('Vehicles');

  expect(await restartedApp.findByText('10,000.0 km')).toBeOnTheScreen();
});

it('shows the offline banner on Wi-Fi without internet access', async () => {
  await app.findByText('10,000.0 km');

  app.device.network.setIsBlocked(true);

  expect(await app.findByText('Offline – showing last data')).toBeOnTheScreen();
});
