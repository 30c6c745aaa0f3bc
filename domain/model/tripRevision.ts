import type {EpochMs} from '../time/units';
import type {Trip} from './trip';

/** One edit or deletion of a trip, with the values from before it. */
export interface TripRevision {
  id: string;
  companyId: string;
  tripId: string;
  /** The trip's driver. */
  driverId: string;
  action: 'edit' | 'delete';
  editorId: string;
  editorName: string;
  editedAt: EpochMs;
  previous: Pick<
    Trip,
    | 'purpose'
    | 'odometerStartKm'
    | 'odometerEndKm'
    | 'vehicleId'
    | 'startedAt'
    | 'endedAt'
  >;
}
