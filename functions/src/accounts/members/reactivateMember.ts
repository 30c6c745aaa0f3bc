import type {Handler} from '../../callable/handler';
import {
  getCollection,
  runTransaction,
  updateDocument,
} from '../../database/database';
import {readCompanyDocument} from '../../database/readCompanyDocument';

export const reactivateMember: Handler<'reactivateMember'> = (
  {memberId},
  {member: {companyId}},
) =>
  runTransaction(async transaction => {
    const reference = getCollection('members').doc(memberId);
    await readCompanyDocument(reference, companyId, transaction);
    updateDocument(transaction, reference, {active: true, deactivatedAt: null});
  });
