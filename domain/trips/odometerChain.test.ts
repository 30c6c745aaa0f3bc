import {buildTrip} from '@dev/fixtures/builders';
import {computeReadings, recomputeOdometerChain} from './odometerChain';

describe('computeReadings', () => {
  it('adds the GPS distance without floating-point error', () => {
    expect(
      computeReadings(buildTrip({gpsDistanceKm: 0.2}), 0.1).odometerEndKm,
    ).toBe(0.3);
  });

  it('moves an automatic end along with a manual start', () => {
    const trip = buildTrip({gpsDistanceKm: 10, manualOdometerStartKm: 10005});

    expect(computeReadings(trip, 10000)).toEqual({
      odometerStartKm: 10005,
      odometerEndKm: 10015,
      distanceKm: 10,
      odometerGapKm: 5,
    });
  });

  it('caps an automatic start at the manual end', () => {
    const trip = buildTrip({manualOdometerEndKm: 10012});

    expect(computeReadings(trip, 10015)).toEqual({
      odometerStartKm: 10012,
      odometerEndKm: 10012,
      distanceKm: 0,
      odometerGapKm: -3,
    });
  });
});

describe('recomputeOdometerChain', () => {
  it('counts a gap between initialOdometerKm and the first trip', () => {
    const trip = buildTrip({manualOdometerStartKm: 10040});

    expect(recomputeOdometerChain([trip], 10000)).toMatchObject([
      {odometerGapKm: 40},
    ]);
  });

  it('reports no overlap for a first trip below initialOdometerKm', () => {
    const trip = buildTrip({manualOdometerStartKm: 9900});

    expect(recomputeOdometerChain([trip], 10000)).toMatchObject([
      {odometerGapKm: 0},
    ]);
  });

  it('orders trips with equal startedAt by id', () => {
    const trips = [
      buildTrip({id: 'b', startedAt: 5}),
      buildTrip({id: 'a', startedAt: 5}),
    ];

    expect(recomputeOdometerChain(trips, 10000)).toMatchObject([
      {id: 'a'},
      {id: 'b'},
    ]);
  });
});
