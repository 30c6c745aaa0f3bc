import type {OperationPayload} from '../api/callables';
import {roundKm} from '../geo/tenths';
import type {Member} from '../model/member';
import type {Trip} from '../model/trip';

// These return a trip whose readings are zero until `computeReadings` sets them.

type Driver = Pick<Member, 'id' | 'companyId' | 'name'>;

export function createRecordingTrip(
  {tripId, vehicleId, startedAt}: OperationPayload<'startTrip'>,
  driver: Driver,
): Trip {
  return {
    id: tripId,
    companyId: driver.companyId,
    driverId: driver.id,
    driverName: driver.name,
    vehicleId,
    status: 'recording',
    startedAt,
    endedAt: null,
    odometerStartKm: 0,
    odometerEndKm: 0,
    distanceKm: 0,
    odometerGapKm: 0,
    gpsDistanceKm: null,
    manualDistanceKm: null,
    manualOdometerStartKm: null,
    manualOdometerEndKm: null,
    hasSignalGap: false,
    purpose: 'business',
    originLabel: '',
    destLabel: '',
    hasManualOriginLabel: false,
    hasManualDestLabel: false,
    originCell: null,
    destCell: null,
    isRoundTrip: false,
    note: null,
    deleted: false,
  };
}

export function createFinishedTrip(
  payload: OperationPayload<'finishTrip'>,
  driver: Driver,
): Trip {
  return {
    ...createRecordingTrip(payload, driver),
    status: 'finished',
    // The phone's clock can be set back during a trip, which must not lose the trip.
    endedAt: Math.max(payload.startedAt, payload.endedAt),
    gpsDistanceKm: roundKm(payload.distanceKm),
    hasSignalGap: payload.hasSignalGap,
  };
}

/** A trip that is entered by hand has the status `edited`, since no recording supports it. */
export function createManualTrip(
  payload: OperationPayload<'addTrip'>,
  driver: Driver,
): Trip {
  return {
    ...createRecordingTrip(payload, driver),
    status: 'edited',
    endedAt: payload.endedAt,
    manualDistanceKm: payload.manualDistanceKm,
    manualOdometerStartKm: payload.manualOdometerStartKm,
    manualOdometerEndKm: payload.manualOdometerEndKm,
    purpose: payload.purpose,
    originLabel: payload.originLabel,
    destLabel: payload.destLabel,
    hasManualOriginLabel: true,
    hasManualDestLabel: true,
    note: payload.note,
  };
}
