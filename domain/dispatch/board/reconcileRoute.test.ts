import {
  buildRoute,
  buildRouteStop,
  SEOUL_CITY_HALL,
} from '@dev/fixtures/builders';
import {decode} from '@googlemaps/polyline-codec';
import {offsetPosition} from '../../geo/position';
import {toEpochMs, toKstTime} from '../../time/kst';
import {reconcileRoute} from './reconcileRoute';
import {removeStops, updateStop} from './routeStops';

const SERVICE_DATE = '2027-01-08';
const getInstant = time => toEpochMs(SERVICE_DATE, time);

/** The stops are 5 km apart, so their ETAs are 09:12, 09:29 and 09:46. */
function buildStoredRoute() {
  const departureAt = getInstant('09:00');
  const stops = ['a', 'b', 'c'].map((orderId, index) =>
    buildRouteStop({
      orderId,
      ...offsetPosition(SEOUL_CITY_HALL, 5001 * (index + 1), 0),
    }),
  );
  const route = buildRoute({serviceDate: SERVICE_DATE, departureAt});
  return reconcileRoute(undefined, {...route, stops}, departureAt);
}

function deliverStop(route, orderId, time) {
  const completedAt = getInstant(time);
  return reconcileRoute(
    route,
    updateStop(route, orderId, {status: 'delivered', completedAt}),
    completedAt,
  );
}

function listEtas(route) {
  return route.stops.map(stop => toKstTime(stop.eta));
}

it('keeps the stored ETAs after a result behind the schedule', () => {
  expect(listEtas(deliverStop(buildStoredRoute(), 'a', '09:47'))).toEqual([
    '09:12',
    '09:29',
    '09:46',
  ]);
});

it('schedules a started route again after a stop is removed', () => {
  const storedRoute = deliverStop(buildStoredRoute(), 'a', '09:47');

  const route = reconcileRoute(
    storedRoute,
    removeStops(storedRoute, ['b']),
    getInstant('09:47'),
  );

  expect(listEtas(route)).toEqual(['09:12', '10:11']);
});

it('starts a route at its first result', () => {
  expect(deliverStop(buildStoredRoute(), 'b', '09:30')).toMatchObject({
    status: 'published',
    startedAt: getInstant('09:30'),
  });
});

it('finishes a route at its last result', () => {
  const route = removeStops(buildStoredRoute(), ['b', 'c']);

  expect(deliverStop(route, 'a', '09:20')).toMatchObject({
    status: 'done',
    finishedAt: getInstant('09:20'),
  });
});

it('reopens a finished route whose result is undone', () => {
  const route = deliverStop(
    removeStops(buildStoredRoute(), ['b', 'c']),
    'a',
    '09:20',
  );
  const changedRoute = updateStop(route, 'a', {
    status: 'pending',
    completedAt: null,
  });

  expect(
    reconcileRoute(route, changedRoute, getInstant('09:21')),
  ).toMatchObject({status: 'published', finishedAt: null});
});

it('derives seq, stopCount, totalKm and polyline after stops are removed', () => {
  const storedRoute = buildStoredRoute();

  const route = reconcileRoute(
    storedRoute,
    removeStops(storedRoute, ['a', 'c']),
    getInstant('08:00'),
  );

  expect(route).toMatchObject({
    stopCount: 1,
    totalKm: 10,
    stops: [{orderId: 'b', seq: 1}],
  });
  expect(decode(route.polyline)).toHaveLength(2);
});

it('adds the return for a pickup to totalKm', () => {
  const storedRoute = buildStoredRoute();
  const changedRoute = updateStop(storedRoute, 'c', {requiresPickup: true});

  expect(
    reconcileRoute(storedRoute, changedRoute, getInstant('09:00')).totalKm,
  ).toBe(35);
});

it('removeStops passes the pickup of a removed stop to the next one', () => {
  const route = updateStop(buildStoredRoute(), 'b', {requiresPickup: true});

  expect(removeStops(route, ['b']).stops).toMatchObject([
    {orderId: 'a', requiresPickup: false},
    {orderId: 'c', requiresPickup: true},
  ]);
});
