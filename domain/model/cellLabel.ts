import type {EpochMs} from '../time/units';

/** The label that a driver last entered for a grid cell. */
export interface CellLabel {
  id: string;
  companyId: string;
  driverId: string;
  /** A keyed hash of the grid cell. */
  cell: string;
  label: string;
  updatedAt: EpochMs;
}
