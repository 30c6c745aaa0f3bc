import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {applyDraft} from '@domain/dispatch/board/applyDraft';
import {isDispatchable, listOrderIds} from '@domain/dispatch/board/boardState';
import {findDraftConflict} from '@domain/dispatch/board/findDraftConflict';
import type {DispatchDay} from '@domain/model/dispatchDay';
import type {Member} from '@domain/model/member';
import type {Order} from '@domain/model/order';
import {compact} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {readDocumentsByIds} from '../database/readDocumentsByIds';
import {assignOrder, unassignOrder} from '../routes/orderAssignment';
import {writePublishedRoutes} from '../routes/writePublishedRoutes';
import {writeRouteDocuments} from '../routes/writeRouteDocuments';
import {readPublishedRoutes} from './readBoard';

interface MergeResult {
  storedRoutes: RouteWithStops[];
  writtenRoutes: RouteWithStops[];
}

/** Updates each of `orders` whose driver in `routes` differs from its `driverId`. */
function updateAssignments(
  transaction: Transaction,
  orders: readonly Order[],
  routes: readonly RouteWithStops[],
  drivers: readonly Member[],
): void {
  const findDriver = (id: string | null): Member | undefined =>
    drivers.find(driver => driver.id === id);
  const driverIdsByOrderId = new Map(
    routes
      .flatMap(route => route.stops)
      .map(stop => [stop.orderId, stop.driverId]),
  );
  for (const order of orders) {
    const driverId = driverIdsByOrderId.get(order.id) ?? null;
    if (driverId === order.driverId) {
      continue;
    }
    const driver = findDriver(driverId);
    if (driver) {
      assignOrder(transaction, order.id, driver);
    } else {
      unassignOrder(transaction, order.id, findDriver(order.driverId)?.name);
    }
  }
}

/** Merges `draftRoutes` into the published routes and their orders, and deletes the draft. */
export async function mergeDraft(
  transaction: Transaction,
  day: DispatchDay,
  draftRoutes: RouteWithStops[],
): Promise<MergeResult> {
  const orders = await readDocumentsByIds(
    'orders',
    day.companyId,
    [...listOrderIds(draftRoutes), ...day.unassignedOrderIds],
    transaction,
  );
  const driverIds = compact(
    [...draftRoutes, ...orders].map(({driverId}) => driverId),
  );
  const [drivers, storedRoutes] = await Promise.all([
    readDocumentsByIds('members', day.companyId, driverIds, transaction),
    readPublishedRoutes(day, driverIds, transaction),
  ]);
  const conflict = findDraftConflict(draftRoutes, orders, drivers);
  if (conflict) {
    throw conflict;
  }

  const now = Date.now();
  const routes = applyDraft(
    {day, draftRoutes, publishedRoutes: storedRoutes},
    now,
  ).map(route => ({...route, publishedAt: route.publishedAt ?? now}));
  const writtenRoutes = writePublishedRoutes(transaction, storedRoutes, routes);
  writeRouteDocuments(transaction, draftRoutes, []);
  const openOrders = orders.filter(order => isDispatchable(order, day));
  updateAssignments(transaction, openOrders, writtenRoutes, drivers);
  return {storedRoutes, writtenRoutes};
}
