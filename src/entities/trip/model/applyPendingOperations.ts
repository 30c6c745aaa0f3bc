import type {PendingOperation} from '@/shared/outbox/outboxOperation';
import type {Member} from '@domain/model/member';
import {isLoggedTrip, type Trip} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
import {createFinishedTrip, createManualTrip} from '@domain/trips/createTrip';
import {estimateReadings} from '@domain/trips/estimateReadings';
import {applyTripChanges} from '@domain/trips/tripChanges';

/** A trip as the user's queued operations leave it. */
export interface LocalTrip extends Trip {
  /** The server has not acknowledged a change, so the readings are provisional. */
  isPending: boolean;
}

interface OverlayContext {
  /** The user, and the members that the user can add a trip for. */
  members: readonly Member[];
  vehicles: readonly Vehicle[];
}

type TripOperation = Extract<PendingOperation, {payload: {tripId: string}}>;

function isTripOperation(
  operation: PendingOperation,
): operation is TripOperation {
  return 'tripId' in operation.payload;
}

/** An operation that `trip` already reflects changes nothing. */
function applyOperation(
  trip: Trip | undefined,
  operation: TripOperation,
  members: readonly Member[],
): Trip | undefined {
  const findMember = (id: string): Member | undefined =>
    members.find(member => member.id === id);

  switch (operation.name) {
    case 'finishTrip': {
      const driver = findMember(operation.ownerUid);
      return trip && trip.status !== 'recording'
        ? trip
        : driver && createFinishedTrip(operation.payload, driver);
    }
    case 'addTrip': {
      const driver = findMember(operation.payload.driverId);
      return trip ?? (driver && createManualTrip(operation.payload, driver));
    }
    case 'editTrip':
      return trip && applyTripChanges(trip, operation.payload.changes);
    case 'deleteTrip':
      return trip && {...trip, deleted: true};
    default:
      return trip;
  }
}

function selectChain(trips: readonly Trip[], vehicle: Vehicle): Trip[] {
  return trips.filter(
    trip => trip.vehicleId === vehicle.id && isLoggedTrip(trip),
  );
}

/** Returns `storedTrips` and the trips that `operations` create, in no particular order. */
export function applyPendingOperations(
  storedTrips: readonly Trip[],
  operations: readonly PendingOperation[],
  {members, vehicles}: OverlayContext,
): LocalTrip[] {
  const tripOperations = operations.filter(isTripOperation);
  if (tripOperations.length === 0) {
    return storedTrips.map(trip => ({...trip, isPending: false}));
  }
  const tripsById = new Map(storedTrips.map(trip => [trip.id, trip]));
  const pendingTripIds = new Set<string>();

  for (const operation of tripOperations) {
    const {tripId} = operation.payload;
    const trip = applyOperation(tripsById.get(tripId), operation, members);
    if (trip) {
      tripsById.set(tripId, trip);
    }
    if (!operation.isAcknowledged) {
      pendingTripIds.add(tripId);
    }
  }

  const changedTrips = [...tripsById.values()];
  for (const vehicle of vehicles) {
    const chain = estimateReadings(
      selectChain(changedTrips, vehicle),
      selectChain(storedTrips, vehicle),
      vehicle.odometerKm,
    );
    chain.forEach(trip => tripsById.set(trip.id, trip));
  }

  return [...tripsById.values()].map(trip => ({
    ...trip,
    isPending: pendingTripIds.has(trip.id),
  }));
}
