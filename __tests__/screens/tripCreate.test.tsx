import {launchApp} from '@tests/support/launchApp';
import {createTestCompany} from '@tests/support/testCompany';
import {readReadings} from '@tests/support/tripClient';
import {waitUntil} from '@tests/support/waitUntil';

let app, vehicle;

beforeEach(async () => {
  const testCompany = await createTestCompany();
  ({vehicle} = testCompany);
  app = await launchApp({user: testCompany.driver});
  await app.openSection('Trip log');
  await app.press('Add trip');
});

it('shows a trip that is added by its distance in the month of its date', async () => {
  await app.fill('Date', '2025-03-03');
  await app.fill('Distance', '12.4');
  await app.press('Save');

  expect(await app.findByText('March 2025')).toBeOnTheScreen();
  expect(await app.findByLabelText('Business 12.4 km')).toBeOnTheScreen();
});

it('adds a trip by its readings and ignores the hidden distance', async () => {
  await app.fill('Distance', '약 30');
  await app.press('Odometer', 'radio');
  await app.fill('Odometer start', '10,005');
  await app.fill('Odometer end', '10,036.5');
  await app.press('Save');

  await waitUntil(async () =>
    expect(await readReadings(vehicle)).toEqual([[10005, 10036.5]]),
  );
});

it('keeps trips with one start time in the order of their entry', async () => {
  for (const distanceKm of ['1', '2', '3', '4']) {
    await app.fill('Date', '2025-03-03');
    await app.fill('Start time', '09:00');
    await app.fill('Distance', distanceKm);
    await app.press('Save');
    await app.press('Add trip');
  }

  await waitUntil(async () =>
    expect(await readReadings(vehicle)).toEqual([
      [10000, 10001],
      [10001, 10003],
      [10003, 10006],
      [10006, 10010],
    ]),
  );
});

it('refuses an end reading below the start reading', async () => {
  await app.press('Odometer', 'radio');
  await app.fill('Odometer start', '10,005');
  await app.fill('Odometer end', '10,001');
  await app.press('Save');

  expect(
    await app.findByText('The end reading must be at least 10,005.0 km.'),
  ).toBeOnTheScreen();
});

it('refuses a date in the future', async () => {
  await app.fill('Date', '2099-01-01');
  await app.press('Save');

  expect(await app.findByText(/This is in the future/)).toBeOnTheScreen();
});

it('reports an invalid field beside the submit button', async () => {
  await app.press('Save');

  expect(await app.findByText('Check the marked fields.')).toBeOnTheScreen();
});
