import {differenceBy, sortBy} from 'es-toolkit';
import {isPending} from '../../deliveries/progress';
import type {RouteWithStops} from '../../deliveries/routeWithStops';
import type {Company} from '../../model/company';
import type {DispatchDay} from '../../model/dispatchDay';
import type {Member} from '../../model/member';
import type {Order} from '../../model/order';
import type {EpochMs} from '../../time/units';
import {planRoutes} from '../optimizer/planRoutes';
import {applyDraft} from './applyDraft';
import {
  buildEmptyRoute,
  findDriverRoute,
  selectUnassignedOrders,
  type BoardState,
} from './boardState';
import {getDepartureAt, getStartPosition, isWorking} from './daySettings';
import {computeNextDepartureAt} from './pickup';
import {resequenceRoute} from './resequenceRoute';
import {
  buildPendingStop,
  getStopDetails,
  isLocated,
  removeStops,
  type LocatedOrder,
} from './routeStops';

interface DayInput extends BoardState {
  company: Company;
  members: readonly Member[];
  /** The undeleted orders of the date. */
  orders: readonly Order[];
}

/** Keeps the published stops where the draft has them, with current details, and removes the other pending stops. */
function retainPublishedStops(input: DayInput, now: EpochMs): RouteWithStops[] {
  const detailsByOrderId = new Map(
    input.orders
      .filter(isLocated)
      .filter(order => order.status === 'assigned')
      .map(order => [order.id, getStopDetails(order)]),
  );
  return applyDraft(input, now).map(route => {
    const isActive = input.members.some(
      member => member.id === route.driverId && member.active,
    );
    const removedOrderIds = route.stops
      .filter(isPending)
      .map(stop => stop.orderId)
      .filter(orderId => !isActive || !detailsByOrderId.has(orderId));
    const stops = route.stops.map(stop => ({
      ...stop,
      ...detailsByOrderId.get(stop.orderId),
    }));
    return removeStops({...route, stops}, removedOrderIds);
  });
}

function distributeOrders(
  routes: readonly RouteWithStops[],
  orders: readonly LocatedOrder[],
  day: DispatchDay,
  now: EpochMs,
): RouteWithStops[] {
  const ordersByRoute = planRoutes({
    serviceDate: day.serviceDate,
    pairBiases: day.pairBiases,
    departureAt: getDepartureAt(day, now),
    orders: sortBy(orders, ['lat', 'lng', 'id']),
    drivers: routes.map(route => ({
      startPosition: route.startPosition,
      availableAt: computeNextDepartureAt(route, now),
      assignedStopCount: route.stops.length,
    })),
  });
  return routes.map((route, index) => {
    const newOrders = ordersByRoute[index];
    if (route.stops.length > 0 && newOrders.length > 0) {
      return resequenceRoute(route, newOrders, day, now);
    }
    const newStops = newOrders.map(order => buildPendingStop(order, route));
    return {...route, stops: [...route.stops, ...newStops]};
  });
}

/** Returns every route of the date, with each order that has no published stop assigned to a working driver. */
export function planDay(input: DayInput, now: EpochMs): RouteWithStops[] {
  const {day, company, members, orders} = input;
  const retainedRoutes = retainPublishedStops(input, now);
  const positions = orders.filter(isLocated);

  function getInitialRoute(driver: Member): RouteWithStops {
    const route = findDriverRoute(retainedRoutes, driver.id);
    if (route && (route.stops.length > 0 || route.startedAt !== null)) {
      return route;
    }
    const startPosition = getStartPosition(driver, company, positions);
    return buildEmptyRoute(day, driver.id, startPosition, now);
  }

  const drivers = members.filter(member => isWorking(member, day));
  const plannedRoutes = distributeOrders(
    sortBy(drivers, ['colorIndex', 'id']).map(getInitialRoute),
    selectUnassignedOrders(day, orders, retainedRoutes),
    day,
    now,
  );
  return [
    ...plannedRoutes,
    ...differenceBy(retainedRoutes, plannedRoutes, route => route.driverId),
  ];
}
