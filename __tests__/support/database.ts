import {
  getCollection,
  readDocument,
  readDocuments,
  runTransaction,
  updateDocument,
} from '@functions/database/database';
import './emulators';

export {saveDocuments} from '@dev/fixtures/saveDocuments';

// These read and write as the server does, without security rules.

export function readStoredDocument(collectionName, id) {
  return readDocument(getCollection(collectionName).doc(id));
}

export function readStoredDocuments(collectionName, companyId) {
  return readDocuments(
    getCollection(collectionName).where('companyId', '==', companyId),
  );
}

export function updateStoredDocument(collectionName, id, changes) {
  return runTransaction(async transaction =>
    updateDocument(transaction, getCollection(collectionName).doc(id), changes),
  );
}
