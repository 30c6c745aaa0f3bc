import {createAppRuntime} from '@/app/createAppRuntime';
import {reportStopResult} from '@/entities/route/model/routeCommands';
import {createFakePhoneAdapters} from '@dev/fakes/fakePhoneAdapters';
import {createFakePlatformAdapters} from '@dev/fakes/fakePlatformAdapters';
import {buildVehicle} from '@dev/fixtures/builders';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {registerCleanup} from '@tests/support/cleanup';
import {readStoredDocuments, saveDocuments} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {waitUntil} from '@tests/support/waitUntil';
import {range} from 'es-toolkit';

const DRIVER_COUNT = 50;
const VEHICLE_COUNT = 25;

/** The first removal of each acknowledged operation fails, so the outbox sends every operation twice. */
function repeatOperations(storage) {
  const {removeMany} = storage;
  const attemptedKeys = new Set();
  storage.removeMany = async keys => {
    const operationKey = keys.find(key => key.includes('/outbox/'));
    if (operationKey && !attemptedKeys.has(operationKey)) {
      attemptedKeys.add(operationKey);
      throw new Error(`${operationKey} was not removed`);
    }
    await removeMany(keys);
  };
}

/** Returns the services of an offline phone that has queued a 3.2 km trip, its track and a delivery. */
async function recordDayOffline(driver, vehicle) {
  const {route} = await savePublishedRoute(driver, {stopCount: 1});
  const platform = createFakePlatformAdapters();
  const phone = createFakePhoneAdapters();
  platform.connectivity.setIsConnected(false);
  repeatOperations(platform.storage);
  const {services, tracking, dispose} = createAppRuntime({
    firebase: await createTestClient(driver),
    webUrl: '',
    platform,
    phone,
  });
  registerCleanup(dispose);

  await tracking.controls.requestStart({vehicle});
  await phone.location.drive({distanceM: 3200});
  await reportStopResult(services, route.stops[0], {
    status: 'delivered',
    failReason: null,
  });
  await tracking.controls.requestStop();
  return services;
}

let company, admin;

beforeAll(async () => {
  const testCompany = await createTestCompany({driverCount: DRIVER_COUNT});
  ({company, admin} = testCompany);
  const vehicles = [
    testCompany.vehicle,
    ...range(1, VEHICLE_COUNT).map(() => buildVehicle({companyId: company.id})),
  ];
  await saveDocuments('vehicles', vehicles);
  const phones = await Promise.all(
    testCompany.drivers.map((driver, index) =>
      recordDayOffline(driver, vehicles[index % VEHICLE_COUNT]),
    ),
  );

  phones.forEach(({platform}) => platform.connectivity.setIsConnected(true));

  await waitUntil(
    () =>
      expect(
        phones.flatMap(({outbox}) => outbox.store.getState().queuedOperations),
      ).toEqual([]),
    240_000,
  );
}, 300_000);

describe('when fifty drivers, two to a vehicle, sync at once and send everything twice', () => {
  it('stores each trip once', async () => {
    expect(await readStoredDocuments('trips', company.id)).toMatchObject(
      Array(50).fill({status: 'finished', distanceKm: 3.2}),
    );
  });

  it('adds both trips to each odometer', async () => {
    const vehicles = await readStoredDocuments('vehicles', company.id);

    expect(vehicles.map(vehicle => vehicle.odometerKm)).toEqual(
      Array(25).fill(10006.4),
    );
  });

  it('stores each track point once', async () => {
    const trips = await readStoredDocuments('trips', company.id);
    const {callApi} = await createTestClient(admin);

    const tracks = await Promise.all(
      trips.map(trip => callApi('getTripTrack', {tripId: trip.id})),
    );

    expect(tracks.map(({path}) => path.length)).toEqual(Array(50).fill(65));
  });

  it('records each delivery once', async () => {
    const orders = await readStoredDocuments('orders', company.id);

    expect(orders.map(({events}) => events.map(event => event.type))).toEqual(
      Array(50).fill(['created', 'assigned', 'delivered']),
    );
  });
});
