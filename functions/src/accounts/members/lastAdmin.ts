import {ApiError} from '@domain/api/errors';
import type {Member} from '@domain/model/member';
import type {Transaction} from 'firebase-admin/firestore';
import {getCollection, readDocuments} from '../../database/database';

export async function readOtherActiveMembers(
  member: Member,
  transaction: Transaction,
): Promise<Member[]> {
  const activeMembers = await readDocuments(
    getCollection('members')
      .where('companyId', '==', member.companyId)
      .where('active', '==', true),
    transaction,
  );
  return activeMembers.filter(({id}) => id !== member.id);
}

export function assertAdminRemains(remainingMembers: readonly Member[]): void {
  if (!remainingMembers.some(({role}) => role === 'admin')) {
    throw new ApiError('lastAdmin', 'the company must keep an active admin');
  }
}
