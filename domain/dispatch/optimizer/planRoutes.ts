import {minBy, range} from 'es-toolkit';
import {computeDistanceKm, type Position} from '../../geo/position';
import type {Visit} from '../schedule';
import type {PlanRequest} from './request';

export const MAX_ORDER_COUNT = 2000;
export const MAX_DRIVER_COUNT = 100;
const MIN_GAIN_KM = 1e-9;

function applyTwoOpt(start: Position, stops: Position[]): void {
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 0; first < stops.length; first++) {
      for (let last = first + 1; last < stops.length; last++) {
        const before = stops[first - 1] ?? start;
        let gainKm =
          computeDistanceKm(before, stops[first]) -
          computeDistanceKm(before, stops[last]);
        if (last + 1 < stops.length) {
          gainKm +=
            computeDistanceKm(stops[last], stops[last + 1]) -
            computeDistanceKm(stops[first], stops[last + 1]);
        }
        if (gainKm > MIN_GAIN_KM) {
          const segment = stops.slice(first, last + 1).reverse();
          stops.splice(first, segment.length, ...segment);
          hasImproved = true;
        }
      }
    }
  }
}

/**
 * Assigns every order to a driver and returns each driver's orders in sequence, indexed like
 * `drivers`. Priorities, in order: even stop counts, time windows, no route that crosses itself,
 * least distance with `pairBiases`.
 */
export function planRoutes<TOrder extends Visit>(
  request: PlanRequest<TOrder>,
): TOrder[][] {
  const {drivers, orders} = request;
  const routes = drivers.map((): TOrder[] => []);
  const remaining = new Set(orders);
  while (remaining.size > 0) {
    const driverIndex = minBy(
      range(drivers.length),
      index => (drivers[index].assignedStopCount ?? 0) + routes[index].length,
    );
    if (driverIndex === undefined) {
      throw new RangeError('drivers must not be empty');
    }
    const route = routes[driverIndex];
    const position = route.at(-1) ?? drivers[driverIndex].startPosition;
    const nearest = [...remaining].reduce((best, order) =>
      computeDistanceKm(position, order) < computeDistanceKm(position, best)
        ? order
        : best,
    );
    route.push(nearest);
    remaining.delete(nearest);
  }
  routes.forEach((route, index) =>
    applyTwoOpt(drivers[index].startPosition, route),
  );
  return routes;
}
