import {getCollection} from '@functions/database/database';
import {getFirestore} from 'firebase-admin/firestore';
import './emulators';

/** Every test shares one emulator, whose queries slow down as a collection grows, so a test deletes its bulk data. */
export async function deleteStoredDocuments(collectionNames, companyId) {
  const batch = getFirestore().batch();
  for (const collectionName of collectionNames) {
    const snapshot = await getCollection(collectionName)
      .where('companyId', '==', companyId)
      .select()
      .get();
    snapshot.forEach(document => batch.delete(document.ref));
  }
  await batch.commit();
}
