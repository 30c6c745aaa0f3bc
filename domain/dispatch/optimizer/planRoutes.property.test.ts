import {
  buildPlanRequest,
  buildVisit,
  PLAN_ORIGIN,
} from '@dev/fixtures/routePlanning';
import {sumBy} from 'es-toolkit';
import * as fc from 'fast-check';
import {offsetPosition} from '../../geo/position';
import {toKstTime} from '../../time/kst';
import {MS_PER_MINUTE} from '../../time/units';
import {hasSelfCrossing} from '@tests/support/hasSelfCrossing';
import {getLocationKey} from '../learning/locationKey';
import {computeSchedule} from '../schedule';
import {planRoutes} from './planRoutes';

const OPTIONS = {seed: 1, numRuns: 20};

const offsetM = fc.integer({min: -8000, max: 8000});
const anyAddress = fc.record({northM: offsetM, eastM: offsetM});
const twoAddresses = fc.constantFrom(
  {northM: 900, eastM: 0},
  {northM: 0, eastM: 2500},
);
const noWindow = fc.constant({});
const impossibleWindow = fc.constantFrom(
  {windowStart: '07:00', windowEnd: '08:00'},
  {windowStart: '09:00', windowEnd: '09:01'},
  {windowStart: '10:00', windowEnd: '10:01'},
);

function generateRequests({
  orderCounts = {minLength: 2, maxLength: 24},
  driverCounts = {minLength: 1, maxLength: 5},
  address = anyAddress,
  window = noWindow,
}) {
  const driver = address.map(({northM, eastM}) => ({
    startPosition: offsetPosition(PLAN_ORIGIN, northM, eastM),
  }));
  return fc
    .record({
      seed: fc.integer(),
      drivers: fc.array(driver, {...driverCounts, size: 'max'}),
      orders: fc
        .array(fc.tuple(address, window), {...orderCounts, size: 'max'})
        .map(entries =>
          entries.map(([offsets, times], index) =>
            buildVisit(`o${index}`, {...offsets, ...times}),
          ),
        ),
    })
    .map(buildPlanRequest);
}

function planSchedules(request) {
  return planRoutes(request).map((route, index) =>
    computeSchedule({...request, ...request.drivers[index]}, route),
  );
}

function findCrossingPaths(request) {
  return planSchedules(request)
    .map(schedule => schedule.path)
    .filter(hasSelfCrossing);
}

function assertProperty(arbitrary, predicate) {
  return fc.assert(fc.property(arbitrary, predicate), OPTIONS);
}

const CASES_WITHOUT_WINDOWS = [
  ['scattered orders', generateRequests({})],
  ['one order', generateRequests({orderCounts: {minLength: 1, maxLength: 1}})],
  [
    'more drivers than orders',
    generateRequests({
      orderCounts: {minLength: 2, maxLength: 8},
      driverCounts: {minLength: 9, maxLength: 30},
    }),
  ],
  ['many orders at one address', generateRequests({address: twoAddresses})],
];
const ALL_CASES = [
  ...CASES_WITHOUT_WINDOWS,
  ['impossible windows', generateRequests({window: impossibleWindow})],
];

describe('planRoutes', () => {
  it.each(ALL_CASES)(
    'assigns each order exactly once: %s',
    async (_, requests) => {
      await assertProperty(requests, request => {
        const getSortedIds = orders => orders.map(order => order.id).sort();

        expect(getSortedIds(planRoutes(request).flat())).toEqual(
          getSortedIds(request.orders),
        );
      });
    },
  );

  it.each(ALL_CASES)(
    'keeps the stop counts within 1: %s',
    async (_, requests) => {
      await assertProperty(requests, request => {
        const stopCounts = planRoutes(request).map(route => route.length);

        expect(
          Math.max(...stopCounts) - Math.min(...stopCounts),
        ).toBeLessThanOrEqual(1);
      });
    },
  );

  it.each(CASES_WITHOUT_WINDOWS)(
    'has no self-crossing: %s',
    async (_, requests) => {
      await assertProperty(requests, request => {
        expect(findCrossingPaths(request)).toEqual([]);
      });
    },
  );

  it('has no self-crossing with biases between arbitrary orders', async () => {
    await assertProperty(generateRequests({}), request => {
      const keys = request.orders.map(getLocationKey);
      const pairBiases = keys.slice(1).map((secondKey, index) => ({
        firstKey: keys[index],
        secondKey,
        biasKm: 0.5,
      }));

      expect(findCrossingPaths({...request, pairBiases})).toEqual([]);
    });
  });

  it('meets windows of 30 minutes that some balanced solution meets', async () => {
    await assertProperty(generateRequests({}), request => {
      const {drivers} = request;
      const orders = drivers.flatMap((driver, driverIndex) => {
        const route = request.orders.filter(
          (_, index) => index % drivers.length === driverIndex,
        );
        return computeSchedule({...request, ...driver}, route).arrivals.map(
          ({eta}, index) => ({
            ...route[index],
            windowStart: toKstTime(eta - 15 * MS_PER_MINUTE),
            windowEnd: toKstTime(eta + 15 * MS_PER_MINUTE),
          }),
        );
      });

      const arrivals = planSchedules({...request, orders}).flatMap(
        schedule => schedule.arrivals,
      );

      expect(sumBy(arrivals, arrival => arrival.latenessMs)).toBe(0);
    });
  });

  it('gives new orders only to drivers whose total ends within 1 of the lowest', async () => {
    const stopCounts = fc.array(fc.nat(12), {minLength: 5, maxLength: 5});
    await assertProperty(
      fc.tuple(generateRequests({}), stopCounts),
      ([request, assignedCounts]) => {
        const drivers = request.drivers.map((driver, index) => ({
          ...driver,
          assignedStopCount: assignedCounts[index],
        }));

        const routes = planRoutes({...request, drivers});

        const totals = routes.map(
          (route, index) => assignedCounts[index] + route.length,
        );
        const raisedTotals = totals.filter(
          (_, index) => routes[index].length > 0,
        );
        expect(
          Math.max(...raisedTotals) - Math.min(...totals),
        ).toBeLessThanOrEqual(1);
      },
    );
  });

  it('returns equal routes for equal requests', async () => {
    await assertProperty(generateRequests({address: twoAddresses}), request => {
      expect(planRoutes(request)).toEqual(planRoutes(request));
    });
  });
});
