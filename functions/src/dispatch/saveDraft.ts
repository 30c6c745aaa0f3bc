import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {
  findDriverRoute,
  listOrderIds,
  type BoardState,
} from '@domain/dispatch/board/boardState';
import {buildDraftRoute} from '@domain/dispatch/board/draftRoute';
import type {DispatchDay, UndoStep} from '@domain/model/dispatchDay';
import {isEqual, pick, uniq} from 'es-toolkit';
import {runTransaction} from '../database/database';
import {writeRouteDocuments} from '../routes/writeRouteDocuments';
import {assertVersion, readDay, writeDay} from './dispatchDay';

/** Ten steps of 2,000 order ids each fit in one document. */
const MAX_UNDO_STEP_COUNT = 10;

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
  const {day, publishedRoutes} = state;
  const differsFromPublished = (route: RouteWithStops): boolean =>
    !isEqual(
      listPendingOrderIds(route),
      listPendingOrderIds(findDriverRoute(publishedRoutes, route.driverId)),
    );
  const now = Date.now();
  const draftRoutes = routes
    .filter(differsFromPublished)
    .map(route => buildDraftRoute(route, now));

  const undoStep: UndoStep = {
    driverIds: uniq(
      [...state.draftRoutes, ...draftRoutes].map(route => route.driverId),
    ),
    routes: state.draftRoutes.map(route => ({
      ...pick(route, ['driverId', 'startPosition', 'startedAt']),
      orderIds: listOrderIds([route]),
    })),
    unassignedOrderIds: day.unassignedOrderIds,
  };
  return replaceDraftRoutes(state, draftRoutes, {
    ...fields,
    undoSteps: [...day.undoSteps, undoStep].slice(-MAX_UNDO_STEP_COUNT),
  });
}
