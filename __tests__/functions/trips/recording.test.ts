import {
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {
  createTripClient,
  getPastInstant,
  readOdometerKm,
  readReadings,
} from '@tests/support/tripClient';

let company, vehicle, client;

beforeEach(async () => {
  const testCompany = await createTestCompany();
  ({company, vehicle} = testCompany);
  client = await createTripClient(testCompany.driver, vehicle);
});

describe('startTrip', () => {
  it("marks the trip as recording at the vehicle's odometer", async () => {
    const tripId = await client.startTrip();

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      status: 'recording',
      odometerStartKm: 10000,
    });
  });

  it.each([
    [8, 9],
    [9, 8],
  ])(
    'keeps only the newest recording of starts at hours %d and %d',
    async (firstHour, secondHour) => {
      await client.startTrip({startedAt: getPastInstant(firstHour)});
      await client.startTrip({startedAt: getPastInstant(secondHour)});

      expect(await readStoredDocuments('trips', company.id)).toMatchObject([
        {startedAt: getPastInstant(9)},
      ]);
    },
  );

  it('does not reopen a finished trip', async () => {
    const tripId = await client.finishTrip();

    await client.startTrip({tripId});

    expect(await readReadings(vehicle)).toEqual([[10000, 10010]]);
  });
});

describe('finishTrip', () => {
  it('finishes a recording trip with its distance rounded to 0.1 km', async () => {
    const tripId = await client.startTrip();

    await client.finishTrip({tripId, distanceKm: 3.2499});

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      status: 'finished',
      purpose: 'business',
      driverName: '김도윤',
      distanceKm: 3.2,
      odometerEndKm: 10003.2,
    });
  });

  it('advances the odometer although startTrip never arrived', async () => {
    await client.finishTrip({distanceKm: 3.2});

    expect(await readOdometerKm(vehicle)).toBe(10003.2);
  });

  it('keeps an edit when the trip is finished again under a new operationId', async () => {
    const tripId = await client.finishTrip();
    await client.editTrip(tripId, {manualOdometerEndKm: 10012});

    await client.finishTrip({tripId});

    expect(await readReadings(vehicle)).toEqual([[10000, 10012]]);
  });

  it('discards a trip of 0.099 km', async () => {
    await client.finishTrip({distanceKm: 0.099});

    expect(await readReadings(vehicle)).toEqual([]);
  });

  it('accepts a queued trip of a deleted vehicle', async () => {
    await updateStoredDocument('vehicles', vehicle.id, {deleted: true});

    await client.finishTrip();

    expect(await readReadings(vehicle)).toEqual([[10000, 10010]]);
  });

  it('accepts a trip during which the clock was set back', async () => {
    const tripId = await client.finishTrip({
      startedAt: getPastInstant(9),
      endedAt: getPastInstant(8),
    });

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      endedAt: getPastInstant(9),
    });
  });

  it('stores a trip that another phone has discarded', async () => {
    const tripId = await client.startTrip();
    await client.discardTrip(tripId);

    await client.finishTrip({tripId});

    expect(await readReadings(vehicle)).toEqual([[10000, 10010]]);
  });
});

describe('discardTrip', () => {
  it('clears a recording trip', async () => {
    const tripId = await client.startTrip();

    await client.discardTrip(tripId);

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      deleted: true,
    });
  });

  it('keeps a trip that has finished meanwhile', async () => {
    const tripId = await client.finishTrip();

    await client.discardTrip(tripId);

    expect(await readReadings(vehicle)).toEqual([[10000, 10010]]);
  });
});
