import type {Handler} from '../../callable/handler';
import {getCollection, runTransaction} from '../../database/database';
import {readCompanyDocument} from '../../database/readCompanyDocument';
import {applyDeactivation} from './applyDeactivation';
import {assertAdminRemains, readOtherActiveMembers} from './revokeAdminAccess';

export const deactivateMember: Handler<'deactivateMember'> = (
  {memberId},
  {member: {companyId}},
) =>
  runTransaction(async transaction => {
    const member = await readCompanyDocument(
      getCollection('members').doc(memberId),
      companyId,
      transaction,
    );
    assertAdminRemains(await readOtherActiveMembers(member, transaction));
    await applyDeactivation(transaction, member);
  });
