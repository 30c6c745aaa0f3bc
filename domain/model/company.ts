import type {Position} from '../geo/position';
import type {KstMonth} from '../time/kst';
import type {EpochMs} from '../time/units';

export const BUSINESS_ENTITY_TYPES = ['corporation', 'soleProprietor'] as const;
export type BusinessEntityType = (typeof BUSINESS_ENTITY_TYPES)[number];

/** A rate applies from `effectiveMonth` until the next rate's month. */
export interface FuelRate {
  effectiveMonth: KstMonth;
  rateKrwPerKm: number;
}

export interface LabeledPosition extends Position {
  label: string;
}

export interface Company {
  id: string;
  name: string;
  /** Formatted as `NNN-NN-NNNNN`. */
  bizRegNo: string;
  businessEntityType: BusinessEntityType;
  /** Never empty; ascending by `effectiveMonth`. */
  fuelRates: FuelRate[];
  depot: LabeledPosition | null;
  createdAt: EpochMs;
}

/** A month before the first rate uses the first rate. */
export function getFuelRateKrwPerKm(
  company: Pick<Company, 'fuelRates'>,
  month: KstMonth,
): number {
  const effectiveRates = company.fuelRates.filter(
    rate => rate.effectiveMonth <= month,
  );
  return (effectiveRates.at(-1) ?? company.fuelRates[0]).rateKrwPerKm;
}
