import {buildVehicle} from '@dev/fixtures/builders';
import {sumKm} from '@domain/geo/tenths';
import {recomputeOdometerChain} from '@domain/trips/odometerChain';
import {summarizeTrips} from '@domain/trips/summarizeTrips';
import {saveDocuments} from '@tests/support/database';
import {createTestCompany} from '@tests/support/testCompany';
import {
  createTripClient,
  getPastInstant,
  readLoggedTrips,
  readOdometerKm,
} from '@tests/support/tripClient';
import * as fc from 'fast-check';

// Few distinct hours, so that trips also share a start time.
const instantArbitrary = fc.integer({min: 0, max: 5}).map(getPastInstant);
const readingArbitrary = fc
  .integer({min: 100_000, max: 102_000})
  .map(tenths => tenths / 10);

const stepArbitrary = fc.record({
  type: fc.constantFrom('finish', 'finish', 'edit', 'edit', 'delete'),
  tripIndex: fc.nat(),
  startedAt: instantArbitrary,
  distanceKm: fc.integer({min: 100, max: 50_000}).map(meters => meters / 1000),
  changes: fc.oneof(
    fc.record({manualOdometerStartKm: readingArbitrary}),
    fc.record({manualOdometerEndKm: readingArbitrary}),
    fc.record({purpose: fc.constantFrom('commute', 'personal')}),
    instantArbitrary.map(startedAt => ({startedAt, endedAt: startedAt})),
  ),
});

function ignoreRefusedReading(error) {
  if (error.errorCode !== 'odometerEndBelowStart') {
    throw error;
  }
}

async function runSteps(client, vehicle, steps) {
  const tripIds = [];
  for (const [stepIndex, step] of steps.entries()) {
    const index = step.tripIndex % tripIds.length;
    if (step.type === 'finish' || tripIds.length === 0) {
      const tripId = await client.finishTrip({
        tripId: `${vehicle.id}-${stepIndex}`,
        vehicleId: vehicle.id,
        startedAt: step.startedAt,
        distanceKm: step.distanceKm,
      });
      tripIds.push(tripId);
    } else if (step.type === 'edit') {
      await client
        .editTrip(tripIds[index], step.changes)
        .catch(ignoreRefusedReading);
    } else {
      await client.deleteTrip(tripIds.splice(index, 1)[0]);
    }
  }
}

describe('after random finishes, edits and deletions', () => {
  const outcomes = [];

  beforeAll(async () => {
    const {company, driver} = await createTestCompany();
    const sequences = await fc.sample(
      fc.array(stepArbitrary, {minLength: 12, maxLength: 16}),
      {
        seed: 6,
        numRuns: 6,
      },
    );
    for (const steps of sequences) {
      const vehicle = buildVehicle({companyId: company.id});
      await saveDocuments('vehicles', [vehicle]);
      await runSteps(await createTripClient(driver, vehicle), vehicle, steps);
      outcomes.push({
        trips: await readLoggedTrips(vehicle),
        odometerKm: await readOdometerKm(vehicle),
      });
    }
  });

  it('totalKm equals the sum of the rows and the gaps between them', () => {
    for (const {trips} of outcomes) {
      const distancesKm = trips.flatMap((trip, index) => [
        trip.odometerEndKm - trip.odometerStartKm,
        Math.max(
          0,
          trip.odometerStartKm - (trips[index - 1]?.odometerEndKm ?? 10000),
        ),
      ]);

      expect(summarizeTrips(trips).totalKm).toBe(sumKm(distancesKm));
    }
  });

  it('the stored readings equal a recomputation of the whole chain', () => {
    for (const {trips} of outcomes) {
      expect(trips).toEqual(recomputeOdometerChain(trips, 10000));
    }
  });

  it("odometerKm is the last trip's end reading", () => {
    for (const {trips, odometerKm} of outcomes) {
      expect(odometerKm).toBe(trips.at(-1)?.odometerEndKm ?? 10000);
    }
  });

  it('no distanceKm is negative', () => {
    const trips = outcomes.flatMap(outcome => outcome.trips);

    expect(trips.filter(trip => trip.distanceKm < 0)).toEqual([]);
  });
});
