import {
  buildPlanRequest,
  buildVisit,
  PLAN_ORIGIN,
  toPlanInstant,
} from '@dev/fixtures/routePlanning';
import {range} from 'es-toolkit';
import {offsetPosition} from '../../geo/position';
import {planRoutes} from './planRoutes';

function planOrderIds(fields) {
  return planRoutes(buildPlanRequest(fields)).map(route =>
    route.map(order => order.id),
  );
}

function buildDriver(eastM, fields = {}) {
  return {startPosition: offsetPosition(PLAN_ORIGIN, 0, eastM), ...fields};
}

describe('planRoutes', () => {
  it('returns an empty route per driver without orders', () => {
    expect(planOrderIds({drivers: [buildDriver(0), buildDriver(0)]})).toEqual([
      [],
      [],
    ]);
  });

  it('throws without drivers', () => {
    expect(() =>
      planOrderIds({drivers: [], orders: [buildVisit('a', {})]}),
    ).toThrow('drivers.length (0) must be >= 1');
  });

  it('gives a single order to the nearest driver', () => {
    const drivers = [buildDriver(0), buildDriver(5000), buildDriver(9000)];

    expect(
      planOrderIds({drivers, orders: [buildVisit('a', {eastM: 6000})]}),
    ).toEqual([[], ['a'], []]);
  });

  it('clusters the orders around the start positions', () => {
    const orders = [
      buildVisit('c', {eastM: 8000}),
      buildVisit('b', {eastM: 2000}),
      buildVisit('d', {eastM: 9000}),
      buildVisit('a', {eastM: 1000}),
    ];

    expect(
      planOrderIds({drivers: [buildDriver(0), buildDriver(10_000)], orders}),
    ).toEqual([
      ['a', 'b'],
      ['d', 'c'],
    ]);
  });

  it('evens the stop counts even if a driver starts 300 km away', () => {
    const routes = planOrderIds({
      drivers: [buildDriver(0), buildDriver(300_000)],
      orders: range(10).map(index =>
        buildVisit(`o${index}`, {eastM: index * 100}),
      ),
    });

    expect(routes.map(route => route.length)).toEqual([5, 5]);
  });

  it('evens the totals of drivers with assignedStopCount', () => {
    const routes = planOrderIds({
      drivers: [9, 4, 2].map(assignedStopCount =>
        buildDriver(0, {assignedStopCount}),
      ),
      orders: range(6).map(index =>
        buildVisit(`o${index}`, {eastM: index * 500}),
      ),
    });

    expect(routes.map(route => route.length)).toEqual([0, 2, 4]);
  });
});

describe('planRoutes with time windows', () => {
  it('drives further to meet a windowEnd', () => {
    const orders = [
      buildVisit('near', {eastM: 1000}),
      buildVisit('far', {eastM: 5000, windowEnd: '09:15'}),
    ];

    expect(planOrderIds({orders})).toEqual([['far', 'near']]);
  });

  it('does not wait for a windowStart that would make another stop late', () => {
    const orders = [
      buildVisit('near', {eastM: 1000, windowStart: '14:00'}),
      buildVisit('far', {eastM: 5000, windowEnd: '12:00'}),
    ];

    expect(planOrderIds({orders})).toEqual([['far', 'near']]);
  });

  it('passes over the nearest driver if availableAt is too late', () => {
    const drivers = [
      buildDriver(0, {availableAt: toPlanInstant('11:00')}),
      buildDriver(9000),
    ];
    const orders = [buildVisit('a', {eastM: 1000, windowEnd: '10:00'})];

    expect(planOrderIds({drivers, orders})).toEqual([[], ['a']]);
  });

  it('accepts a self-crossing that the windows force', () => {
    const orders = [
      buildVisit('c', {eastM: 1000, windowStart: '11:00', windowEnd: '11:10'}),
      buildVisit('b', {northM: 1000, windowStart: '10:00', windowEnd: '10:10'}),
      buildVisit('a', {northM: 1000, eastM: 1000, windowEnd: '09:10'}),
    ];

    expect(planOrderIds({orders})).toEqual([['a', 'b', 'c']]);
  });

  it('makes no stop late for the sake of windows that have already ended', () => {
    const orders = [
      buildVisit('expired1', {eastM: -100, windowEnd: '08:00'}),
      buildVisit('expired2', {eastM: -200, windowEnd: '08:00'}),
      buildVisit('reachable', {eastM: 5000, windowEnd: '09:15'}),
    ];

    expect(planOrderIds({orders})).toEqual([
      ['reachable', 'expired1', 'expired2'],
    ]);
  });
});
