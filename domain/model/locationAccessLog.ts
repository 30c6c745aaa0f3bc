import type {EpochMs} from '../time/units';

/** A record that a manager viewed a driver's location, which location law requires. */
export interface LocationAccessLog {
  id: string;
  companyId: string;
  /** The member whose location was viewed. */
  driverId: string;
  viewerId: string;
  viewerName: string;
  type: 'liveMap' | 'track';
  tripId: string | null;
  accessedAt: EpochMs;
  expiresAt: EpochMs;
}
