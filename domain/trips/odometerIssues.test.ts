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
  /** Returns a 10 km trip with `fields` and the personal trip that resolves its issue. */
  function resolveIssue(fields) {
    const [trip] = recomputeOdometerChain(
      [buildTrip({gpsDistanceKm: 10, ...fields})],
      10000,
    );
    const {personalTrip, clearsManualStart} = planPersonalTrip(
      trip,
      listOdometerIssues(trip)[0],
    );
    return [
      createManualTrip(personalTrip, buildMember()),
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

  it('inserts the personal trip between two trips with one startedAt', () => {
    const trips = [
      buildTrip({id: 'a1', startedAt: 0, gpsDistanceKm: 20}),
      ...resolveIssue({id: 'b1', startedAt: 0, manualOdometerStartKm: 10030}),
    ];

    expect(
      recomputeOdometerChain(trips, 10000).map(trip => trip.odometerEndKm),
    ).toEqual([10020, 10030, 10040]);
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
