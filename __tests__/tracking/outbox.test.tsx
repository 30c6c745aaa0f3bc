import {buildTrip} from '@dev/fixtures/builders';
import {
  readStoredDocument,
  saveDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {
  setUpRecorder,
  startRecorder,
  waitForSync,
} from '@tests/support/recording';
import {waitUntil} from '@tests/support/waitUntil';

let vehicle, device, app, trip, missingTrip;

beforeEach(async () => {
  const {company, driver, ...context} = await setUpRecorder();
  ({vehicle, device, app} = context);
  const tripFields = {
    companyId: company.id,
    driverId: driver.id,
    vehicleId: vehicle.id,
  };
  trip = buildTrip(tripFields);
  missingTrip = buildTrip(tripFields);
  await saveDocuments('trips', [trip]);
});

const getState = () => app.services.outbox.store.getState();

function enqueueNote({id: tripId}, note) {
  return app.services.outbox.enqueue({
    name: 'editTrip',
    payload: {tripId, changes: {note}},
    orderingKey: `trip/${tripId}`,
    label: 'Trip',
  });
}

function waitForNote({id}, note) {
  return waitUntil(async () =>
    expect(await readStoredDocument('trips', id)).toMatchObject({note}),
  );
}

it('prefixes operationId with the device id', async () => {
  await enqueueNote(trip, 'first');

  expect(getState().pendingOperations[0].operationId).toMatch(
    new RegExp(`^${device.platform.device.getDeviceId()}-`),
  );
});

it('keeps the order of operations across a restart', async () => {
  device.setAirplaneMode(true);
  await enqueueNote(trip, 'first');
  await enqueueNote(trip, 'second');
  await app.kill();
  app = await startRecorder(device);
  await enqueueNote(trip, 'third');

  device.setAirplaneMode(false);
  await waitForSync(app);

  await waitForNote(trip, 'third');
});

it('keeps an acknowledged operation among pendingOperations', async () => {
  await enqueueNote(trip, 'first');
  await waitForSync(app);

  expect(getState().pendingOperations).toMatchObject([{isAcknowledged: true}]);
});

it('drops an acknowledged operation once the listeners have its result', async () => {
  await enqueueNote(trip, 'first');

  await waitUntil(() => expect(getState().pendingOperations).toEqual([]));
});

it('shows nothing as pending if storage fails', async () => {
  device.platform.storage.setIsFull(true);

  await expect(enqueueNote(trip, 'first')).rejects.toThrow('disk is full');
  expect(getState().pendingOperations).toEqual([]);
});

it('stores nothing for a user who is not signed in', async () => {
  await expect(
    app.services.outbox.enqueueWithRecords('previous-user', [], {}),
  ).rejects.toThrow('must be the signed-in user');
});

it("does not take a trip whose finish was refused for another phone's", async () => {
  await app.requestStart();
  await device.phone.location.drive({distanceM: 500});
  await waitForSync(app);
  await updateStoredDocument('vehicles', vehicle.id, {companyId: 'other'});
  await app.requestStop();
  await waitUntil(() => expect(getState().pendingOperations).toEqual([]));

  await app.requestStart({vehicle});

  expect(app.getRecording()).not.toBeNull();
});

describe('a refused operation', () => {
  beforeEach(async () => {
    await enqueueNote(missingTrip, 'refused');
    await waitUntil(() =>
      expect(getState().queuedOperations[0].refusal).not.toBeNull(),
    );
  });

  it('is not shown as applied', () => {
    expect(getState().pendingOperations).toEqual([]);
  });

  it('keeps its reason after an offline restart', async () => {
    await app.kill();
    device.setAirplaneMode(true);
    app = await startRecorder(device);

    expect(getState().queuedOperations).toMatchObject([
      {refusal: {errorCode: 'notFound'}},
    ]);
  });

  it('blocks no other trip', async () => {
    await enqueueNote(trip, 'accepted');

    await waitForNote(trip, 'accepted');
  });

  it('is retried until the server accepts it', async () => {
    await saveDocuments('trips', [missingTrip]);

    await waitForNote(missingTrip, 'refused');
  });

  it('stays discarded after a restart', async () => {
    await app.services.outbox.discard(getState().queuedOperations[0]);
    await app.kill();
    app = await startRecorder(device);

    expect(getState().queuedOperations).toEqual([]);
  });
});
