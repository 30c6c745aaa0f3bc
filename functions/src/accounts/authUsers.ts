import {ApiError} from '@domain/api/errors';
import type {Member, MemberClaims} from '@domain/model/member';
import {
  getAuth,
  type UserIdentifier,
  type UserRecord,
} from 'firebase-admin/auth';

export async function findUser(
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  const {users} = await getAuth().getUsers([identifier]);
  return users.at(0);
}

/** Fails for a deleted user, whose ID token stays valid for up to an hour. */
export async function readUserEmail(uid: string): Promise<string> {
  const user = await findUser({uid});
  if (!user?.email) {
    throw new ApiError(
      'unauthenticated',
      `user ${uid} does not exist or has no e-mail address`,
    );
  }
  return user.email;
}

export function setMemberClaims({id, companyId, role}: Member): Promise<void> {
  const claims: MemberClaims = {companyId, role};
  return getAuth().setCustomUserClaims(id, claims);
}
