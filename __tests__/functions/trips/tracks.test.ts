import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {buildTrackPoints} from '@dev/fixtures/tripPayloads';
import {generateId} from '@domain/model/generateId';
import {eraseTripLocationData} from '@functions/trips/eraseTripLocationData';
import {
  readStoredDocument,
  readStoredDocuments,
  updateStoredDocument,
} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {createTripClient} from '@tests/support/tripClient';

const ENDPOINTS = {
  origin: {lat: 37.5191, lng: 127.0464},
  destination: {lat: 37.4839, lng: 127.0844},
};
const POINTS = buildTrackPoints(ENDPOINTS.origin, 4);

let company, vehicle, admin, driver, client, tripId;

function readChunks() {
  return readStoredDocuments('trackChunks', company.id);
}

async function recordTripWithTrack() {
  await client.uploadTrackChunk(tripId, POINTS);
  await client.finishTrip({tripId, ...ENDPOINTS});
}

beforeEach(async () => {
  ({company, vehicle, admin, driver} = await createTestCompany());
  client = await createTripClient(driver, vehicle);
  tripId = generateId();
});

describe('getTripTrack', () => {
  it('returns the points in time order, whatever order the chunks arrived in', async () => {
    await client.uploadTrackChunk(tripId, POINTS.slice(2));
    await client.finishTrip({tripId});
    await client.uploadTrackChunk(tripId, POINTS.slice(0, 2));

    const {path} = await client.getTripTrack(tripId);

    expect(path).toEqual(POINTS.map(({lat, lng}) => ({lat, lng})));
  });

  it("logs a manager's access and not the driver's", async () => {
    await recordTripWithTrack();
    const adminClient = await createTripClient(admin, vehicle);

    await client.getTripTrack(tripId);
    await adminClient.getTripTrack(tripId);

    expect(
      await readStoredDocuments('locationAccessLogs', company.id),
    ).toMatchObject([
      {type: 'track', tripId, driverId: driver.id, viewerId: admin.id},
    ]);
  });

  it('returns nothing while the trip is recording', async () => {
    await client.startTrip({tripId});
    await client.uploadTrackChunk(tripId, POINTS);

    expect(await client.getTripTrack(tripId)).toEqual({path: []});
  });

  it('omits an expired chunk that is not deleted yet', async () => {
    await recordTripWithTrack();
    const [chunk] = await readChunks();
    await updateStoredDocument('trackChunks', chunk.id, {expiresAt: 1});

    expect(await client.getTripTrack(tripId)).toEqual({path: []});
  });
});

it('stores a repeated upload once', async () => {
  const request = {...buildOperationFields(driver), tripId, points: POINTS};

  await client.callApi('uploadTrackChunk', request);
  await client.callApi('uploadTrackChunk', request);

  expect(await readChunks()).toHaveLength(1);
});

it('stores no coordinate in plain text', async () => {
  await recordTripWithTrack();
  await client.editTrip(tripId, {purpose: 'commute', originLabel: '집'});

  const documents = await Promise.all(
    ['trips', 'trackChunks', 'purposeRules', 'cellLabels', 'tripRevisions'].map(
      name => readStoredDocuments(name, company.id),
    ),
  );

  expect(JSON.stringify(documents)).not.toMatch(/37\.[45]|127\.0/);
});

describe.each([
  ['is marked personal', () => client.editTrip(tripId, {purpose: 'personal'})],
  ['is deleted', () => client.deleteTrip(tripId)],
])('when a trip %s', (_description, changeTrip) => {
  it('removes its track', async () => {
    await recordTripWithTrack();

    await changeTrip();

    expect(await readChunks()).toEqual([]);
  });

  it('discards a chunk that arrives later', async () => {
    await client.finishTrip({tripId});
    await changeTrip();

    await client.uploadTrackChunk(tripId, POINTS);

    expect(await readChunks()).toEqual([]);
  });
});

it('removes the track of a trip that a rule makes personal', async () => {
  await client.editTrip(await client.finishTrip(ENDPOINTS), {
    purpose: 'personal',
  });

  await recordTripWithTrack();

  expect(await readChunks()).toEqual([]);
});

it('keeps no chunk from before or after discardTrip', async () => {
  await client.startTrip({tripId});
  await client.uploadTrackChunk(tripId, POINTS);

  await client.discardTrip(tripId);
  await client.uploadTrackChunk(tripId, POINTS);

  expect(await readChunks()).toEqual([]);
});

describe('without consent', () => {
  beforeEach(async () => {
    await updateStoredDocument('members', driver.id, {locationConsent: null});
    await recordTripWithTrack();
  });

  it('acknowledges and discards a chunk', async () => {
    expect(await readChunks()).toEqual([]);
  });

  it('stores the distance but no cell or label', async () => {
    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      distanceKm: 10,
      originCell: null,
      destCell: null,
      originLabel: '',
      destLabel: '',
    });
  });
});

describe('eraseTripLocationData', () => {
  beforeEach(async () => {
    await recordTripWithTrack();
    await client.editTrip(tripId, {purpose: 'commute', originLabel: '집'});
  });

  it.each(['trackChunks', 'purposeRules', 'cellLabels'])(
    "deletes the driver's %s",
    async name => {
      await eraseTripLocationData(driver);

      expect(await readStoredDocuments(name, company.id)).toEqual([]);
    },
  );

  it('keeps the trip without its cells', async () => {
    await eraseTripLocationData(driver);

    expect(await readStoredDocument('trips', tripId)).toMatchObject({
      distanceKm: 10,
      originCell: null,
      destCell: null,
    });
  });

  it("keeps another member's data", async () => {
    await eraseTripLocationData(admin);

    expect(await readChunks()).toHaveLength(1);
  });
});
