import {ApiError} from '@domain/api/errors';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {sortBy} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocument, readDocuments} from '../database/database';

/** Returns the draft or published route `routeId` with its stops, if it exists. */
export async function findRoute(
  routeId: string,
  transaction?: Transaction,
): Promise<RouteWithStops | undefined> {
  const [route, stops] = await Promise.all([
    readDocument(getCollection('routes').doc(routeId), transaction),
    readDocuments(
      getCollection('routeStops').where('routeId', '==', routeId),
      transaction,
    ),
  ]);
  return route && {...route, stops: sortBy(stops, ['seq'])};
}

export async function readPublishedRoute(
  transaction: Transaction,
  routeId: string,
): Promise<RouteWithStops> {
  const route = await findRoute(routeId, transaction);
  if (!route) {
    throw new ApiError('notFound', `routes/${routeId} does not exist`);
  }
  return route;
}
