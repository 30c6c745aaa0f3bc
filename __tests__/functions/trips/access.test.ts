import {SEOUL_CITY_HALL} from '@dev/fixtures/builders';
import {buildTrackPoints} from '@dev/fixtures/tripPayloads';
import {readStoredDocument} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {createTripClient} from '@tests/support/tripClient';

const RECORDING_OPERATIONS = {
  startTrip: (client, tripId) => client.startTrip({tripId}),
  finishTrip: (client, tripId) => client.finishTrip({tripId}),
  discardTrip: (client, tripId) => client.discardTrip(tripId),
  uploadTrackChunk: (client, tripId) =>
    client.uploadTrackChunk(tripId, buildTrackPoints(SEOUL_CITY_HALL, 2)),
};

const LOG_OPERATIONS = {
  editTrip: (client, tripId) => client.editTrip(tripId, {purpose: 'personal'}),
  deleteTrip: (client, tripId) => client.deleteTrip(tripId),
  getTripTrack: (client, tripId) => client.getTripTrack(tripId),
};

let driver, otherCompany, driverTripId;
let driverClient, colleagueClient, adminClient, otherAdminClient;

beforeAll(async () => {
  const {vehicle, admin, drivers} = await createTestCompany({driverCount: 2});
  otherCompany = await createTestCompany();
  [driver] = drivers;
  driverClient = await createTripClient(driver, vehicle);
  colleagueClient = await createTripClient(drivers[1], vehicle);
  adminClient = await createTripClient(admin, vehicle);
  otherAdminClient = await createTripClient(
    otherCompany.admin,
    otherCompany.vehicle,
  );
  driverTripId = await driverClient.finishTrip();
});

it.each(Object.entries({...RECORDING_OPERATIONS, ...LOG_OPERATIONS}))(
  "%s refuses another driver's trip",
  async (_name, sendRequest) => {
    await expect(
      sendRequest(colleagueClient, driverTripId),
    ).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
  },
);

it.each(Object.entries(RECORDING_OPERATIONS))(
  "%s refuses a manager on a driver's trip",
  async (_name, sendRequest) => {
    await expect(sendRequest(adminClient, driverTripId)).rejects.toMatchObject({
      errorCode: 'permissionDenied',
    });
  },
);

it.each(Object.entries(LOG_OPERATIONS))(
  "%s does not find another company's trip",
  async (_name, sendRequest) => {
    await expect(
      sendRequest(otherAdminClient, driverTripId),
    ).rejects.toMatchObject({
      errorCode: 'notFound',
    });
  },
);

it('addTrip refuses a driver who names another driver', async () => {
  await expect(
    colleagueClient.addTrip({driverId: driver.id}),
  ).rejects.toMatchObject({
    errorCode: 'permissionDenied',
  });
});

it("addTrip does not find another company's driver", async () => {
  await expect(
    otherAdminClient.addTrip({driverId: driver.id}),
  ).rejects.toMatchObject({
    errorCode: 'notFound',
  });
});

it('addTrip does not overwrite an existing trip', async () => {
  await colleagueClient.addTrip({tripId: driverTripId});

  expect(await readStoredDocument('trips', driverTripId)).toMatchObject({
    driverId: driver.id,
  });
});

it("finishTrip does not find another company's vehicle", async () => {
  await expect(
    driverClient.finishTrip({vehicleId: otherCompany.vehicle.id}),
  ).rejects.toMatchObject({
    errorCode: 'notFound',
  });
});

it("editTrip does not find another company's vehicle", async () => {
  await expect(
    driverClient.editTrip(driverTripId, {vehicleId: otherCompany.vehicle.id}),
  ).rejects.toMatchObject({errorCode: 'notFound'});
});
