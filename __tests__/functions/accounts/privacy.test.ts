import {SEOUL_CITY_HALL} from '@dev/fixtures/builders';
import {buildStopResultRequest} from '@dev/fixtures/buildStopResultRequest';
import {saveLivePosition} from '@dev/fixtures/saveLivePosition';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {buildTrackPoints} from '@dev/fixtures/tripPayloads';
import {offsetPosition} from '@domain/geo/position';
import {deleteAccount} from '@functions/accounts/deleteAccount';
import {readStoredDocument, readStoredDocuments} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {createTripClient, getPastInstant} from '@tests/support/tripClient';

const LOCATION_COLLECTIONS = [
  'live',
  'trackChunks',
  'purposeRules',
  'cellLabels',
];

let company, admin, driver, drivers, vehicle;

beforeEach(async () => {
  ({company, admin, driver, drivers, vehicle} = await createTestCompany({
    driverCount: 2,
  }));
});

/** Gives `member` a document in each of LOCATION_COLLECTIONS, and returns the id of their trip. */
async function saveLocationData(member) {
  const client = await createTripClient(member, vehicle);
  const tripId = await client.finishTrip({
    startedAt: getPastInstant(0),
    origin: SEOUL_CITY_HALL,
    destination: offsetPosition(SEOUL_CITY_HALL, 5000, 0),
  });
  await client.uploadTrackChunk(tripId, buildTrackPoints(SEOUL_CITY_HALL, 3));
  await client.editTrip(tripId, {purpose: 'commute', originLabel: '집'});
  await saveLivePosition(client.callApi, member, SEOUL_CITY_HALL);
  return tripId;
}

async function listCollectionsWithData(member) {
  const documentLists = await Promise.all(
    LOCATION_COLLECTIONS.map(name => readStoredDocuments(name, company.id)),
  );
  return LOCATION_COLLECTIONS.filter((_name, index) =>
    documentLists[index].some(({id, driverId = id}) => driverId === member.id),
  );
}

async function callAs(member, name, request = {}) {
  const {callApi} = await createTestClient(member);
  return callApi(name, request);
}

describe.each([
  ['setLocationConsent', {isGranted: false}],
  ['deleteAccount', {}],
])('%s(%j)', (name, request) => {
  it('erases the location data of the caller only', async () => {
    await saveLocationData(drivers[0]);
    await saveLocationData(drivers[1]);

    await callAs(drivers[0], name, request);

    expect(await Promise.all(drivers.map(listCollectionsWithData))).toEqual([
      [],
      LOCATION_COLLECTIONS,
    ]);
  });

  it("keeps the tax log's row without its grid cells", async () => {
    const tripId = await saveLocationData(driver);

    await callAs(driver, name, request);

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      driverName: '김도윤',
      distanceKm: 10,
      deleted: false,
      originCell: null,
      destCell: null,
    });
  });
});

describe('a driver without consent', () => {
  beforeEach(() => callAs(driver, 'setLocationConsent', {isGranted: false}));

  it('can complete a stop', async () => {
    const {route, orders} = await savePublishedRoute(driver, {stopCount: 1});

    await callAs(
      driver,
      'setStopResult',
      buildStopResultRequest(route.stops[0]),
    );

    expect((await readStoredDocument('orders', orders[0].id)).status).toBe(
      'delivered',
    );
  });

  it('can enter a trip by hand', async () => {
    const client = await createTripClient(driver, vehicle);

    const tripId = await client.addTrip({startedAt: getPastInstant(0)});

    expect((await readStoredDocument('trips', tripId)).distanceKm).toBe(10);
  });
});

describe('deleteAccount', () => {
  it('removes the login', async () => {
    await callAs(driver, 'deleteAccount');

    await expect(createTestClient(driver)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('refuses a sign-in that is 6 minutes old', async () => {
    const context = {uid: driver.id, signedInAt: Date.now() - 6 * 60_000};

    await expect(deleteAccount({}, context)).rejects.toMatchObject({
      errorCode: 'unauthenticated',
    });
  });

  it('removes a deactivated member', async () => {
    await callAs(admin, 'deactivateMember', {memberId: driver.id});

    await callAs(driver, 'deleteAccount');

    expect(await readStoredDocument('members', driver.id)).toBeUndefined();
  });

  it('returns pending stops to ready', async () => {
    const {orders} = await savePublishedRoute(driver, {stopCount: 1});

    await callAs(driver, 'deleteAccount');

    expect((await readStoredDocument('orders', orders[0].id)).status).toBe(
      'ready',
    );
  });

  it('refuses the last admin of a company with other members', async () => {
    await expect(callAs(admin, 'deleteAccount')).rejects.toMatchObject({
      errorCode: 'lastAdmin',
    });
  });

  it('removes an admin who is the only member', async () => {
    const {admin: soleAdmin} = await createTestCompany({driverCount: 0});

    await callAs(soleAdmin, 'deleteAccount');

    expect(await readStoredDocument('members', soleAdmin.id)).toBeUndefined();
  });
});
