import type {Handler} from '../../callable/handler';
import {getCollection, updateDocument} from '../../database/database';
import {readCompanyDocument} from '../../database/readCompanyDocument';
import {assertAssignableVehicle} from '../../vehicles/assertAssignableVehicle';
import {setMemberClaims} from '../authUsers';
import {expireIssuedInvites} from '../invites/expireIssuedInvites';
import {runAdminTransaction} from '../runAdminTransaction';
import {assertAdminRemains, readOtherActiveMembers} from './lastAdmin';

export const updateMember: Handler<'updateMember'> = async (
  {memberId, ...fields},
  {member: admin},
) => {
  const {companyId} = admin;
  const reference = getCollection('members').doc(memberId);
  const updatedMember = await runAdminTransaction(admin, async transaction => {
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
