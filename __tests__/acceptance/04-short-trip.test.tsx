import {isLoggedTrip} from '@domain/model/trip';
import {readStoredDocuments} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {recordTripOnScreen, waitForSync} from '@tests/support/recording';
import {createTestCompany} from '@tests/support/testCompany';

// 99 m would round up to the 0.1 km minimum.
it.each([50, 99])('discards a trip of %i m with a toast', async distanceM => {
  const {company, driver} = await createTestCompany();
  const app = await launchApp({user: driver});

  await recordTripOnScreen(app, {distanceM});

  expect(
    await app.findByText('Trips under 0.1 km are not saved'),
  ).toBeOnTheScreen();
  await waitForSync(app.runtime);
  expect(
    (await readStoredDocuments('trips', company.id)).filter(isLoggedTrip),
  ).toEqual([]);
});
