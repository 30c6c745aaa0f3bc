import type {Position} from '@domain/geo/position';
import {generateId} from '@domain/model/generateId';
import type {TrackPoint} from '@domain/model/track';
import {MIN_TRIP_DISTANCE_KM} from '@domain/model/trip';
import type {Vehicle} from '@domain/model/vehicle';
import {MS_PER_MINUTE, MS_PER_SECOND, type EpochMs} from '@domain/time/units';
import {
  startTrack,
  type TrackState,
  type TrackUpdate,
} from '@domain/tracking/trackFilter';
import {pick} from 'es-toolkit';
import type {EndedTrip, Recording, TripIdentity} from './recordingState';

const SIGNAL_TIMEOUT_MS = 30 * MS_PER_SECOND;
const IDLE_TIMEOUT_MS = 30 * MS_PER_MINUTE;
const RESUME_TIMEOUT_MS = 30 * MS_PER_MINUTE;

/** A trip from Start to Stop. */
export interface TripDraft {
  identity: TripIdentity;
  track: TrackState;
  /** The first and the last point, each only if it may be uploaded. */
  origin: Position | null;
  destination: Position | null;
  /** Points to upload that are not yet in the outbox. */
  unqueuedPoints: TrackPoint[];
}

export function createTripDraft(
  vehicle: Vehicle,
  startedAt: EpochMs,
): TripDraft {
  return {
    identity: {
      tripId: generateId(),
      vehicleId: vehicle.id,
      plate: vehicle.plate,
      startedAt,
    },
    track: startTrack(startedAt),
    origin: null,
    destination: null,
    unqueuedPoints: [],
  };
}

/** Without `canUpload`, the points count for distance but never leave the phone. */
export function applyTrackUpdate(
  draft: TripDraft,
  {track, acceptedPoints}: TrackUpdate,
  canUpload: boolean,
): TripDraft {
  if (acceptedPoints.length === 0) {
    return {...draft, track};
  }
  const points = canUpload ? acceptedPoints : [];
  const positions = points.map(point => pick(point, ['lat', 'lng']));
  return {
    ...draft,
    track,
    origin:
      draft.track.distanceKm === 0 ? (positions.at(0) ?? null) : draft.origin,
    destination: positions.at(-1) ?? null,
    unqueuedPoints: [...draft.unqueuedPoints, ...points],
  };
}

export function canResume({track}: TripDraft, now: EpochMs): boolean {
  return now - track.lastFixAt <= RESUME_TIMEOUT_MS;
}

export function toRecording(
  {identity, track}: TripDraft,
  now: EpochMs,
): Recording {
  const lastMovedAt = track.lastPoint?.timestampMs ?? identity.startedAt;
  return {
    ...identity,
    distanceKm: track.distanceKm,
    hasSignal:
      track.unverifiedFix !== null &&
      now - track.unverifiedFix.timestampMs < SIGNAL_TIMEOUT_MS,
    isIdle: now - lastMovedAt >= IDLE_TIMEOUT_MS,
  };
}

export function toEndedTrip(
  {identity, track}: TripDraft,
  stoppedAt: EpochMs,
): EndedTrip {
  return {
    ...identity,
    // The device's clock can be set back during a trip.
    endedAt: Math.max(stoppedAt, track.lastFixAt),
    distanceKm: track.distanceKm,
    hasSignalGap: track.hasSignalGap,
    isDiscarded: track.distanceKm < MIN_TRIP_DISTANCE_KM,
  };
}
