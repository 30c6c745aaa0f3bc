import {getFuelRateKrwPerKm, type FuelRate} from '../model/company';
import {addMonths, type KstMonth} from '../time/kst';

/** `onward` sets the rate of a month and of every later one; `singleMonth` corrects one month. */
export const FUEL_RATE_SCOPES = ['onward', 'singleMonth'] as const;

interface FuelRateChange {
  month: KstMonth;
  rateKrwPerKm: number;
  scope: (typeof FUEL_RATE_SCOPES)[number];
}

/** Consecutive months with one rate. `null` is an open end. */
export interface FuelRatePeriod {
  firstMonth: KstMonth | null;
  lastMonth: KstMonth | null;
  rateKrwPerKm: number;
}

/** Returns rates in which every month outside the change's scope keeps its rate. */
export function applyFuelRateChange(
  fuelRates: FuelRate[],
  {month, rateKrwPerKm, scope}: FuelRateChange,
): FuelRate[] {
  const getCurrentRate = (effectiveMonth: KstMonth): FuelRate => ({
    effectiveMonth,
    rateKrwPerKm: getFuelRateKrwPerKm({fuelRates}, effectiveMonth),
  });
  // The first rate also covers the months before it, so the new rate must never be the first.
  const earlierRates = [
    ...fuelRates.filter(rate => rate.effectiveMonth < month),
    getCurrentRate(addMonths(month, -1)),
  ];
  const laterRates = [
    getCurrentRate(addMonths(month, 1)),
    ...fuelRates.filter(rate => rate.effectiveMonth > month),
  ];
  return omitRepeatedRates([
    ...earlierRates,
    {effectiveMonth: month, rateKrwPerKm},
    ...(scope === 'singleMonth' ? laterRates : []),
  ]);
}

function omitRepeatedRates(fuelRates: FuelRate[]): FuelRate[] {
  return fuelRates.filter(
    (rate, index) =>
      index === 0 || rate.rateKrwPerKm !== fuelRates[index - 1].rateKrwPerKm,
  );
}

/** Returns the periods, newest first. */
export function listFuelRatePeriods(
  fuelRates: readonly FuelRate[],
): FuelRatePeriod[] {
  return fuelRates
    .map(({effectiveMonth, rateKrwPerKm}, index) => {
      const nextRate = fuelRates.at(index + 1);
      return {
        firstMonth: index === 0 ? null : effectiveMonth,
        lastMonth: nextRate ? addMonths(nextRate.effectiveMonth, -1) : null,
        rateKrwPerKm,
      };
    })
    .reverse();
}
