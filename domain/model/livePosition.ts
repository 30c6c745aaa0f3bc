import type {Position} from '../geo/position';
import type {EpochMs} from '../time/units';

/** The document `live/{driverId}`. */
export interface EncryptedLivePosition {
  id: string;
  companyId: string;
  /** Base64 ciphertext of the position. */
  coordCipher: string;
  routeId: string | null;
  currentSeq: number | null;
  /** The server's time of the write. */
  updatedAt: EpochMs;
  expiresAt: EpochMs;
}

/** What a driver's phone shares. */
export interface LivePosition extends Position {
  routeId: string | null;
  /** The `seq` of the next pending stop. */
  currentSeq: number | null;
}
