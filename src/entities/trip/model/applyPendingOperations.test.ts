import {buildMember, buildTrip, buildVehicle} from '@dev/fixtures/builders';
import {buildFinishTripPayload} from '@dev/fixtures/tripPayloads';
import {applyPendingOperations} from './applyPendingOperations';

function buildOperation(name, payload, isAcknowledged = false) {
  return {name, payload, ownerUid: 'driver-1', isAcknowledged};
}

function buildContext(odometerKm) {
  return {
    members: [buildMember({id: 'driver-1'})],
    vehicles: [buildVehicle({id: 'vehicle-1', odometerKm})],
  };
}

it("chains unsynced trips from the vehicle's odometer", () => {
  const operations = [
    buildOperation(
      'finishTrip',
      buildFinishTripPayload({startedAt: 1, distanceKm: 3.2}),
    ),
    buildOperation(
      'finishTrip',
      buildFinishTripPayload({startedAt: 2, distanceKm: 5}),
    ),
  ];

  expect(
    applyPendingOperations([], operations, buildContext(10500)),
  ).toMatchObject([
    {odometerStartKm: 10500, odometerEndKm: 10503.2, isPending: true},
    {odometerStartKm: 10503.2, odometerEndKm: 10508.2, isPending: true},
  ]);
});

it("starts an unsynced trip after a colleague's trips that the driver cannot read", () => {
  const operations = [
    buildOperation('finishTrip', buildFinishTripPayload({startedAt: 2})),
  ];

  const trips = applyPendingOperations(
    [buildTrip({startedAt: 1})],
    operations,
    buildContext(10070),
  );

  expect(trips[1]).toMatchObject({odometerStartKm: 10070, odometerGapKm: 0});
});

it("moves a later trip by a deleted trip's distance across a colleague's trips", () => {
  const storedTrips = [
    buildTrip({id: 'trip-1', startedAt: 1, distanceKm: 10}),
    buildTrip({startedAt: 2, odometerStartKm: 10050}),
  ];
  const operations = [buildOperation('deleteTrip', {tripId: 'trip-1'})];

  expect(
    applyPendingOperations(storedTrips, operations, buildContext(10060)),
  ).toMatchObject([
    {deleted: true},
    {odometerStartKm: 10040, odometerGapKm: 0, isPending: false},
  ]);
});

it('applies an edit to a trip that has not synced', () => {
  const operations = [
    buildOperation('finishTrip', buildFinishTripPayload({tripId: 'trip-1'})),
    buildOperation('editTrip', {
      tripId: 'trip-1',
      changes: {purpose: 'commute'},
    }),
  ];

  expect(
    applyPendingOperations([], operations, buildContext(10000)),
  ).toMatchObject([{purpose: 'commute', status: 'edited'}]);
});

it('keeps the stored version of a trip whose finishTrip is acknowledged', () => {
  const trip = buildTrip({purpose: 'commute', originLabel: '집'});
  const operations = [
    buildOperation(
      'finishTrip',
      buildFinishTripPayload({tripId: trip.id}),
      true,
    ),
  ];

  expect(
    applyPendingOperations([trip], operations, buildContext(10010)),
  ).toEqual([{...trip, isPending: false}]);
});
