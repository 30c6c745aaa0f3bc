import type {Position} from '../geo/position';
import type {EpochMs} from '../time/units';

/** One reading from the location provider. */
export interface GpsFix extends Position {
  timestampMs: EpochMs;
  accuracyM: number;
  speedMps: number | null;
}

/** A fix that the trip filter accepted. */
export type TrackPoint = GpsFix;

/** One upload of track points, encrypted with the company key. */
export interface TrackChunk {
  id: string;
  companyId: string;
  driverId: string;
  tripId: string;
  startedAt: EpochMs;
  /** Base64 ciphertext. */
  coordCipher: string;
  expiresAt: EpochMs;
}
