import {
  buildRoute,
  buildRouteStop,
  SEOUL_CITY_HALL,
} from '@dev/fixtures/builders';
import {offsetPosition} from '../geo/position';
import {toEpochMs, toKstTime} from '../time/kst';
import {updateEtas} from './updateEtas';

const SERVICE_DATE = '2027-01-08';
// 6 minutes at 25 km/h.
const STOP_SPACING_M = 2500;

const toInstant = time => toEpochMs(SERVICE_DATE, time);
const buildDelivery = time => ({
  status: 'delivered',
  completedAt: toInstant(time),
});

function computePendingEtas(stopOverrides, time) {
  const route = {
    ...buildRoute({serviceDate: SERVICE_DATE, departureAt: toInstant('09:00')}),
    stops: stopOverrides.map((overrides, index) =>
      buildRouteStop({
        ...offsetPosition(SEOUL_CITY_HALL, (index + 1) * STOP_SPACING_M, 0),
        ...overrides,
      }),
    ),
  };
  return updateEtas(route, toInstant(time))
    .stops.filter(stop => stop.status === 'pending')
    .map(stop => toKstTime(stop.eta));
}

it('counts from departureAt before the route has started', () => {
  expect(computePendingEtas([{}, {}], '08:00')).toEqual(['09:06', '09:17']);
});

it('counts from the last completed stop', () => {
  expect(computePendingEtas([buildDelivery('10:00'), {}, {}], '10:02')).toEqual(
    ['10:06', '10:17'],
  );
});

it('counts from a stop that was completed out of order', () => {
  expect(computePendingEtas([{}, {}, buildDelivery('10:00')], '10:00')).toEqual(
    ['10:12', '10:23'],
  );
});

it('delays every stop while the next one is overdue', () => {
  expect(computePendingEtas([buildDelivery('10:00'), {}, {}], '10:30')).toEqual(
    ['10:30', '10:41'],
  );
});

it('gives no ETA in the past for a stop whose window has opened', () => {
  expect(computePendingEtas([{windowStart: '11:00'}], '11:20')).toEqual([
    '11:20',
  ]);
});
