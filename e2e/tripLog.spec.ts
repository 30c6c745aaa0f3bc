import {buildTrip} from '@dev/fixtures/builders';
import {toEpochMs} from '@domain/time/kst';
import {saveDocuments} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {expect, test} from './support/fixtures';

let admin, januaryTrip;

test.beforeAll(async () => {
  const {company, vehicle, driver, ...members} = await createTestCompany();
  ({admin} = members);
  const ids = {
    companyId: company.id,
    vehicleId: vehicle.id,
    driverId: driver.id,
  };
  januaryTrip = buildTrip({
    ...ids,
    startedAt: toEpochMs('2025-01-31', '23:50'),
  });
  const februaryTrip = buildTrip({
    ...ids,
    startedAt: toEpochMs('2025-02-01', '00:10'),
  });
  await saveDocuments('trips', [januaryTrip, februaryTrip]);
});

test('a browser in Los Angeles splits the months at Korean midnight', async ({
  openApp,
}) => {
  const page = await openApp({
    user: admin,
    path: '/trips?month=2025-01',
    timezoneId: 'America/Los_Angeles',
  });
  const timeRanges = page.getByText(/^\d\d:\d\d–\d\d:\d\d$/);
  await expect(timeRanges).toHaveText(['23:50–00:20']);

  await page.getByRole('button', {name: 'Next month'}).click();

  await expect(timeRanges).toHaveText(['00:10–00:40']);
});

test("a trip's URL opens it without a month, and Save returns to its month", async ({
  openApp,
}) => {
  const page = await openApp({user: admin, path: `/trips/${januaryTrip.id}`});

  await page.getByLabel('Note').fill('야간 배송');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page).toHaveURL(/\/trips\?month=2025-01$/);
  await expect(page.getByRole('button', {name: /야간 배송/})).toBeVisible();
});

test('a URL with an unknown tripId and an invalid month says that the trip is not found', async ({
  openApp,
}) => {
  const page = await openApp({
    user: admin,
    path: '/trips/no%2Ftrip?month=2025-13',
  });

  await expect(page.getByText('Trip not found')).toBeVisible();
});
