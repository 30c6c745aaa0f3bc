import {buildRouteStop} from '@dev/fixtures/builders';
import {offsetPosition} from '@domain/geo/position';
import {MS_PER_HOUR} from '@domain/time/units';
import {
  readStoredDocument,
  readStoredDocuments,
  saveDocuments,
} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {createTripClient} from '@tests/support/tripClient';

const HOME = {lat: 37.5191, lng: 127.0464};
const DEPOT = {lat: 37.4839, lng: 127.0844};
const OPEN_SEA = {lat: 36, lng: 124};
const HOME_TO_DEPOT = {origin: HOME, destination: DEPOT};

let company, vehicle, admin, driver, client;

async function recordTrip(payload, driverClient = client) {
  return readStoredDocument('trips', await driverClient.finishTrip(payload));
}

async function recordEditedTrip(payload, changes) {
  const tripId = await client.finishTrip(payload);
  await client.editTrip(tripId, changes);
  return readStoredDocument('trips', tripId);
}

beforeEach(async () => {
  ({company, vehicle, admin, driver} = await createTestCompany({
    depot: {...DEPOT, label: '물류센터'},
  }));
  client = await createTripClient(driver, vehicle);
});

describe('learned purpose', () => {
  it('applies to a later trip whose endpoints are 70 m away', async () => {
    await recordEditedTrip(HOME_TO_DEPOT, {purpose: 'commute'});

    const trip = await recordTrip({
      origin: offsetPosition(HOME, 70, 0),
      destination: offsetPosition(DEPOT, 0, -70),
    });

    expect(trip).toMatchObject({purpose: 'commute', status: 'finished'});
  });

  it('applies commute to the reverse direction', async () => {
    await recordEditedTrip(HOME_TO_DEPOT, {purpose: 'commute'});

    expect(await recordTrip({origin: DEPOT, destination: HOME})).toMatchObject({
      purpose: 'commute',
    });
  });

  it('follows the latest edit', async () => {
    await recordEditedTrip(HOME_TO_DEPOT, {purpose: 'commute'});
    await recordEditedTrip(HOME_TO_DEPOT, {purpose: 'business'});

    expect(await recordTrip(HOME_TO_DEPOT)).toMatchObject({
      purpose: 'business',
    });
  });

  it('counts the trips that took the purpose', async () => {
    await recordEditedTrip(HOME_TO_DEPOT, {purpose: 'commute'});

    await recordTrip(HOME_TO_DEPOT);

    expect(await readStoredDocuments('purposeRules', company.id)).toMatchObject(
      [{hits: 2}],
    );
  });

  it('does not change an earlier trip that syncs later', async () => {
    await recordEditedTrip(HOME_TO_DEPOT, {purpose: 'personal'});

    const trip = await recordTrip({
      ...HOME_TO_DEPOT,
      queuedAt: Date.now() - MS_PER_HOUR,
    });

    expect(trip.purpose).toBe('business');
  });

  it('does not apply to another member', async () => {
    await recordEditedTrip(HOME_TO_DEPOT, {purpose: 'commute'});

    const trip = await recordTrip(
      HOME_TO_DEPOT,
      await createTripClient(admin, vehicle),
    );

    expect(trip.purpose).toBe('business');
  });

  it('makes no rule from a round trip', async () => {
    await recordEditedTrip(
      {origin: DEPOT, destination: offsetPosition(DEPOT, 200, 0)},
      {purpose: 'personal'},
    );

    expect(await readStoredDocuments('purposeRules', company.id)).toEqual([]);
  });
});

describe('labels', () => {
  it('uses the depot within 150 m, else the neighbourhood', async () => {
    const trip = await recordTrip({
      origin: offsetPosition(DEPOT, 140, 0),
      destination: offsetPosition(DEPOT, 160, 0),
    });

    expect(trip).toMatchObject({originLabel: '물류센터', destLabel: '일원동'});
  });

  it("uses one of the day's stops", async () => {
    const stop = buildRouteStop({
      ...HOME,
      companyId: company.id,
      driverId: driver.id,
      label: '한결상사',
    });
    await saveDocuments('routeStops', [stop]);

    const trip = await recordTrip({...HOME_TO_DEPOT, startedAt: stop.eta});

    expect(trip.originLabel).toBe('한결상사');
  });

  it('prefers the label that the driver last entered for the cell', async () => {
    await recordEditedTrip(HOME_TO_DEPOT, {
      originLabel: '집',
      destLabel: '회사',
    });

    expect(await recordTrip({origin: DEPOT, destination: HOME})).toMatchObject({
      originLabel: '회사',
      destLabel: '집',
    });
  });

  it('leaves the label empty if the geocoder has no name', async () => {
    expect(await recordTrip({origin: OPEN_SEA})).toMatchObject({
      originLabel: '',
    });
  });

  it('keeps only typed labels when a trip becomes personal', async () => {
    const trip = await recordEditedTrip(HOME_TO_DEPOT, {
      purpose: 'personal',
      destLabel: '마트',
    });

    expect(trip).toMatchObject({originLabel: '', destLabel: '마트'});
  });

  it('gives no label to a trip that a rule makes personal', async () => {
    await recordEditedTrip(HOME_TO_DEPOT, {purpose: 'personal'});

    expect(await recordTrip(HOME_TO_DEPOT)).toMatchObject({
      purpose: 'personal',
      originLabel: '',
      destLabel: '',
    });
  });
});
