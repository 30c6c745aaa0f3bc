import {getTripOrderingKey} from '@/entities/trip/model/tripOrderingKey';
import type {OutboxState} from '@/shared/outbox/outboxState';
import type {QueryState} from '@/shared/query/liveQuery';
import type {Member} from '@domain/model/member';
import type {Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';

/** Returns the last vehicle, else the member's default one. A deleted vehicle is skipped. */
export function selectVehicle(
  vehicles: readonly Vehicle[],
  lastVehicleId: string | null,
  {defaultVehicleId}: Member,
): Vehicle | null {
  const findVehicle = (id: string | null): Vehicle | undefined =>
    vehicles.find(vehicle => vehicle.id === id && !vehicle.deleted);
  return findVehicle(lastVehicleId) ?? findVehicle(defaultVehicleId) ?? null;
}

/** Returns a recording trip that this phone has not ended. A cached result may be stale, so it never blocks Start. */
export function findTripOfOtherPhone(
  recordingTrips: QueryState<Trip[]>,
  {queuedOperations, pendingOperations}: OutboxState,
): Trip | null {
  if (recordingTrips.isFromCache) {
    return null;
  }
  const ownKeys = new Set(
    [...queuedOperations, ...pendingOperations].map(
      operation => operation.orderingKey,
    ),
  );
  return (
    recordingTrips.data?.find(
      trip => !ownKeys.has(getTripOrderingKey(trip.id)),
    ) ?? null
  );
}
