import {MS_PER_MINUTE} from '@domain/time/units';
import {readStoredDocuments} from '@tests/support/database';
import {setUpRecorder, waitForSync} from '@tests/support/recording';
import {createTestClient} from '@tests/support/testClient';
import {startRuntime} from '@tests/support/testDevice';
import {waitUntil} from '@tests/support/waitUntil';

let company, vehicle, admin, driver, device, phone, app;

beforeEach(async () => {
  ({company, vehicle, admin, driver, device, phone, app} =
    await setUpRecorder());
});

async function deactivateDriver() {
  const {callApi} = await createTestClient(admin);
  await callApi('deactivateMember', {memberId: driver.id});
}

function waitForTrips(expectedTrips) {
  return waitUntil(async () =>
    expect(await readStoredDocuments('trips', company.id)).toMatchObject(
      expectedTrips,
    ),
  );
}

describe('a trip that is recording when its member is deactivated', () => {
  beforeEach(async () => {
    await app.requestStart();
    await phone.location.drive({distanceM: 1500});
  });

  it('is finished and logged', async () => {
    await deactivateDriver();

    await waitForTrips([{status: 'finished', distanceKm: 1.5}]);
  });

  it('is logged at the next launch if the app was not running', async () => {
    await app.kill();
    await deactivateDriver();

    await startRuntime(device);

    await waitForTrips([{status: 'finished', distanceKm: 1.5}]);
  });

  it('syncs completely if the phone was offline until after Stop', async () => {
    device.setAirplaneMode(true);
    await deactivateDriver();
    await phone.location.drive({distanceM: 500});
    await app.requestStop();

    device.setAirplaneMode(false);
    await waitForSync(app);

    await waitForTrips([{status: 'finished', distanceKm: 2}]);
  });
});

it('keeps a trip that starts after the deactivation queued as refused', async () => {
  device.setAirplaneMode(true);
  await deactivateDriver();
  phone.clock.advance(MS_PER_MINUTE);
  await app.recordTrip(vehicle, {distanceM: 500});

  device.setAirplaneMode(false);

  await waitUntil(() =>
    expect(
      app.services.outbox.store.getState().queuedOperations[0],
    ).toMatchObject({
      name: 'startTrip',
      refusal: {errorCode: 'memberInactive'},
    }),
  );
});
