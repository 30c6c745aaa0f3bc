import {computePathLengthKm} from '@domain/geo/position';
import {readStoredDocument, readStoredDocuments} from '@tests/support/database';
import {
  setUpRecorder,
  startRecorder,
  waitForSync,
} from '@tests/support/recording';
import {createTestClient} from '@tests/support/testClient';
import {sortBy, sumBy, uniqBy} from 'es-toolkit';
import * as fc from 'fast-check';

const INITIAL_ODOMETER_TENTHS = 100_000;
// One fix, and so one point, every 0.1 km.
const SPEED_MPS = 20;

const faultArbitrary = fc.record({
  network: fc.constantFrom(
    'online',
    'airplaneMode',
    'dropsRequests',
    'dropsResponses',
  ),
  /** The process dies this many promise callbacks into the step. */
  killDelay: fc.option(fc.integer({min: 0, max: 60}), {freq: 2}),
});

const tripArbitrary = fc.record({
  distanceTenths: fc.integer({min: 2, max: 25}),
  startFault: faultArbitrary,
  driveFault: faultArbitrary,
  stopFault: faultArbitrary,
});

function setNetwork(device, network) {
  device.setAirplaneMode(network === 'airplaneMode');
  device.network.setIsBlocked(
    network === 'airplaneMode' || network === 'dropsRequests',
  );
  device.network.setDropsResponses(network === 'dropsResponses');
}

async function skipMicrotasks(count) {
  for (let index = 0; index < count; index++) {
    await Promise.resolve();
  }
}

/** Records `trips` as a driver does: after a restart, they press the button again if it had no effect. */
async function recordTrips({app: firstApp, device, vehicle}, trips) {
  let app = firstApp;

  async function runStep({network, killDelay}, step) {
    setNetwork(device, network);
    const completion = step();
    if (killDelay === null) {
      await completion;
      await app.services.outbox.flush();
      return;
    }
    await skipMicrotasks(killDelay);
    await app.kill();
    app = await startRecorder(device);
  }

  for (const {distanceTenths, startFault, driveFault, stopFault} of trips) {
    await runStep(startFault, () => app.requestStart({vehicle}));
    await app.requestStart({vehicle});
    await device.phone.location.drive({distanceM: 200, speedMps: SPEED_MPS});
    await runStep(driveFault, () =>
      device.phone.location.drive({
        distanceM: (distanceTenths - 2) * 100,
        speedMps: SPEED_MPS,
      }),
    );
    await runStep(stopFault, () => app.requestStop());
    await app.requestStop();
  }
  setNetwork(device, 'airplaneMode');
  setNetwork(device, 'online');
  await waitForSync(app);
  await app.kill();
}

async function expectCompleteTrack({callApi}, trip) {
  const {path} = await callApi('getTripTrack', {tripId: trip.id});
  expect(computePathLengthKm(path)).toBeCloseTo(trip.distanceKm);
  // Stop adds the last fix, also at the position of the point before it.
  const samples = path.slice(0, -1);
  expect(samples).toEqual(uniqBy(samples, position => position.lng));
}

it.each([1, 2, 3, 4])(
  'stores every trip once, with its track and the right odometer, under random faults (seed %i)',
  async seed => {
    const property = fc.asyncProperty(
      fc.array(tripArbitrary, {minLength: 2, maxLength: 3}),
      async trips => {
        const context = await setUpRecorder();

        await recordTrips(context, trips);

        const storedTrips = sortBy(
          await readStoredDocuments('trips', context.company.id),
          ['startedAt'],
        );
        expect(storedTrips).toMatchObject(
          trips.map(trip => ({
            status: 'finished',
            deleted: false,
            distanceKm: trip.distanceTenths / 10,
          })),
        );
        const client = await createTestClient(context.driver);
        await Promise.all(
          storedTrips.map(trip => expectCompleteTrack(client, trip)),
        );
        expect(
          await readStoredDocument('vehicles', context.vehicle.id),
        ).toMatchObject({
          odometerKm:
            (INITIAL_ODOMETER_TENTHS +
              sumBy(trips, trip => trip.distanceTenths)) /
            10,
        });
      },
    );

    await fc.assert(property, {
      seed,
      numRuns: 2,
      endOnFailure: true,
      unbiased: true,
    });
  },
);
