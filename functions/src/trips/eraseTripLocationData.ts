import type {Member} from '@domain/model/member';
import {chunk} from 'es-toolkit';
import {
  getFirestore,
  type DocumentReference,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {getCollection, updateDocument} from '../database/database';

const BATCH_SIZE = 500;
const LOCATION_COLLECTIONS = [
  'trackChunks',
  'purposeRules',
  'cellLabels',
] as const;

type Driver = Pick<Member, 'id' | 'companyId'>;

async function writeDriverDocuments(
  collectionName: 'trips' | (typeof LOCATION_COLLECTIONS)[number],
  driver: Driver,
  writeDocument: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  const snapshot = await getCollection(collectionName)
    .where('companyId', '==', driver.companyId)
    .where('driverId', '==', driver.id)
    .select()
    .get();
  for (const documents of chunk(snapshot.docs, BATCH_SIZE)) {
    const batch = getFirestore().batch();
    documents.forEach(document => writeDocument(batch, document.ref));
    await batch.commit();
  }
}

/**
 * Erases a driver's tracks, grid cells, purpose rules and cell labels. The trips stay in the tax log.
 * Call it after the withdrawal of consent is stored. It is safe to repeat.
 */
export async function eraseTripLocationData(driver: Driver): Promise<void> {
  // The cells go first, because an edit of a trip that has them stores a new rule or label.
  await writeDriverDocuments('trips', driver, (batch, reference) =>
    updateDocument(batch, reference, {originCell: null, destCell: null}),
  );
  await Promise.all(
    LOCATION_COLLECTIONS.map(collectionName =>
      writeDriverDocuments(collectionName, driver, (batch, reference) =>
        batch.delete(reference),
      ),
    ),
  );
}
