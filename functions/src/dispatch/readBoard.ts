import {
  attachStops,
  type RouteWithStops,
} from '@domain/deliveries/routeWithStops';
import type {BoardState} from '@domain/dispatch/board/boardState';
import {getDraftId} from '@domain/dispatch/board/draftRoute';
import type {DispatchDay} from '@domain/model/dispatchDay';
import type {Order} from '@domain/model/order';
import {getPublishedRouteId} from '@domain/model/route';
import {chunk} from 'es-toolkit';
import type {Query, Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocuments} from '../database/database';
import {readDocumentsByIds} from '../database/readDocumentsByIds';

const MAX_IN_FILTER_LENGTH = 30;

function filterByDay<TDocument>(
  query: Query<TDocument>,
  day: DispatchDay,
): Query<TDocument> {
  return query
    .where('companyId', '==', day.companyId)
    .where('serviceDate', '==', day.serviceDate);
}

export function queryDayOrders(day: DispatchDay): Query<Order> {
  return filterByDay(getCollection('orders'), day).where(
    'deleted',
    '==',
    false,
  );
}

export async function readDayRoutes(
  day: DispatchDay,
  {isDraft}: {isDraft: boolean},
): Promise<RouteWithStops[]> {
  const readAll = <TDocument>(query: Query<TDocument>): Promise<TDocument[]> =>
    readDocuments(filterByDay(query, day).where('isDraft', '==', isDraft));
  const [routes, stops] = await Promise.all([
    readAll(getCollection('routes')),
    readAll(getCollection('routeStops')),
  ]);
  return attachStops(routes, stops);
}

/** Omits a route that does not exist in the company. */
async function findRoutes(
  {companyId}: DispatchDay,
  routeIds: readonly string[],
  transaction?: Transaction,
): Promise<RouteWithStops[]> {
  const routes = await readDocumentsByIds(
    'routes',
    companyId,
    routeIds,
    transaction,
  );
  const stopQueries = chunk(
    routes.map(route => route.id),
    MAX_IN_FILTER_LENGTH,
  ).map(ids => getCollection('routeStops').where('routeId', 'in', ids));
  const stops = await Promise.all(
    stopQueries.map(query => readDocuments(query, transaction)),
  );
  return attachStops(routes, stops.flat());
}

export function readPublishedRoutes(
  day: DispatchDay,
  driverIds: readonly string[],
  transaction?: Transaction,
): Promise<RouteWithStops[]> {
  const routeIds = driverIds.map(id =>
    getPublishedRouteId(id, day.serviceDate),
  );
  return findRoutes(day, routeIds, transaction);
}

export function readDraftRoutes(
  day: DispatchDay,
  driverIds: readonly string[],
): Promise<RouteWithStops[]> {
  const routeIds = driverIds.map(id => getDraftId(id, day.serviceDate));
  return findRoutes(day, routeIds);
}

/** Reads only the routes of `driverIds`, so that the cost of an edit does not grow with the company. */
export async function readDriversState(
  day: DispatchDay,
  driverIds: readonly string[],
): Promise<BoardState> {
  const [publishedRoutes, draftRoutes] = await Promise.all([
    readPublishedRoutes(day, driverIds),
    readDraftRoutes(day, driverIds),
  ]);
  return {day, publishedRoutes, draftRoutes};
}
