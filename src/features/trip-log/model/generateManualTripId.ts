import {generateId} from '@domain/model/generateId';

/** Trips with the same start time are ordered by id, so the id begins with the time of entry. */
export function generateManualTripId(): string {
  return `${Date.now()}-${generateId()}`;
}
