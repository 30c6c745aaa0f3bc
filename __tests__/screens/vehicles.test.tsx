import {buildTrip} from '@dev/fixtures/builders';
import {saveDocuments} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {createTestCompany} from '@tests/support/testCompany';

let app, vehicle;

beforeEach(async () => {
  const testCompany = await createTestCompany();
  vehicle = testCompany.vehicle;
  app = await launchApp({user: testCompany.admin});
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

it('saves an unusual plate after a confirmation', async () => {
  await app.press(/12가3456/);
  await app.fill('Plate', '임시 1234');
  await app.press('Save');
  await app.press('Save anyway');

  expect(await app.findByText('임시1234')).toBeOnTheScreen();
});

it('says why a vehicle with trips this year cannot be deleted', async () => {
  await saveDocuments('trips', [
    buildTrip({companyId: vehicle.companyId, vehicleId: vehicle.id}),
  ]);
  await app.press(/12가3456/);
  await app.press('Delete vehicle');
  await app.press('Delete');

  expect(
    await app.findByText(/has trips in \d{4}, so it cannot be deleted/),
  ).toBeOnTheScreen();
});

it('restores a deleted vehicle', async () => {
  await app.press(/12가3456/);
  await app.press('Delete vehicle');
  await app.press('Delete');
  await app.findByText('Deleted 12가3456');

  await app.press('Deleted', 'radio');
  await app.press(/12가3456/);
  await app.press('Restore');

  expect(
    await app.findByText('Restored 12가3456 with its earlier records'),
  ).toBeOnTheScreen();
});

it("opens the depot from a new company's checklist", async () => {
  await app.findByText('10,000.0 km');
  await app.findByText('2 of 4 steps complete');

  await app.press('Set your depot');

  expect(await app.findByRole('heading', {name: 'Depot'})).toBeOnTheScreen();
});

it('hides a dismissed checklist', async () => {
  await app.findByText('10,000.0 km');

  await app.press('Hide the checklist');

  expect(app.queryByText('Get ready to dispatch')).toBeNull();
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
