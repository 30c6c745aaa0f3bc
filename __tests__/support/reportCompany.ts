import {buildTrip} from '@dev/fixtures/builders';
import {toEpochMs} from '@domain/time/kst';
import {MS_PER_HOUR} from '@domain/time/units';
import {saveDocuments} from './database';
import {createTestCompany} from './testCompany';

export const REPORT_MONTH = '2026-03';

/** Returns a test company with two drivers, and `saveTrips`, which stores consecutive trips in REPORT_MONTH. */
export async function createReportCompany(companyOverrides = {}) {
  const testCompany = await createTestCompany({
    driverCount: 2,
    ...companyOverrides,
  });
  const {company, driver, vehicle} = testCompany;

  function saveTrips(...tripOverrides) {
    const trips = [];
    for (const overrides of tripOverrides) {
      trips.push(
        buildTrip({
          companyId: company.id,
          driverId: driver.id,
          vehicleId: vehicle.id,
          startedAt:
            toEpochMs(`${REPORT_MONTH}-02`, '09:00') +
            trips.length * MS_PER_HOUR,
          odometerStartKm:
            (trips.at(-1)?.odometerEndKm ?? 10000) +
            (overrides.odometerGapKm ?? 0),
          ...overrides,
        }),
      );
    }
    return saveDocuments('trips', trips);
  }

  return {...testCompany, saveTrips};
}
