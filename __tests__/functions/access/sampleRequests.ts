import {buildTrip} from '@dev/fixtures/builders';
import {buildOperationFields} from '@dev/fixtures/buildOperationFields';
import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {
  buildAddTripPayload,
  buildFinishTripPayload,
  buildTrackPoints,
} from '@dev/fixtures/tripPayloads';
import {CALLABLES} from '@domain/api/callables';
import {toKstMonth} from '@domain/time/kst';
import {MS_PER_HOUR} from '@domain/time/units';
import {readStoredDocuments, saveDocuments} from '@tests/support/database';
import {
  buildCompanySetup,
  buildInviteFields,
  buildMemberUpdate,
} from '@tests/support/testAccounts';
import {createTestClient} from '@tests/support/testClient';
import {createTestCompany} from '@tests/support/testCompany';
import {mapValues} from 'es-toolkit';

export const SAMPLE_POSITION = {lat: 37.5123457, lng: 127.0345679};
export const SAMPLE_PASSWORD = 'sample-password-1';

/** Stores a company with one document of each kind that a request can name. */
export async function createSampleCompany() {
  const testCompany = await createTestCompany();
  const {company, admin, driver, vehicle} = testCompany;
  const trip = buildTrip({
    companyId: company.id,
    driverId: driver.id,
    vehicleId: vehicle.id,
    startedAt: Date.now() - MS_PER_HOUR,
  });
  await saveDocuments('trips', [trip]);
  const {orders} = await savePublishedRoute(driver, {stopCount: 2});
  const {callApi} = await createTestClient(admin);
  const {token} = await callApi('issueInvite', buildInviteFields());
  const [invite] = await readStoredDocuments('invites', company.id);
  const documentIds = [driver, vehicle, trip, invite, ...orders].map(
    ({id}) => id,
  );
  return {...testCompany, trip, orders, invite, token, documentIds};
}

function buildAccountSamples({driver, vehicle, invite, token}) {
  const labeledPosition = {...SAMPLE_POSITION, label: '물류센터'};
  const vehicleFields = {
    plate: '34나7812',
    model: '레이',
    fuelType: 'lpg',
    initialOdometerKm: 0,
  };
  return {
    createCompany: buildCompanySetup(),
    updateCompany: buildCompanySetup(),
    findAddress: {address: '서울 강남구 테헤란로 152'},
    setDepot: {depot: labeledPosition},
    setFuelRate: {month: '2026-06', rateKrwPerKm: 300, scope: 'onward'},
    issueInvite: buildInviteFields({defaultVehicleId: vehicle.id}),
    previewInvite: {token},
    createInvitedUser: {token, password: SAMPLE_PASSWORD},
    acceptInvite: {token, language: 'ko'},
    revokeInvite: {inviteId: invite.id},
    updateMember: buildMemberUpdate(driver, {name: '김민준'}),
    setStartPosition: {memberId: driver.id, startPosition: labeledPosition},
    deactivateMember: {memberId: driver.id},
    reactivateMember: {memberId: driver.id},
    repairClaims: {},
    createVehicle: vehicleFields,
    updateVehicle: {...vehicleFields, plate: '56다9012', vehicleId: vehicle.id},
    deleteVehicle: {vehicleId: vehicle.id},
    setLocationConsent: {isGranted: false},
    deleteAccount: {},
  };
}

function buildTripSamples({driver, vehicle, trip}) {
  const {id: tripId, startedAt} = trip;
  const tripFields = {tripId, vehicleId: vehicle.id, startedAt};
  const month = toKstMonth(startedAt);
  const tripLog = {firstMonth: month, lastMonth: month, vehicleId: vehicle.id};
  return {
    startTrip: tripFields,
    uploadTrackChunk: {tripId, points: buildTrackPoints(SAMPLE_POSITION, 2)},
    finishTrip: buildFinishTripPayload({
      ...tripFields,
      origin: SAMPLE_POSITION,
      destination: SAMPLE_POSITION,
    }),
    discardTrip: {tripId},
    addTrip: buildAddTripPayload({
      vehicleId: vehicle.id,
      driverId: driver.id,
      startedAt,
    }),
    editTrip: {tripId, changes: {purpose: 'commute'}},
    getTripTrack: {tripId},
    previewTripLog: tripLog,
    exportTripLog: tripLog,
    getFuelSettlement: {month},
    exportFuelSettlement: {month},
    deleteTrip: {tripId},
  };
}

function buildRouteSamples({driver, orders: [order, otherOrder]}) {
  const {id: orderId, serviceDate} = order;
  const draft = {serviceDate, expectedVersion: 0};
  return {
    setDriverWorking: {serviceDate, driverId: driver.id, isWorking: true},
    setDepartureTime: {serviceDate, departureTime: '08:30'},
    runAutoDispatch: draft,
    moveStops: {...draft, orderIds: [orderId], toDriverId: null},
    reorderStop: {
      ...draft,
      driverId: driver.id,
      orderId,
      targetOrderId: otherOrder.id,
    },
    undoDraftChange: draft,
    discardDraft: draft,
    publishDraft: draft,
    startRoute: {serviceDate},
    setStopResult: {
      serviceDate,
      orderId,
      status: 'failed',
      failReason: '부재',
      stopPosition: SAMPLE_POSITION,
    },
    finishDay: {serviceDate},
    getLivePositionKeys: {driverIds: [driver.id]},
  };
}

function buildOrderSamples({orders: [{id: orderId, serviceDate, address}]}) {
  const orderIds = [orderId];
  const details = {
    label: '김철수',
    address,
    phoneNumber: null,
    instructions: null,
    windowStart: null,
    windowEnd: null,
  };
  const text = `김철수, ${address}`;
  return {
    createOrder: {...details, orderId, serviceDate},
    updateOrder: {...details, orderId, serviceDate},
    setOrderPosition: {orderId, position: SAMPLE_POSITION},
    correctOrderAddress: {orderId, address},
    geocodeOrders: {orderIds},
    resetGeocoding: {orderIds},
    rescheduleOrders: {orderIds, serviceDate},
    deleteOrders: {orderIds},
    previewPastedOrders: {serviceDate, text},
    previewOrderFile: {
      serviceDate,
      fileName: 'orders.csv',
      base64: Buffer.from(text).toString('base64'),
    },
    importOrders: {
      importId: 'import-1',
      serviceDate,
      orders: [{...details, rowNumber: 1, externalOrderId: null}],
    },
  };
}

/** Returns a valid request of `caller` for each callable, which names the documents of `sampleCompany`. */
export function buildSampleRequests(sampleCompany, caller) {
  const payloads = {
    ...buildTripSamples(sampleCompany),
    ...buildRouteSamples(sampleCompany),
    ...buildOrderSamples(sampleCompany),
    ...buildAccountSamples(sampleCompany),
  };
  return mapValues(payloads, (payload, name) =>
    CALLABLES[name].isOperation
      ? {...payload, ...buildOperationFields(caller)}
      : payload,
  );
}
