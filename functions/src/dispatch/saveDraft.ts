import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {appendUndoStep} from '@domain/dispatch/board/appendUndoStep';
import {
  findDriverRoute,
  type BoardState,
} from '@domain/dispatch/board/boardState';
import {buildDraftRoute} from '@domain/dispatch/board/draftRoute';
import type {DispatchDay} from '@domain/model/dispatchDay';
import {isEqual} from 'es-toolkit';
import {runTransaction} from '../database/database';
import {writeRouteDocuments} from '../routes/writeRouteDocuments';
import {assertVersion, readDay, writeDay} from './dispatchDay';

type DraftFields = Partial<
  Pick<DispatchDay, 'unassignedOrderIds' | 'pairBiases' | 'undoSteps'>
>;

/**
 * Replaces `state.draftRoutes` with `draftRoutes`. Every change of a draft increases `version`, so
 * `state` can be read and optimised outside the transaction, which then checks only `version`.
 */
export function replaceDraftRoutes(
  state: Pick<BoardState, 'day' | 'draftRoutes'>,
  draftRoutes: readonly RouteWithStops[],
  fields: DraftFields,
): Promise<{version: number}> {
  const {companyId, serviceDate} = state.day;
  return runTransaction(async transaction => {
    const day = await readDay(companyId, serviceDate, transaction);
    assertVersion(day, state.day.version);
    const version = day.version + 1;
    writeRouteDocuments(transaction, state.draftRoutes, draftRoutes);
    writeDay(transaction, {...day, ...fields, version});
    return {version};
  });
}

function listPendingOrderIds(route: RouteWithStops | undefined): string[] {
  return route?.stops.filter(isPending).map(stop => stop.orderId) ?? [];
}

/** Stores `routes`, which cover every driver of `state`, as one change of the draft that can be undone. */
export function saveDraftChange(
  state: BoardState,
  routes: readonly RouteWithStops[],
  fields: DraftFields = {},
): Promise<{version: number}> {
  const {publishedRoutes} = state;
  const differsFromPublished = (route: RouteWithStops): boolean =>
    !isEqual(
      listPendingOrderIds(route),
      listPendingOrderIds(findDriverRoute(publishedRoutes, route.driverId)),
    );
  const now = Date.now();
  const draftRoutes = routes
    .filter(differsFromPublished)
    .map(route => buildDraftRoute(route, now));
  return replaceDraftRoutes(state, draftRoutes, {
    ...fields,
    undoSteps: appendUndoStep(state, draftRoutes),
  });
}
