import {
  toFirestoreQuery,
  type QueryDescriptor,
} from '@/shared/query/queryDescriptor';
import {ApiError} from '@domain/api/errors';
import {isOpen} from '@domain/deliveries/currentRoutes';
import type {DocumentsByCollection} from '@domain/model/collections';
import type {Route} from '@domain/model/route';
import {decodeStoredDocument} from '@domain/model/storedFields';
import {toKstDate} from '@domain/time/kst';
import {getDocsFromServer} from 'firebase/firestore';
import type {UserClient} from '../emulators/createUserClient';

/** Returns today's open routes. If there is none, it first dispatches and publishes the ready orders. */
export async function prepareRoutes({
  auth,
  firestore,
  callApi,
}: UserClient): Promise<Route[]> {
  const serviceDate = toKstDate(Date.now());
  const token = await auth.currentUser?.getIdTokenResult();

  async function readTodaysDocuments<TName extends 'routes' | 'dispatchDays'>(
    collection: TName,
  ): Promise<DocumentsByCollection[TName][]> {
    const descriptor: QueryDescriptor = {
      collection,
      filters: [
        ['companyId', '==', token?.claims.companyId],
        ['serviceDate', '==', serviceDate],
      ],
    };
    const {docs} = await getDocsFromServer(
      toFirestoreQuery(firestore, descriptor),
    );
    return docs.map(document =>
      decodeStoredDocument(document.id, document.data()),
    );
  }

  const readOpenRoutes = async (): Promise<Route[]> =>
    (await readTodaysDocuments('routes')).filter(isOpen);

  const openRoutes = await readOpenRoutes();
  if (openRoutes.length > 0) {
    return openRoutes;
  }

  console.log("Dispatching and publishing today's orders...");
  const day = (await readTodaysDocuments('dispatchDays')).at(0);
  try {
    const {version} = await callApi('runAutoDispatch', {
      serviceDate,
      expectedVersion: day?.version ?? 0,
    });
    await callApi('publishDraft', {serviceDate, expectedVersion: version});
  } catch (error) {
    if (error instanceof ApiError && error.errorCode === 'noReadyOrders') {
      throw new Error(
        `No order of ${serviceDate} is left to deliver. Add some on the Orders screen.`,
        {cause: error},
      );
    }
    throw error;
  }
  return readOpenRoutes();
}
