import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {MS_PER_DAY} from '@domain/time/units';
import {readStoredDocument, readStoredDocuments} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {
  createTripClient,
  getPastInstant,
  readOdometerKm,
  readReadings,
} from '@tests/support/tripClient';

let company, vehicle, admin, driver, client, tripId;

beforeEach(async () => {
  ({company, vehicle, admin, driver} = await createTestCompany());
  client = await createTripClient(driver, vehicle);
  tripId = await client.finishTrip({
    startedAt: getPastInstant(9),
    endedAt: getPastInstant(10),
  });
});

describe('editTrip', () => {
  it('changes only the given fields and marks the trip as edited', async () => {
    await client.editTrip(tripId, {note: '거래처 방문', destLabel: '한결상사'});

    await client.editTrip(tripId, {purpose: 'commute'});

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      status: 'edited',
      purpose: 'commute',
      note: '거래처 방문',
      destLabel: '한결상사',
    });
  });

  it('does not mark the trip as edited if no value differs', async () => {
    await client.editTrip(tripId, {purpose: 'business'});

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      status: 'finished',
    });
  });

  it('acknowledges a repeated operation without applying it', async () => {
    const request = {
      ...buildOperationFields(driver),
      tripId,
      changes: {note: 'first'},
    };
    await client.callApi('editTrip', request);
    await client.editTrip(tripId, {note: 'second'});

    await client.callApi('editTrip', request);

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      note: 'second',
    });
  });

  it('refuses an end reading below the start and stores nothing', async () => {
    await expect(
      client.editTrip(tripId, {manualOdometerEndKm: 9990}),
    ).rejects.toMatchObject({
      errorCode: 'odometerEndBelowStart',
      params: {odometerStartKm: 10000},
    });
    expect(await readOdometerKm(vehicle)).toBe(10010);
  });

  it('refuses a start reading above a manual end reading', async () => {
    await client.editTrip(tripId, {manualOdometerEndKm: 10012});

    await expect(
      client.editTrip(tripId, {manualOdometerStartKm: 10013}),
    ).rejects.toMatchObject({
      errorCode: 'odometerEndBelowStart',
    });
  });

  it('accepts a change of purpose on a trip that a late sync has overlapped', async () => {
    await client.editTrip(tripId, {manualOdometerEndKm: 10012});
    await client.finishTrip({startedAt: getPastInstant(7), distanceKm: 15});

    await client.editTrip(tripId, {purpose: 'commute'});

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      purpose: 'commute',
      odometerGapKm: -3,
    });
  });

  it('refuses endedAt before startedAt', async () => {
    await expect(
      client.editTrip(tripId, {endedAt: getPastInstant(8)}),
    ).rejects.toMatchObject({
      errorCode: 'tripEndBeforeStart',
    });
  });

  it('refuses a deleted trip', async () => {
    await client.deleteTrip(tripId);

    await expect(client.editTrip(tripId, {note: 'late'})).rejects.toMatchObject(
      {errorCode: 'notFound'},
    );
  });

  it("keeps a manager's name and the previous values as a revision", async () => {
    const adminClient = await createTripClient(admin, vehicle);

    await adminClient.editTrip(tripId, {
      purpose: 'personal',
      manualOdometerEndKm: 10012,
    });

    expect(
      await readStoredDocuments('tripRevisions', company.id),
    ).toMatchObject([
      {
        action: 'edit',
        driverId: driver.id,
        editorName: '정수아',
        editedAt: expect.any(Number),
        changedFields: ['purpose', 'manualOdometerEndKm'],
        previous: {
          purpose: 'business',
          odometerStartKm: 10000,
          odometerEndKm: 10010,
          vehicleId: vehicle.id,
          startedAt: getPastInstant(9),
          endedAt: getPastInstant(10),
        },
      },
    ]);
  });
});

describe('deleteTrip', () => {
  it('keeps one revision, however often the trip is deleted', async () => {
    await client.deleteTrip(tripId);
    await client.deleteTrip(tripId);

    expect(
      await readStoredDocuments('tripRevisions', company.id),
    ).toMatchObject([
      {
        action: 'delete',
        editorName: '김도윤',
        previous: {odometerEndKm: 10010},
      },
    ]);
  });
});

describe('addTrip', () => {
  it('stores a trip by its readings', async () => {
    await client.addTrip({
      manualDistanceKm: null,
      manualOdometerStartKm: 10015,
      manualOdometerEndKm: 10040,
    });

    expect(await readReadings(vehicle)).toEqual([
      [10000, 10010],
      [10015, 10040],
    ]);
  });

  it('lets a manager add a trip for a driver', async () => {
    const adminClient = await createTripClient(admin, vehicle);

    const addedTripId = await adminClient.addTrip({driverId: driver.id});

    expect(await readStoredDocument('trips', addedTripId)).toMatchObject({
      driverName: '김도윤',
      status: 'edited',
    });
  });

  it('refuses a trip with neither a distance nor an end reading', async () => {
    await expect(
      client.addTrip({manualDistanceKm: null}),
    ).rejects.toMatchObject({
      errorCode: 'invalidRequest',
    });
  });

  it('refuses a trip in the future', async () => {
    await expect(
      client.addTrip({startedAt: Date.now() + MS_PER_DAY}),
    ).rejects.toMatchObject({
      errorCode: 'tripInFuture',
    });
  });
});
