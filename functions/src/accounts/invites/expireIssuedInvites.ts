import type {Member} from '@domain/model/member';
import type {Transaction} from 'firebase-admin/firestore';
import {
  getCollection,
  readDocuments,
  updateDocument,
} from '../../database/database';

/**
 * A former admin may have kept the links that they issued, and could join again through one.
 * It reads and then writes, so no read may follow it.
 */
export async function expireIssuedInvites(
  transaction: Transaction,
  issuer: Member,
): Promise<void> {
  const invites = getCollection('invites');
  const issuedInvites = await readDocuments(
    invites.where('issuerId', '==', issuer.id),
    transaction,
  );
  for (const {id} of issuedInvites) {
    updateDocument(transaction, invites.doc(id), {expiresAt: 0});
  }
}
