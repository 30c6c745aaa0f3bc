import {ApiError} from '@domain/api/errors';
import {isInviteExpired, type Invite} from '@domain/model/invite';
import type {Transaction} from 'firebase-admin/firestore';
import {hash, randomBytes} from 'node:crypto';
import {getCollection, readDocuments} from '../../database/database';

const TOKEN_LENGTH_BYTES = 16;

/** Hexadecimal, because messengers can drop a trailing `-` or `_` from a link. */
export function generateInviteToken(): string {
  return randomBytes(TOKEN_LENGTH_BYTES).toString('hex');
}

export function hashInviteToken(token: string): string {
  return hash('sha256', token);
}

export async function readInviteByToken(
  token: string,
  transaction?: Transaction,
): Promise<Invite> {
  const [invite] = await readDocuments(
    getCollection('invites').where('tokenHash', '==', hashInviteToken(token)),
    transaction,
  );
  if (!invite) {
    throw new ApiError('inviteInvalid', 'token matches no pending invite');
  }
  if (isInviteExpired(invite, Date.now())) {
    throw new ApiError('inviteExpired', `invites/${invite.id} has expired`);
  }
  return invite;
}
