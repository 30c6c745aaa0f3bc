import {ApiError} from '@domain/api/errors';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {applyDraft} from '@domain/dispatch/board/applyDraft';
import {
  buildEmptyRoute,
  findDriverRoute,
  isDispatchable,
} from '@domain/dispatch/board/boardState';
import {getStartPosition} from '@domain/dispatch/board/daySettings';
import {getDraftId} from '@domain/dispatch/board/draftRoute';
import {createDeactivatedError} from '@domain/dispatch/board/findDraftConflict';
import {resequenceRoute} from '@domain/dispatch/board/resequenceRoute';
import {isLocated, removeStops} from '@domain/dispatch/board/routeStops';
import type {DispatchDay} from '@domain/model/dispatchDay';
import type {Member} from '@domain/model/member';
import type {Order} from '@domain/model/order';
import type {RouteStop} from '@domain/model/route';
import {hasResult} from '@domain/orders/orderChanges';
import {compact, difference, union} from 'es-toolkit';
import type {Handler} from '../callable/handler';
import {getCollection, readDocuments} from '../database/database';
import {readCompany} from '../database/readCompany';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {
  readDocumentsByIds,
  requireDocumentsByIds,
} from '../database/readDocumentsByIds';
import {assertVersion, readDay} from './dispatchDay';
import {queryDayOrders, readDriversState} from './readBoard';
import {saveDraftChange} from './saveDraft';

async function readActiveDriver(
  companyId: string,
  driverId: string,
): Promise<Member> {
  const reference = getCollection('members').doc(driverId);
  const driver = await readCompanyDocument(reference, companyId);
  if (!driver.active) {
    throw createDeactivatedError(driver);
  }
  return driver;
}

/** An order that was deleted or rescheduled can still leave the draft, which resolves that conflict. */
function assertMovable(
  order: Order,
  day: DispatchDay,
  toDriverId: string | null,
): void {
  if (
    hasResult(order) ||
    (toDriverId !== null && !isDispatchable(order, day))
  ) {
    throw new ApiError(
      'stopNotMovable',
      `orders/${order.id} must be ready or assigned on ${day.serviceDate}`,
    );
  }
}

/** Returns the drivers that have `orders` once the draft is applied. */
function listSourceDriverIds(
  day: DispatchDay,
  orders: readonly Order[],
  draftStops: readonly RouteStop[],
): string[] {
  const draftedOrderIds = new Set([
    ...draftStops.map(stop => stop.orderId),
    ...day.unassignedOrderIds,
  ]);
  const otherOrders = orders.filter(order => !draftedOrderIds.has(order.id));
  return compact([...draftStops, ...otherOrders].map(({driverId}) => driverId));
}

async function createEmptyRoute(
  day: DispatchDay,
  driver: Member,
): Promise<RouteWithStops> {
  const [company, orders] = await Promise.all([
    readCompany(day.companyId),
    readDocuments(queryDayOrders(day)),
  ]);
  const positions = orders.filter(isLocated);
  const startPosition = getStartPosition(driver, company, positions);
  return buildEmptyRoute(day, driver.id, startPosition, Date.now());
}

export const moveStops: Handler<'moveStops'> = async (
  {serviceDate, expectedVersion, orderIds, toDriverId},
  {member: {companyId}},
) => {
  const draftStopIds = orderIds.map(id => getDraftId(id, serviceDate));
  const [day, orders, draftStops, toDriver] = await Promise.all([
    readDay(companyId, serviceDate),
    requireDocumentsByIds('orders', companyId, orderIds),
    readDocumentsByIds('routeStops', companyId, draftStopIds),
    toDriverId === null ? null : readActiveDriver(companyId, toDriverId),
  ]);
  assertVersion(day, expectedVersion);
  orders.forEach(order => assertMovable(order, day, toDriverId));

  const state = await readDriversState(
    day,
    compact([...listSourceDriverIds(day, orders, draftStops), toDriverId]),
  );
  const now = Date.now();
  const routes = applyDraft(state, now);
  if (toDriver && !findDriverRoute(routes, toDriver.id)) {
    routes.push(await createEmptyRoute(day, toDriver));
  }
  const changedRoutes = routes.map(route => {
    const newOrders =
      route.driverId === toDriverId ? orders.filter(isLocated) : [];
    return resequenceRoute(removeStops(route, orderIds), newOrders, day, now);
  });

  const publishedOrderIds = orders
    .filter(order => order.status === 'assigned')
    .map(order => order.id);
  return saveDraftChange(state, changedRoutes, {
    unassignedOrderIds: toDriver
      ? difference(day.unassignedOrderIds, orderIds)
      : union(day.unassignedOrderIds, publishedOrderIds),
  });
};
