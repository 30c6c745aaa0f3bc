import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {updateEtas} from '@domain/deliveries/updateEtas';
import {applyDraft} from '@domain/dispatch/board/applyDraft';
import {
  findDriverRoute,
  selectUnassignedOrders,
} from '@domain/dispatch/board/boardState';
import {isWorking} from '@domain/dispatch/board/daySettings';
import {
  getStopDetails,
  type LocatedOrder,
} from '@domain/dispatch/board/routeStops';
import {computeLatenessMs} from '@domain/dispatch/schedule';
import type {RouteStop} from '@domain/model/route';
import {toEpochMs, toKstDate} from '@domain/time/kst';
import type {EpochMs} from '@domain/time/units';
import {pick, union} from 'es-toolkit';
import type {BoardColumn, BoardStop, ColumnStatus} from './boardColumn';
import type {BoardData} from './useBoardData';

function convertRouteStop(stop: RouteStop): BoardStop {
  return {
    ...getStopDetails(stop),
    ...pick(stop, [
      'orderId',
      'serviceDate',
      'driverId',
      'seq',
      'eta',
      'status',
    ]),
    requiresPickup: stop.requiresPickup && isPending(stop),
    latenessMs: isPending(stop)
      ? computeLatenessMs(stop, stop.serviceDate, stop.eta)
      : 0,
    isEarly:
      stop.windowStart !== null &&
      stop.eta === toEpochMs(stop.serviceDate, stop.windowStart),
  };
}

function buildUnassignedColumn(orders: readonly LocatedOrder[]): BoardColumn {
  return {
    driverId: null,
    driver: null,
    plate: null,
    route: null,
    status: null,
    stops: orders.map(order => ({
      ...getStopDetails(order),
      orderId: order.id,
      serviceDate: order.serviceDate,
      driverId: null,
      seq: null,
      eta: null,
      latenessMs: 0,
      isEarly: false,
      requiresPickup: false,
      status: 'pending',
    })),
  };
}

function getRouteStatus(route: RouteWithStops, data: BoardData): ColumnStatus {
  if (findDriverRoute(data.draftRoutes, route.driverId)) {
    return route.publishedAt === null ? 'draft' : 'changed';
  }
  if (route.status === 'done') {
    return 'done';
  }
  return route.startedAt === null ? 'published' : 'started';
}

function buildDriverColumn(
  driverId: string,
  route: RouteWithStops | null,
  data: BoardData,
): BoardColumn {
  const driver = data.members.find(({id}) => id === driverId) ?? null;
  const vehicle = data.vehicles.find(({id}) => id === driver?.defaultVehicleId);
  const isOffDuty = !driver || !isWorking(driver, data.day);
  const routeStatus = route && getRouteStatus(route, data);
  return {
    driverId,
    driver,
    plate: vehicle?.plate ?? null,
    route,
    status: isOffDuty && routeStatus !== 'done' ? 'offDuty' : routeStatus,
    stops: route?.stops.map(convertRouteStop) ?? [],
  };
}

/** Returns the unassigned orders, if any, then each driver who is working or has stops once the draft is applied. */
export function buildColumns(data: BoardData, now: EpochMs): BoardColumn[] {
  const isPastDate = data.day.serviceDate < toKstDate(now);
  const publishedRoutes = isPastDate
    ? data.publishedRoutes
    : data.publishedRoutes.map(route => updateEtas(route, now));
  const routes = applyDraft({...data, publishedRoutes}, now).filter(
    ({stops}) => stops.length > 0,
  );
  const drivers = data.members.filter(
    member => isWorking(member, data.day) || findDriverRoute(routes, member.id),
  );
  const driverColumns = union(
    drivers.map(driver => driver.id),
    routes.map(route => route.driverId),
  ).map(id => buildDriverColumn(id, findDriverRoute(routes, id) ?? null, data));

  const orders = selectUnassignedOrders(data.day, data.orders, routes);
  return orders.length > 0
    ? [buildUnassignedColumn(orders), ...driverColumns]
    : driverColumns;
}
