import type {Handler} from '../../callable/handler';
import {getCollection, runTransaction} from '../../database/database';
import {readCompanyDocument} from '../../database/readCompanyDocument';

export const revokeInvite: Handler<'revokeInvite'> = ({inviteId}, {member}) =>
  runTransaction(async transaction => {
    const reference = getCollection('invites').doc(inviteId);
    await readCompanyDocument(reference, member.companyId, transaction);
    transaction.delete(reference);
  });
