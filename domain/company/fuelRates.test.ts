import {range} from 'es-toolkit';
import * as fc from 'fast-check';
import {getFuelRateKrwPerKm} from '../model/company';
import {addMonths} from '../time/kst';
import {
  applyFuelRateChange,
  FUEL_RATE_SCOPES,
  listFuelRatePeriods,
} from './fuelRates';

const FUEL_RATES = [{effectiveMonth: '2026-03', rateKrwPerKm: 250}];

describe('applyFuelRateChange', () => {
  it('appends a rate with scope onward', () => {
    expect(
      applyFuelRateChange(FUEL_RATES, {
        month: '2026-07',
        rateKrwPerKm: 300,
        scope: 'onward',
      }),
    ).toEqual([
      {effectiveMonth: '2026-03', rateKrwPerKm: 250},
      {effectiveMonth: '2026-07', rateKrwPerKm: 300},
    ]);
  });

  it('resumes the previous rate after a change with scope singleMonth', () => {
    expect(
      applyFuelRateChange(FUEL_RATES, {
        month: '2026-12',
        rateKrwPerKm: 300,
        scope: 'singleMonth',
      }),
    ).toEqual([
      {effectiveMonth: '2026-03', rateKrwPerKm: 250},
      {effectiveMonth: '2026-12', rateKrwPerKm: 300},
      {effectiveMonth: '2027-01', rateKrwPerKm: 250},
    ]);
  });

  it('keeps the rate of the months before the first effectiveMonth', () => {
    const fuelRates = applyFuelRateChange(FUEL_RATES, {
      month: '2026-03',
      rateKrwPerKm: 300,
      scope: 'onward',
    });

    expect(getFuelRateKrwPerKm({fuelRates}, '2026-01')).toBe(250);
  });

  it('changes exactly the months in scope, after any earlier changes', async () => {
    const months = range(8).map(index => addMonths('2026-01', index));
    const anyChange = fc.record({
      month: fc.constantFrom(...months),
      rateKrwPerKm: fc.constantFrom(200, 250, 300),
      scope: fc.constantFrom(...FUEL_RATE_SCOPES),
    });

    await fc.assert(
      fc.property(fc.array(anyChange), anyChange, (earlierChanges, change) => {
        const previousRates = earlierChanges.reduce(
          applyFuelRateChange,
          FUEL_RATES,
        );

        const fuelRates = applyFuelRateChange(previousRates, change);

        for (const month of months) {
          const isInScope =
            change.scope === 'onward'
              ? month >= change.month
              : month === change.month;
          expect(getFuelRateKrwPerKm({fuelRates}, month)).toBe(
            isInScope
              ? change.rateKrwPerKm
              : getFuelRateKrwPerKm({fuelRates: previousRates}, month),
          );
        }
      }),
      {seed: 1},
    );
  });
});

it('listFuelRatePeriods ends each period in the month before the next rate', () => {
  expect(
    listFuelRatePeriods([
      ...FUEL_RATES,
      {effectiveMonth: '2026-07', rateKrwPerKm: 300},
    ]),
  ).toEqual([
    {firstMonth: '2026-07', lastMonth: null, rateKrwPerKm: 300},
    {firstMonth: null, lastMonth: '2026-06', rateKrwPerKm: 250},
  ]);
});
