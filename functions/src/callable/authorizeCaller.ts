import {operationSchema, type CallableDefinition} from '@domain/api/definition';
import {ApiError} from '@domain/api/errors';
import {hasRole, type Member} from '@domain/model/member';
import {MS_PER_SECOND, type EpochMs} from '@domain/time/units';
import type {DecodedIdToken} from 'firebase-admin/auth';
import {getCollection, readDocument} from '../database/database';
import {parseRequest} from './parseRequest';

export interface Caller {
  uid?: string;
  signedInAt?: EpochMs;
  member?: Member;
}

/** Reads `members/{uid}` rather than the token's claims, which stay valid for an hour after a change. */
export async function authorizeCaller(
  {access, isOperation}: CallableDefinition,
  token: DecodedIdToken | undefined,
  request: unknown,
): Promise<Caller> {
  if (access === 'public') {
    return {};
  }
  if (!token) {
    throw new ApiError('unauthenticated', 'the request has no valid ID token');
  }
  const {uid} = token;
  if (access === 'signedIn') {
    return {uid, signedInAt: token.auth_time * MS_PER_SECOND};
  }

  const member = await readDocument(getCollection('members').doc(uid));
  if (!member || !hasRole(member, access)) {
    throw new ApiError(
      'permissionDenied',
      `role (${member?.role ?? 'none'}) must be at least ${access}`,
    );
  }

  const operation = isOperation ? parseRequest(operationSchema, request) : null;
  if (operation && operation.ownerUid !== uid) {
    throw new ApiError(
      'permissionDenied',
      `ownerUid (${operation.ownerUid}) must be the caller's uid (${uid})`,
    );
  }

  // A trip that is recording at the deactivation queues its last operations after it.
  const beganWhileActive =
    operation !== null &&
    member.deactivatedAt !== null &&
    (operation.recordingStartedAt ?? operation.queuedAt) < member.deactivatedAt;
  if (!member.active && !beganWhileActive) {
    throw new ApiError('memberInactive', `members/${uid} is deactivated`);
  }
  // A deactivated manager's queue may finish their own trips, but not change anyone else's.
  return {uid, member: member.active ? member : {...member, role: 'driver'}};
}
