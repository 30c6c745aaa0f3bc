import {ApiError} from '@domain/api/errors';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {
  buildEmptyRoute,
  isDispatchable,
} from '@domain/dispatch/board/boardState';
import {buildDraftRoute} from '@domain/dispatch/board/draftRoute';
import {buildPendingStop} from '@domain/dispatch/board/routeStops';
import type {DispatchDay, DraftRouteSnapshot} from '@domain/model/dispatchDay';
import type {Handler} from '../callable/handler';
import {readDocumentsByIds} from '../database/readDocumentsByIds';
import {assertVersion, readDay} from './dispatchDay';
import {readDraftRoutes} from './readBoard';
import {replaceDraftRoutes} from './saveDraft';

/** Builds the stops from the current orders, and omits an order that is no longer dispatchable. */
async function restoreDraftRoute(
  day: DispatchDay,
  {driverId, startPosition, startedAt, orderIds}: DraftRouteSnapshot,
): Promise<RouteWithStops> {
  const orders = await readDocumentsByIds('orders', day.companyId, orderIds);
  const now = Date.now();
  const route = buildEmptyRoute(day, driverId, startPosition, now);
  const stops = orders
    .filter(order => isDispatchable(order, day))
    .map(order => buildPendingStop(order, route));
  return buildDraftRoute({...route, startedAt, stops}, now);
}

export const undoDraftChange: Handler<'undoDraftChange'> = async (
  {serviceDate, expectedVersion},
  {member},
) => {
  const day = await readDay(member.companyId, serviceDate);
  assertVersion(day, expectedVersion);
  const step = day.undoSteps.at(-1);
  if (!step) {
    throw new ApiError(
      'nothingToUndo',
      `dispatchDays/${day.id} has no undoSteps`,
    );
  }
  const [draftRoutes, restoredRoutes] = await Promise.all([
    readDraftRoutes(day, step.driverIds),
    Promise.all(step.routes.map(route => restoreDraftRoute(day, route))),
  ]);
  return replaceDraftRoutes({day, draftRoutes}, restoredRoutes, {
    unassignedOrderIds: step.unassignedOrderIds,
    undoSteps: day.undoSteps.slice(0, -1),
  });
};
