import type {Handler} from '../../callable/handler';
import {
  getCollection,
  runTransaction,
  updateDocument,
} from '../../database/database';
import {readCompanyDocument} from '../../database/readCompanyDocument';
import {assertAssignableVehicle} from '../../vehicles/assertAssignableVehicle';
import {setMemberClaims} from '../authUsers';
import {
  assertAdminRemains,
  expireIssuedInvites,
  readOtherActiveMembers,
} from './revokeAdminAccess';

export const updateMember: Handler<'updateMember'> = async (
  {memberId, ...fields},
  {member: {companyId}},
) => {
  const reference = getCollection('members').doc(memberId);
  const updatedMember = await runTransaction(async transaction => {
    const member = await readCompanyDocument(reference, companyId, transaction);
    await assertAssignableVehicle(
      fields.defaultVehicleId,
      companyId,
      transaction,
    );
    if (member.role === 'admin' && fields.role !== 'admin') {
      assertAdminRemains(await readOtherActiveMembers(member, transaction));
      await expireIssuedInvites(transaction, member);
    }
    updateDocument(transaction, reference, fields);
    return {...member, ...fields};
  });
  await setMemberClaims(updatedMember);
};
