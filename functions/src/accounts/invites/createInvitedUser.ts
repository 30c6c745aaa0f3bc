import {ApiError} from '@domain/api/errors';
import {FirebaseAuthError, getAuth} from 'firebase-admin/auth';
import type {Handler} from '../../callable/handler';
import {readInviteByToken} from './inviteTokens';

/** Only ever creates a user, so the holder of a link cannot change an existing account. */
export const createInvitedUser: Handler<'createInvitedUser'> = async ({
  token,
  password,
}) => {
  const invite = await readInviteByToken(token);
  try {
    await getAuth().createUser({email: invite.email, password});
  } catch (error) {
    if (
      error instanceof FirebaseAuthError &&
      error.code === 'auth/email-already-exists'
    ) {
      throw new ApiError(
        'accountExists',
        `the address of invites/${invite.id} already has a user`,
      );
    }
    throw error;
  }
};
