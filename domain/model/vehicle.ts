import type {EpochMs} from '../time/units';

export const FUEL_TYPES = [
  'gasoline',
  'diesel',
  'lpg',
  'ev',
  'hybrid',
] as const;
type FuelType = (typeof FUEL_TYPES)[number];

export interface Vehicle {
  id: string;
  companyId: string;
  /** Normalised, and unique within the company. */
  plate: string;
  model: string;
  fuelType: FuelType;
  initialOdometerKm: number;
  /** The end reading of the vehicle's last trip, or `initialOdometerKm` without trips. */
  odometerKm: number;
  /** Lets a newer trip be appended without a query. With `null` the trips are queried. */
  lastTripStartedAt: EpochMs | null;
  deleted: boolean;
}
