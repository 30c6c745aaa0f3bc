import {readStoredDocuments} from '@tests/support/database';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {noop} from 'es-toolkit';
import {buildSampleRequests, createSampleCompany} from './sampleRequests';

// The trip and the vehicle are read concurrently, so either can fail first.
const TRIP_OR_VEHICLE_ERROR = /permissionDenied|notFound/;

/** How each callable that takes an id refuses one of another company. */
const EXPECTED_ERROR_CODES = {
  addTrip: 'notFound',
  correctOrderAddress: 'notFound',
  createOrder: 'notFound',
  deactivateMember: 'notFound',
  deleteOrders: 'notFound',
  deleteTrip: 'notFound',
  deleteVehicle: 'notFound',
  discardTrip: 'permissionDenied',
  editTrip: 'notFound',
  exportTripLog: 'notFound',
  finishTrip: TRIP_OR_VEHICLE_ERROR,
  geocodeOrders: 'notFound',
  getTripTrack: 'notFound',
  issueInvite: 'notFound',
  moveStops: 'notFound',
  previewTripLog: 'notFound',
  reactivateMember: 'notFound',
  reorderStop: 'stopNotMovable',
  rescheduleOrders: 'notFound',
  resetGeocoding: 'notFound',
  revokeInvite: 'notFound',
  setDriverWorking: 'notFound',
  setOrderPosition: 'notFound',
  setStartPosition: 'notFound',
  setStopResult: 'notFound',
  startTrip: TRIP_OR_VEHICLE_ERROR,
  updateMember: 'notFound',
  updateOrder: 'notFound',
  updateVehicle: 'notFound',
  uploadTrackChunk: 'permissionDenied',
};
const NAMES_WITH_IDS = [
  ...Object.keys(EXPECTED_ERROR_CODES),
  'getLivePositionKeys',
];
const COMPANY_COLLECTIONS = [
  'invites',
  'members',
  'orders',
  'routes',
  'routeStops',
  'trackChunks',
  'trips',
  'vehicles',
];

let sampleCompany, callApi, requests;

beforeAll(async () => {
  sampleCompany = await createSampleCompany();
  const {admin: otherAdmin} = await createTestCompany();
  ({callApi} = await createTestClient(otherAdmin));
  requests = buildSampleRequests(sampleCompany, otherAdmin);
});

function readSampleDocuments() {
  return Promise.all(
    COMPANY_COLLECTIONS.map(name =>
      readStoredDocuments(name, sampleCompany.company.id),
    ),
  );
}

it('NAMES_WITH_IDS lists every callable whose sample names a document', () => {
  const names = Object.keys(requests).filter(name =>
    sampleCompany.documentIds.some(id =>
      JSON.stringify(requests[name]).includes(id),
    ),
  );

  expect(new Set(names)).toEqual(new Set(NAMES_WITH_IDS));
});

it("no callable changes another company's documents", async () => {
  const expectedDocuments = await readSampleDocuments();

  for (const name of NAMES_WITH_IDS) {
    await callApi(name, requests[name]).catch(noop);
  }

  expect(await readSampleDocuments()).toEqual(expectedDocuments);
});

it.each(Object.entries(EXPECTED_ERROR_CODES))(
  "%s refuses another company's ids with %s",
  async (name, errorCode) => {
    await expect(callApi(name, requests[name])).rejects.toMatchObject({
      errorCode: expect.stringMatching(errorCode),
    });
  },
);

it("getLivePositionKeys omits another company's driver", async () => {
  const {keysByDriverId} = await callApi(
    'getLivePositionKeys',
    requests.getLivePositionKeys,
  );

  expect(keysByDriverId).toEqual({});
});
