import {buildMember, buildTrip} from '@dev/fixtures/builders';
import {createManualTrip} from './createTrip';
import {recomputeOdometerChain} from './odometerChain';
import {listOdometerIssues, planPersonalTrip} from './odometerIssues';
import {summarizeTrips} from './summarizeTrips';

describe('listOdometerIssues', () => {
  it('reports a large excess over the GPS distance', () => {
    expect(
      listOdometerIssues(buildTrip({gpsDistanceKm: 10, distanceKm: 60})),
    ).toEqual([{type: 'excess', distanceKm: 50}]);
  });

  it.each([
    ['under 5 km', {gpsDistanceKm: 3, distanceKm: 7.9}],
    ['under 20%', {gpsDistanceKm: 100, distanceKm: 119}],
    [
      'after a signal gap',
      {gpsDistanceKm: 10, distanceKm: 60, hasSignalGap: true},
    ],
    [
      'of a personal trip',
      {gpsDistanceKm: 10, distanceKm: 60, purpose: 'personal'},
    ],
  ])('ignores an excess %s', (_description, fields) => {
    expect(listOdometerIssues(buildTrip(fields))).toEqual([]);
  });

  it('reports a negative odometerGapKm as an overlap', () => {
    expect(listOdometerIssues(buildTrip({odometerGapKm: -2.5}))).toEqual([
      {type: 'overlap', distanceKm: 2.5},
    ]);
  });
});

describe('planPersonalTrip', () => {
  /** Returns a 10 km trip with `manualReadings` and the personal trip that resolves its issue. */
  function resolveIssue(manualReadings) {
    const [trip] = recomputeOdometerChain(
      [buildTrip({gpsDistanceKm: 10, ...manualReadings})],
      10000,
    );
    const {personalTrip, clearsManualStart} = planPersonalTrip(
      trip,
      listOdometerIssues(trip)[0],
    );
    return [
      createManualTrip({...personalTrip, tripId: 'personal-1'}, buildMember()),
      clearsManualStart ? {...trip, manualOdometerStartKm: null} : trip,
    ];
  }

  it.each([
    ['a gap', {manualOdometerStartKm: 10050}],
    ['an excess', {manualOdometerEndKm: 10060}],
    [
      'an excess between two manual readings',
      {manualOdometerStartKm: 10000, manualOdometerEndKm: 10060},
    ],
  ])('turns %s into personal km', (_description, manualReadings) => {
    const chain = recomputeOdometerChain(resolveIssue(manualReadings), 10000);

    expect(summarizeTrips(chain)).toMatchObject({
      businessKm: 10,
      personalKm: 50,
      totalKm: 60,
    });
  });

  it('shrinks the personal trip when a missing trip syncs', () => {
    const lateTrip = buildTrip({startedAt: 0, gpsDistanceKm: 30});
    const trips = [...resolveIssue({manualOdometerEndKm: 10060}), lateTrip];

    expect(summarizeTrips(recomputeOdometerChain(trips, 10000))).toMatchObject({
      businessKm: 40,
      personalKm: 20,
    });
  });
});
