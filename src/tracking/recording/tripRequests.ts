import {getTripOrderingKey} from '@/entities/trip/model/tripOrderingKey';
import {formatKm} from '@/shared/i18n/formatters';
import type {OutboxRequest} from '@/shared/outbox/outboxOperation';
import {MAX_TRACK_CHUNK_POINT_COUNT} from '@domain/api/trips';
import {MS_PER_MINUTE, type EpochMs} from '@domain/time/units';
import {chunk} from 'es-toolkit';
import type {EndedTrip, TripIdentity} from './recordingState';
import type {TripDraft} from './tripDraft';

/** An 8-hour day then writes 240 chunks beside its 2,880 live positions, of a budget of 4,000 writes. */
const CHUNK_DURATION_MS = 2 * MS_PER_MINUTE;

/** Offline, a chunk fills up first, so that days without a connection sync in a few requests. */
export function isChunkDue(
  {unqueuedPoints}: TripDraft,
  now: EpochMs,
  isOnline: boolean,
): boolean {
  const ageMs = now - (unqueuedPoints.at(0)?.timestampMs ?? now);
  return (
    unqueuedPoints.length >= MAX_TRACK_CHUNK_POINT_COUNT ||
    (isOnline && ageMs >= CHUNK_DURATION_MS)
  );
}

export function buildChunkRequests({
  identity: {tripId, plate},
  unqueuedPoints,
}: TripDraft): OutboxRequest[] {
  return chunk(unqueuedPoints, MAX_TRACK_CHUNK_POINT_COUNT).map(points => ({
    name: 'uploadTrackChunk',
    payload: {tripId, points},
    orderingKey: `track/${tripId}`,
    label: plate,
  }));
}

export function buildStartRequest({
  tripId,
  vehicleId,
  plate,
  startedAt,
}: TripIdentity): OutboxRequest {
  return {
    name: 'startTrip',
    payload: {tripId, vehicleId, startedAt},
    orderingKey: getTripOrderingKey(tripId),
    label: plate,
  };
}

export function buildDiscardRequest(
  tripId: string,
  label: string,
): OutboxRequest {
  return {
    name: 'discardTrip',
    payload: {tripId},
    orderingKey: getTripOrderingKey(tripId),
    label,
  };
}

export function buildEndRequests(
  draft: TripDraft,
  endedTrip: EndedTrip,
): OutboxRequest[] {
  const {plate, isDiscarded, ...trip} = endedTrip;
  if (isDiscarded) {
    return [buildDiscardRequest(trip.tripId, plate)];
  }
  return [
    ...buildChunkRequests(draft),
    {
      name: 'finishTrip',
      payload: {...trip, origin: draft.origin, destination: draft.destination},
      orderingKey: getTripOrderingKey(trip.tripId),
      label: `${plate} · ${formatKm(trip.distanceKm)}`,
    },
  ];
}
