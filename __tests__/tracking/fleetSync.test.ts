import {createServices} from '@/shared/services/createServices';
import {createFakePlatformAdapters} from '@dev/fakes/fakePlatformAdapters';
import {buildVehicle} from '@dev/fixtures/builders';
import {MS_PER_MINUTE} from '@domain/time/units';
import {registerCleanup} from '@tests/support/cleanup';
import {readStoredDocuments, saveDocuments} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {waitUntil} from '@tests/support/waitUntil';
import {range} from 'es-toolkit';

const DRIVER_COUNT = 50;
const VEHICLE_COUNT = 25;

/** Returns the services of an offline phone with one 3.2 km trip in its outbox. */
async function queueTripOffline(driver, vehicle, startedAt) {
  const platform = createFakePlatformAdapters();
  platform.connectivity.setIsConnected(false);
  const services = createServices({
    firebase: await createTestClient(driver),
    webUrl: '',
    platform,
    phone: null,
  });
  registerCleanup(services.dispose);
  await waitUntil(() =>
    expect(services.currentUser.store.getState()).not.toBeNull(),
  );
  await services.outbox.enqueue({
    name: 'finishTrip',
    payload: {
      tripId: `trip-${driver.id}`,
      vehicleId: vehicle.id,
      startedAt,
      endedAt: startedAt + MS_PER_MINUTE,
      distanceKm: 3.2,
      origin: null,
      destination: null,
      hasSignalGap: false,
    },
    orderingKey: driver.id,
    label: vehicle.plate,
  });
  return services;
}

let company;

beforeAll(async () => {
  const testCompany = await createTestCompany({driverCount: DRIVER_COUNT});
  company = testCompany.company;
  const vehicles = [
    testCompany.vehicle,
    ...range(1, VEHICLE_COUNT).map(() => buildVehicle({companyId: company.id})),
  ];
  await saveDocuments('vehicles', vehicles);
  const phones = await Promise.all(
    testCompany.drivers.map((driver, index) =>
      queueTripOffline(
        driver,
        vehicles[index % VEHICLE_COUNT],
        Date.now() - (index + 1) * MS_PER_MINUTE,
      ),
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

describe('when fifty drivers sync at once, two to a vehicle', () => {
  it('stores each trip once', async () => {
    expect(await readStoredDocuments('trips', company.id)).toHaveLength(50);
  });

  it('adds both trips to each odometer', async () => {
    const vehicles = await readStoredDocuments('vehicles', company.id);

    expect(vehicles.map(vehicle => vehicle.odometerKm)).toEqual(
      Array(25).fill(10006.4),
    );
  });
});
