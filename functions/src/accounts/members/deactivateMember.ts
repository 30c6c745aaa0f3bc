import type {Handler} from '../../callable/handler';
import {getCollection} from '../../database/database';
import {readCompanyDocument} from '../../database/readCompanyDocument';
import {runAdminTransaction} from '../runAdminTransaction';
import {applyDeactivation} from './applyDeactivation';
import {assertAdminRemains, readOtherActiveMembers} from './lastAdmin';

export const deactivateMember: Handler<'deactivateMember'> = (
  {memberId},
  {member: admin},
) =>
  runAdminTransaction(admin, async transaction => {
    const member = await readCompanyDocument(
      getCollection('members').doc(memberId),
      admin.companyId,
      transaction,
    );
    assertAdminRemains(await readOtherActiveMembers(member, transaction));
    await applyDeactivation(transaction, member);
  });
