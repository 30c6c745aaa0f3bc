import type {EpochMs} from '@domain/time/units';

export interface TripIdentity {
  tripId: string;
  vehicleId: string;
  /** A copy, so that the notification needs no query. */
  plate: string;
  startedAt: EpochMs;
}

export interface Recording extends TripIdentity {
  distanceKm: number;
  /** An accurate fix has arrived recently. */
  hasSignal: boolean;
  /** The vehicle has not moved for so long that the driver may have forgotten Stop. */
  isIdle: boolean;
}

export interface EndedTrip extends TripIdentity {
  endedAt: EpochMs;
  distanceKm: number;
  hasSignalGap: boolean;
  isDiscarded: boolean;
}

export interface RecordingState {
  /** The trip that the previous process left, if any, has been resumed or finished. */
  isRestored: boolean;
  recording: Recording | null;
  lastEndedTrip: EndedTrip | null;
  /** The vehicle that was last picked or driven. */
  lastVehicleId: string | null;
  /** The trip's newest points are only in memory. */
  hasStorageFailure: boolean;
}

export const INITIAL_RECORDING_STATE: RecordingState = {
  isRestored: false,
  recording: null,
  lastEndedTrip: null,
  lastVehicleId: null,
  hasStorageFailure: false,
};
