import {getTripOrderingKey} from '@/entities/trip/model/tripOrderingKey';
import type {PendingOperation} from '@/shared/outbox/outboxOperation';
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
  pendingOperations: readonly PendingOperation[],
): Trip | null {
  if (recordingTrips.isFromCache) {
    return null;
  }
  const pendingKeys = new Set(
    pendingOperations.map(operation => operation.orderingKey),
  );
  return (
    recordingTrips.data?.find(
      trip => !pendingKeys.has(getTripOrderingKey(trip.id)),
    ) ?? null
  );
}
