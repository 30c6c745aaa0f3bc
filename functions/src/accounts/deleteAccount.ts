import type {Member} from '@domain/model/member';
import {getAuth} from 'firebase-admin/auth';
import type {Handler} from '../callable/handler';
import {
  getCollection,
  readDocument,
  runTransaction,
} from '../database/database';
import {withdrawLocationConsent} from '../privacy/locationConsent';
import {applyDeactivation} from './members/applyDeactivation';
import {assertAdminRemains, readOtherActiveMembers} from './members/lastAdmin';

function leaveCompany(uid: string): Promise<Member | undefined> {
  return runTransaction(async transaction => {
    const member = await readDocument(
      getCollection('members').doc(uid),
      transaction,
    );
    if (!member) {
      return undefined;
    }
    const remainingMembers = await readOtherActiveMembers(member, transaction);
    // An admin who works alone has nobody to appoint, and must still be able to delete their account.
    if (remainingMembers.length > 0) {
      assertAdminRemains(remainingMembers);
    }
    await applyDeactivation(transaction, member);
    return member;
  });
}

/** The login is deleted last, so that the user can repeat a request that failed part-way. */
export const deleteAccount: Handler<'deleteAccount'> = async (
  _request,
  {uid},
) => {
  const member = await leaveCompany(uid);
  if (member) {
    await withdrawLocationConsent(member);
    await getCollection('members').doc(uid).delete();
  }
  await getAuth().deleteUser(uid);
};
