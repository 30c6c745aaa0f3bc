import type {EpochMs} from '../time/units';
import type {TripPurpose} from './trip';

export interface PurposeRule {
  id: string;
  companyId: string;
  driverId: string;
  originCell: string;
  destCell: string;
  purpose: TripPurpose;
  hits: number;
  updatedAt: EpochMs;
}
