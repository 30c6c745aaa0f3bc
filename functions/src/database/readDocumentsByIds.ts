import {ApiError} from '@domain/api/errors';
import type {DocumentsByCollection} from '@domain/model/collections';
import {uniq} from 'es-toolkit';
import {
  getFirestore,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {getCollection} from './database';

type CompanyCollectionName = 'members' | 'orders' | 'routes' | 'routeStops';

/** Reads in one request, and omits an id that does not exist in the company. */
export async function readDocumentsByIds<TName extends CompanyCollectionName>(
  collectionName: TName,
  companyId: string,
  ids: readonly string[],
  transaction?: Transaction,
): Promise<DocumentsByCollection[TName][]> {
  if (ids.length === 0) {
    return [];
  }
  const collection = getCollection(collectionName);
  const references = uniq(ids).map(id => collection.doc(id));
  // Firestore.getAll applies the converter, but its declaration drops the document type.
  const snapshots = (await (transaction ?? getFirestore()).getAll(
    ...references,
  )) as DocumentSnapshot<DocumentsByCollection[TName]>[];
  return snapshots.flatMap(snapshot => {
    const document = snapshot.data();
    return document?.companyId === companyId ? [document] : [];
  });
}

/** Like `readDocumentsByIds`, but throws `notFound` instead of omitting an id. */
export async function requireDocumentsByIds<
  TName extends CompanyCollectionName,
>(
  collectionName: TName,
  companyId: string,
  ids: readonly string[],
  transaction?: Transaction,
): Promise<DocumentsByCollection[TName][]> {
  const documents = await readDocumentsByIds(
    collectionName,
    companyId,
    ids,
    transaction,
  );
  if (documents.length < uniq(ids).length) {
    throw new ApiError(
      'notFound',
      `each of ids must exist in ${collectionName} of company ${companyId}`,
    );
  }
  return documents;
}
