import {savePublishedRoute} from '@dev/fixtures/savePublishedRoute';
import {getStopDetails, isLocated} from '@domain/dispatch/board/routeStops';
import {planRoutes} from '@domain/dispatch/optimizer/planRoutes';
import {toKstDate, toKstTime} from '@domain/time/kst';
import {MS_PER_MINUTE} from '@domain/time/units';

const COMPLETED_STOP_COUNTS = [3, 5, 4, 3];
const STOP_INTERVAL_MS = 8 * MS_PER_MINUTE;
const NO_WINDOW = {windowStart: null, windowEnd: null};

/** `offset` is 0 for the next stop, and negative for a completed one. */
function buildProgressFields(offset, routeIndex) {
  if (offset === 0) {
    return {
      phoneNumber: '010-0000-1234',
      instructions: '2층 민원실 앞에 놓아 주세요',
      windowStart: `${toKstTime(Date.now()).slice(0, 2)}:00`,
    };
  }
  if (offset > 0) {
    return {};
  }
  const deliveredAt = Date.now() + (offset + 1) * STOP_INTERVAL_MS;
  return routeIndex === 1 && offset === -2
    ? {status: 'failed', failReason: '부재', deliveredAt}
    : {status: 'delivered', deliveredAt};
}

/** Publishes the orders of a seeded company as four routes that are partly completed. */
export function saveRoutesInProgress({company, drivers, orders}) {
  const ordersByDriver = planRoutes({
    serviceDate: toKstDate(Date.now()),
    departureAt: Date.now(),
    drivers: drivers.map(() => ({startPosition: company.depot})),
    orders: orders.filter(isLocated).map(order => ({...order, ...NO_WINDOW})),
  });
  return Promise.all(
    ordersByDriver.map(async (routeOrders, routeIndex) => {
      const {route} = await savePublishedRoute(drivers[routeIndex], {
        orders: routeOrders.map((order, index) => ({
          id: order.id,
          ...getStopDetails(order),
          ...buildProgressFields(
            index - COMPLETED_STOP_COUNTS[routeIndex],
            routeIndex,
          ),
        })),
      });
      return route;
    }),
  );
}
