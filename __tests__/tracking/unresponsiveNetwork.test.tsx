import {waitForState} from '@/shared/lib/waitForState';
import {readStoredDocuments} from '@tests/support/database';
import {
  setUpRecorder,
  startRecorder,
  waitForSync,
} from '@tests/support/recording';
import {startRuntime} from '@tests/support/testDevice';
import {waitUntil} from '@tests/support/waitUntil';
import {getAuth} from 'firebase-admin/auth';

let company, vehicle, driver, device, app;

beforeEach(async () => {
  ({company, vehicle, driver, device, app} = await setUpRecorder());
});

it('records a trip after a cold start on a network that does not respond', async () => {
  await app.kill();
  device.network.setUnresponsiveServices(['auth', 'firestore', 'functions']);

  const restartedApp = await startRecorder(device);
  await restartedApp.recordTrip(vehicle, {distanceM: 1000});
  device.network.setUnresponsiveServices([]);
  await waitForSync(restartedApp);

  expect(await readStoredDocuments('trips', company.id)).toMatchObject([
    {status: 'finished', distanceKm: 1},
  ]);
});

it('signs out the assumed user once the server reports a deleted account', async () => {
  await app.kill();
  await getAuth().deleteUser(driver.id);

  const {session} = (await startRuntime(device)).services;

  await waitUntil(() =>
    expect(session.store.getState().status).toBe('signedOut'),
  );
});

it('assumes no user after a sign-out', async () => {
  await app.services.session.signOut();
  await app.kill();

  const {store} = (await startRuntime(device)).services.currentUser;

  expect(await waitForState(store, user => user !== undefined)).toBeNull();
});
