import type {Unsubscribe} from '@/shared/platform/adapters';
import {ApiError} from '@domain/api/errors';
import type {
  CollectionName,
  DocumentsByCollection,
} from '@domain/model/collections';
import {decodeStoredDocument} from '@domain/model/storedFields';
import {
  doc,
  onSnapshot,
  type Firestore,
  type FirestoreError,
  type QuerySnapshot,
} from 'firebase/firestore';
import {toFirestoreQuery, type QueryDescriptor} from './queryDescriptor';

export interface QueryObserver<TDocument> {
  onDocuments(documents: TDocument[], isFromCache: boolean): void;
  onError(error: ApiError): void;
}

/** Unchanged documents keep their identity, so that memoised rows do not re-render. */
function applyChanges<TDocument>(
  documents: TDocument[],
  snapshot: QuerySnapshot,
): TDocument[] {
  const changes = snapshot.docChanges();
  const changedDocuments = changes.length > 0 ? [...documents] : documents;
  for (const change of changes) {
    if (change.type !== 'added') {
      changedDocuments.splice(change.oldIndex, 1);
    }
    if (change.type !== 'removed') {
      changedDocuments.splice(
        change.newIndex,
        0,
        decodeStoredDocument(change.doc.id, change.doc.data()),
      );
    }
  }
  return changedDocuments;
}

export function listenToQuery<TName extends CollectionName>(
  firestore: Firestore,
  descriptor: QueryDescriptor<TName>,
  {onDocuments, onError}: QueryObserver<DocumentsByCollection[TName]>,
): Unsubscribe {
  const options = {includeMetadataChanges: true};
  const handleError = (error: FirestoreError): void =>
    onError(
      new ApiError(
        error.code === 'permission-denied' ? 'permissionDenied' : 'unavailable',
        `${descriptor.collection}: ${error.message}`,
      ),
    );

  if (descriptor.id !== undefined) {
    return onSnapshot(
      doc(firestore, descriptor.collection, descriptor.id),
      options,
      snapshot =>
        onDocuments(
          snapshot.exists()
            ? [decodeStoredDocument(snapshot.id, snapshot.data())]
            : [],
          snapshot.metadata.fromCache,
        ),
      handleError,
    );
  }

  let documents: DocumentsByCollection[TName][] = [];
  return onSnapshot(
    toFirestoreQuery(firestore, descriptor),
    options,
    snapshot => {
      documents = applyChanges(documents, snapshot);
      onDocuments(documents, snapshot.metadata.fromCache);
    },
    handleError,
  );
}
