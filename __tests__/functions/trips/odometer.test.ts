import {buildVehicle} from '@dev/fixtures/builders';
import {readStoredDocument, saveDocuments} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {
  createTripClient,
  getPastInstant,
  readOdometerKm,
  readReadings,
} from '@tests/support/tripClient';

let vehicle, client, colleagueClient;

function finishTripAt(hour, distanceKm, driverClient = client) {
  return driverClient.finishTrip({startedAt: getPastInstant(hour), distanceKm});
}

beforeEach(async () => {
  const testCompany = await createTestCompany({driverCount: 2});
  ({vehicle} = testCompany);
  [client, colleagueClient] = await Promise.all(
    testCompany.drivers.map(driver => createTripClient(driver, vehicle)),
  );
});

it("puts yesterday's trip before today's when it syncs later", async () => {
  await finishTripAt(24 + 9, 20);

  await finishTripAt(9, 5.5);

  expect(await readReadings(vehicle)).toEqual([
    [10000, 10005.5],
    [10005.5, 10025.5],
  ]);
});

it('keeps the odometer continuous when two drivers sync a shared vehicle at once', async () => {
  await Promise.all([
    finishTripAt(9, 10),
    finishTripAt(13, 20, colleagueClient),
  ]);

  expect(await readReadings(vehicle)).toEqual([
    [10000, 10010],
    [10010, 10030],
  ]);
});

it("counts no km twice when a driver types the true end before a colleague's trip syncs", async () => {
  const tripId = await finishTripAt(13, 20);
  await client.editTrip(tripId, {manualOdometerEndKm: 10030});

  await finishTripAt(9, 10, colleagueClient);

  expect(await readReadings(vehicle)).toEqual([
    [10000, 10010],
    [10010, 10030],
  ]);
});

it('corrects the trips that followed a mistyped reading', async () => {
  const tripId = await finishTripAt(9, 3);
  await client.editTrip(tripId, {manualOdometerEndKm: 100032});
  await finishTripAt(13, 20, colleagueClient);

  await client.editTrip(tripId, {manualOdometerEndKm: 10003.2});

  expect(await readReadings(vehicle)).toEqual([
    [10000, 10003.2],
    [10003.2, 10023.2],
  ]);
  expect(await readOdometerKm(vehicle)).toBe(10023.2);
});

it('moves later trips back when a trip is deleted', async () => {
  const tripId = await finishTripAt(9, 10);
  await finishTripAt(13, 20);

  await client.deleteTrip(tripId);

  expect(await readReadings(vehicle)).toEqual([[10000, 10020]]);
});

it('returns to initialOdometerKm when the only trip is deleted', async () => {
  const tripId = await finishTripAt(9, 10);

  await client.deleteTrip(tripId);

  expect(await readOdometerKm(vehicle)).toBe(10000);
});

it('leaves a gap before a manual start reading when the previous trip is deleted', async () => {
  const firstTripId = await finishTripAt(9, 10);
  const secondTripId = await finishTripAt(13, 20);
  await client.editTrip(secondTripId, {manualOdometerStartKm: 10011});

  await client.deleteTrip(firstTripId);

  expect(await readStoredDocument('trips', secondTripId)).toMatchObject({
    odometerStartKm: 10011,
    odometerGapKm: 11,
  });
});

it('makes a reading automatic again when it is set to null', async () => {
  const tripId = await finishTripAt(9, 10);
  await client.editTrip(tripId, {manualOdometerStartKm: 10500});

  await client.editTrip(tripId, {manualOdometerStartKm: null});

  expect(await readReadings(vehicle)).toEqual([[10000, 10010]]);
});

it('reorders the chain when a trip moves to a later time', async () => {
  const tripId = await finishTripAt(9, 10);
  await finishTripAt(13, 20);

  await client.editTrip(tripId, {
    startedAt: getPastInstant(15),
    endedAt: getPastInstant(16),
  });

  expect(await readReadings(vehicle)).toEqual([
    [10000, 10020],
    [10020, 10030],
  ]);
});

it('recomputes both vehicles when a trip moves to another vehicle', async () => {
  const otherVehicle = buildVehicle({
    companyId: vehicle.companyId,
    initialOdometerKm: 500,
  });
  await saveDocuments('vehicles', [otherVehicle]);
  const tripId = await finishTripAt(9, 10);
  await finishTripAt(13, 20);

  await client.editTrip(tripId, {vehicleId: otherVehicle.id});

  expect(await readReadings(vehicle)).toEqual([[10000, 10020]]);
  expect(await readReadings(otherVehicle)).toEqual([[500, 510]]);
});

it('moves later trips forward when a forgotten trip is added by its distance', async () => {
  await finishTripAt(13, 20);

  await client.addTrip({startedAt: getPastInstant(9), manualDistanceKm: 7.5});

  expect(await readReadings(vehicle)).toEqual([
    [10000, 10007.5],
    [10007.5, 10027.5],
  ]);
});

it("skips a colleague's trip that is still recording", async () => {
  await colleagueClient.startTrip({startedAt: getPastInstant(11)});
  await finishTripAt(9, 10);

  await finishTripAt(13, 20);

  expect(await readReadings(vehicle)).toEqual([
    [10000, 10010],
    [10010, 10030],
  ]);
});
