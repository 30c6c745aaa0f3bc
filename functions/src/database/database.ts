import type {
  CollectionName,
  DocumentsByCollection,
} from '@domain/model/collections';
import {
  decodeStoredDocument,
  encodeStoredFields,
} from '@domain/model/storedFields';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type FieldValue,
  type FirestoreDataConverter,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

function createConverter<
  TDocument extends object,
>(): FirestoreDataConverter<TDocument> {
  return {
    toFirestore: (document: object) => encodeStoredFields(document),
    fromFirestore: snapshot =>
      decodeStoredDocument(snapshot.id, snapshot.data()),
  };
}

/** Reads and `set` calls convert between timestamps and epoch milliseconds; a `where` filter on an instant takes a Date. */
export function getCollection<TName extends CollectionName>(
  name: TName,
): CollectionReference<DocumentsByCollection[TName]> {
  return getFirestore()
    .collection(name)
    .withConverter(createConverter<DocumentsByCollection[TName]>());
}

/** Restricts a query's documents to `fields`. `select` alone would drop the converter. */
export function selectFields<
  TDocument,
  TField extends keyof TDocument & string,
>(
  query: Query<TDocument>,
  fields: readonly TField[],
): Query<Pick<TDocument, TField>> {
  return query
    .select(...fields)
    .withConverter(createConverter<Pick<TDocument, TField>>());
}

export function runTransaction<TResult>(
  update: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  return getFirestore().runTransaction(update);
}

export async function readDocument<TDocument>(
  reference: DocumentReference<TDocument>,
  transaction?: Transaction,
): Promise<TDocument | undefined> {
  const snapshot = await (transaction
    ? transaction.get(reference)
    : reference.get());
  return snapshot.data();
}

export async function readDocuments<TDocument>(
  query: Query<TDocument>,
  transaction?: Transaction,
): Promise<TDocument[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(document => document.data());
}

/** A transaction, a batch or a bulk writer. */
interface DocumentWriter {
  update(
    reference: DocumentReference,
    fields: Record<string, unknown>,
  ): unknown;
}

type DocumentChanges<TDocument> = {
  [TField in keyof TDocument]?: TDocument[TField] | FieldValue;
};

/** Use this in place of `writer.update`, which bypasses the converter and would store instants as numbers. */
export function updateDocument<TDocument>(
  writer: DocumentWriter,
  reference: DocumentReference<TDocument>,
  changes: NoInfer<DocumentChanges<TDocument>>,
): void {
  writer.update(reference.withConverter(null), encodeStoredFields(changes));
}
