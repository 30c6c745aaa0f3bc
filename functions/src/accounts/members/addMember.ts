import {ApiError} from '@domain/api/errors';
import type {Member} from '@domain/model/member';
import {difference, range} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {
  getCollection,
  readDocument,
  readDocuments,
} from '../../database/database';

type NewMember = Pick<
  Member,
  | 'id'
  | 'companyId'
  | 'email'
  | 'name'
  | 'role'
  | 'language'
  | 'defaultVehicleId'
  | 'department'
>;

function findUnusedColorIndex(members: readonly Member[]): number {
  const usedIndexes = members.map(member => member.colorIndex);
  return difference(range(members.length + 1), usedIndexes)[0];
}

/** Gives a user their one membership. It reads and then writes, so no read may follow it. */
export async function addMember(
  transaction: Transaction,
  fields: NewMember,
): Promise<Member> {
  const members = getCollection('members');
  const reference = members.doc(fields.id);
  if (await readDocument(reference, transaction)) {
    throw new ApiError('alreadyMember', `${reference.path} already exists`);
  }
  const companyMembers = await readDocuments(
    members.where('companyId', '==', fields.companyId),
    transaction,
  );
  const member: Member = {
    ...fields,
    active: true,
    startPosition: null,
    locationConsent: null,
    sharingPaused: false,
    colorIndex: findUnusedColorIndex(companyMembers),
    deactivatedAt: null,
  };
  transaction.create(reference, member);
  return member;
}
