import {generateId} from '../model/generateId';

// Trips that are entered by hand often share a start time, and are then ordered by id.

/** Returns an id that sorts after those of the trips entered earlier. */
export function generateManualTripId(): string {
  return `${Date.now()}-${generateId()}`;
}

/** Returns an id that sorts just before `tripId`, because a hyphen precedes every digit and letter. */
export function generatePrecedingTripId(tripId: string): string {
  return `${tripId.slice(0, -1)}-${Date.now()}`;
}
