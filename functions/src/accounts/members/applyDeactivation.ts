import type {Member} from '@domain/model/member';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, updateDocument} from '../../database/database';
import {
  readRoutesWithPendingStops,
  unassignPendingStops,
} from '../../routes/unassignPendingStops';
import {expireIssuedInvites} from '../invites/expireIssuedInvites';

/** Ends the member's access and open work. It reads and then writes, so no read may follow it. */
export async function applyDeactivation(
  transaction: Transaction,
  member: Member,
): Promise<void> {
  const routes = await readRoutesWithPendingStops(transaction, member);
  await expireIssuedInvites(transaction, member);
  unassignPendingStops(transaction, routes, member);
  transaction.delete(getCollection('live').doc(member.id));
  updateDocument(transaction, getCollection('members').doc(member.id), {
    active: false,
    // A later time would accept operations that were queued after the first deactivation.
    deactivatedAt: member.deactivatedAt ?? Date.now(),
  });
}
