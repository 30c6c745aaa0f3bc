import type {Visit} from '../schedule';
import {getPlanBudget} from './budget';
import type {PlanRequest} from './request';
import {solveRequest} from './solveRequest';

/** The time and the memory of a run are measured up to these counts. */
export const MAX_ORDER_COUNT = 2000;
export const MAX_DRIVER_COUNT = 100;

/**
 * Assigns every order to a driver and returns each driver's orders in sequence, indexed like
 * `drivers`. Priorities, in order: even stop counts, time windows, no route that crosses itself,
 * least distance with `pairBiases`.
 */
export function planRoutes<TOrder extends Visit>(
  request: PlanRequest<TOrder>,
): TOrder[][] {
  if (request.drivers.length === 0) {
    throw new RangeError('drivers.length (0) must be >= 1');
  }
  return solveRequest(request, getPlanBudget);
}
