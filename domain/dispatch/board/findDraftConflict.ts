import {isEqual} from 'es-toolkit';
import {ApiError} from '../../api/errors';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {Member} from '../../model/member';
import type {Order} from '../../model/order';
import type {RouteStop} from '../../model/route';
import {hasResult} from '../../orders/orderChanges';
import {getStopDetails, isLocated} from './routeStops';

function findOrderConflict(
  stop: RouteStop,
  order: Order | undefined,
): ApiError | null {
  const {orderId, label} = stop;
  if (!order || order.deleted || order.serviceDate !== stop.serviceDate) {
    return new ApiError(
      'draftOrderRemoved',
      `orders/${orderId} was deleted or rescheduled after the draft was made`,
      {label},
    );
  }
  const isUnchanged =
    isLocated(order) && isEqual(getStopDetails(order), getStopDetails(stop));
  if (hasResult(order) || isUnchanged) {
    return null;
  }
  return new ApiError(
    'draftOrderEdited',
    `orders/${orderId} was edited after the draft was made`,
    {label},
  );
}

export function createDeactivatedError({id, name}: Member): ApiError {
  return new ApiError('driverDeactivated', `members/${id} is deactivated`, {
    name,
  });
}

/** Returns the first reason that `draftRoutes` are out of date, or `null` if they can be published. */
export function findDraftConflict(
  draftRoutes: readonly RouteWithStops[],
  orders: readonly Order[],
  members: readonly Member[],
): ApiError | null {
  const ordersById = new Map(orders.map(order => [order.id, order]));
  for (const {driverId, stops} of draftRoutes) {
    const driver = members.find(member => member.id === driverId);
    if (stops.length > 0 && !driver?.active) {
      return driver
        ? createDeactivatedError(driver)
        : new ApiError('driverDeleted', `members/${driverId} does not exist`);
    }
    for (const stop of stops) {
      const conflict = findOrderConflict(stop, ordersById.get(stop.orderId));
      if (conflict) {
        return conflict;
      }
    }
  }
  return null;
}
