import type {Handler} from '../../callable/handler';
import {getCollection, updateDocument} from '../../database/database';
import {readCompanyDocument} from '../../database/readCompanyDocument';
import {runAdminTransaction} from '../runAdminTransaction';

export const reactivateMember: Handler<'reactivateMember'> = (
  {memberId},
  {member: admin},
) =>
  runAdminTransaction(admin, async transaction => {
    const reference = getCollection('members').doc(memberId);
    await readCompanyDocument(reference, admin.companyId, transaction);
    updateDocument(transaction, reference, {active: true, deactivatedAt: null});
  });
