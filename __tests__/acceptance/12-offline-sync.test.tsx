import {readStoredDocuments} from '@tests/support/database';
import {launchApp} from '@tests/support/launchApp';
import {recordTripOnScreen} from '@tests/support/recording';
import {createTestCompany} from '@tests/support/testCompany';
import {waitUntil} from '@tests/support/waitUntil';

it('records after a cold start in airplane mode, then syncs and clears the badge', async () => {
  const {company, driver} = await createTestCompany();
  const firstLaunch = await launchApp({user: driver});
  const {device} = firstLaunch;
  await firstLaunch.findByText('12가3456');
  await firstLaunch.kill();
  device.setAirplaneMode(true);
  const app = await launchApp({device});
  await recordTripOnScreen(app, {distanceM: 1000});
  await app.press('Done');
  expect(await app.findByText('1 pending')).toBeOnTheScreen();

  device.setAirplaneMode(false);

  await waitUntil(() => expect(app.queryAllByText('1 pending').length).toBe(0));
  expect(await readStoredDocuments('trips', company.id)).toMatchObject([
    {status: 'finished', distanceKm: 1},
  ]);
});
