import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {
  buildRouteFeedback,
  hasFeedback,
} from '@domain/dispatch/board/buildRouteFeedback';
import {differenceBy, isEqual, keyBy, omit} from 'es-toolkit';
import type {CollectionReference, Transaction} from 'firebase-admin/firestore';
import {getCollection} from '../database/database';

/** Replaces the documents of `storedRoutes` with those of `routes`, writing only the ones that differ. */
export function writeRouteDocuments(
  transaction: Transaction,
  storedRoutes: readonly RouteWithStops[],
  routes: readonly RouteWithStops[],
): void {
  function writeChanges<TDocument extends {id: string}>(
    collection: CollectionReference<TDocument>,
    getDocuments: (route: RouteWithStops) => TDocument[],
  ): void {
    const getId = (document: TDocument): string => document.id;
    const storedDocuments = storedRoutes.flatMap(getDocuments);
    const storedDocumentsById = keyBy(storedDocuments, getId);
    const documents = routes.flatMap(getDocuments);

    for (const document of documents) {
      if (!isEqual(document, storedDocumentsById[document.id])) {
        transaction.set(collection.doc(document.id), document);
      }
    }
    for (const {id} of differenceBy(storedDocuments, documents, getId)) {
      transaction.delete(collection.doc(id));
    }
  }

  writeChanges(getCollection('routes'), route => [omit(route, ['stops'])]);
  writeChanges(getCollection('routeStops'), route => route.stops);
  writeChanges(getCollection('routeFeedback'), route =>
    hasFeedback(route) ? [buildRouteFeedback(route)] : [],
  );
}
