import {ApiError} from '@domain/api/errors';
import type {Member} from '@domain/model/member';
import {MS_PER_MINUTE} from '@domain/time/units';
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

const MAX_SIGN_IN_AGE_MS = 5 * MS_PER_MINUTE;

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
  {uid, signedInAt},
) => {
  const signInAgeMs = Date.now() - signedInAt;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw new ApiError(
      'unauthenticated',
      `signInAgeMs (${signInAgeMs}) must be <= ${MAX_SIGN_IN_AGE_MS}`,
    );
  }

  const member = await leaveCompany(uid);
  if (member) {
    await withdrawLocationConsent(member);
    await getCollection('members').doc(uid).delete();
  }
  await getAuth().deleteUser(uid);
};
