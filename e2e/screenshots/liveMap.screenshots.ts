import {saveLivePosition} from '@dev/fixtures/saveLivePosition';
import {getRemainingPath} from '@domain/deliveries/routePaths';
import {MS_PER_MINUTE} from '@domain/time/units';
import {updateStoredDocument} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {captureConnectionStates} from '../support/captureConnectionStates';
import {expect, test} from '../support/fixtures';
import {saveRoutesInProgress} from '../support/saveRoutesInProgress';
import {
  captureState,
  captureVariants,
  seedTestCompany,
} from '../support/screenshots';

const POSITION_AGES_MS = [0, 0, 0, 12 * MS_PER_MINUTE];

test('live map', async ({openApp, createApiClientFor}) => {
  const company = await seedTestCompany();
  const {admin, drivers} = company;
  const callApi = await createApiClientFor(admin);
  for (const [index, route] of (
    await saveRoutesInProgress(company)
  ).entries()) {
    const [from, to] = getRemainingPath(route);
    const midpoint = {
      lat: (from.lat + to.lat) / 2,
      lng: (from.lng + to.lng) / 2,
    };
    await saveLivePosition(
      callApi,
      drivers[index],
      midpoint,
      POSITION_AGES_MS[index],
    );
  }
  const page = await openApp({user: admin, path: '/live'});
  await expect(page.getByText(/^1\d분 전$/)).toBeVisible();
  await captureVariants(page, 'live-map', admin);

  await page.getByRole('button', {name: /박서준/}).click();
  await captureVariants(page, 'route-detail', admin);

  // The change of viewport reloads the map page, which needs the connection.
  await expect(page.getByText('전체 기사')).toBeVisible();
  await expect(page.getByTestId('map-loading')).toBeHidden();
  await captureConnectionStates(page, 'live-map');
});

test('live map without routes', async ({openApp}) => {
  const {admin, drivers} = await seedTestCompany();
  await updateStoredDocument('members', drivers[1].id, {sharingPaused: true});
  const page = await openApp({user: admin, path: '/live'});
  await expect(page.getByText('공유 일시 중지')).toBeVisible();
  await captureState(page, 'live-map-no-routes');
});

test('live map without drivers', async ({openApp}) => {
  const {admin} = await createTestCompany({driverCount: 0});
  const page = await openApp({user: admin, path: '/live'});
  await expect(page.getByText('No drivers yet')).toBeVisible();
  await captureState(page, 'live-map-empty');
});
